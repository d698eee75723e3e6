import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Stack } from "../layout/stack";
import { makeStyles } from "../theme/theme";
import { radius, space } from "../theme/tokens";
import type { FieldProps } from "./field";
import { GradientSlider } from "./gradient-slider";
import { hexToHsv, hsvToHex, parseHex, type Hsv } from "./hsv";
import { TextField } from "./text-field";

const CHANNELS = [
  { channel: "hue", label: "Hue" },
  { channel: "saturation", label: "Saturation" },
  { channel: "brightness", label: "Brightness" },
] as const;

const STOPS = Array.from({ length: 7 }, (_, index) => index / 6);

type ColorFieldProps = FieldProps & {
  /** As `#rrggbb`. */
  value: string;
  /** Called when a slider is let go or a whole colour has been typed. */
  onChange: (value: string) => void;
};

export function ColorField({ value, onChange, error, ...field }: ColorFieldProps): ReactNode {
  const styles = useStyles();
  const [typed, setTyped] = useState<{ text: string; refused?: boolean } | null>(null);
  // Greys have no hue, so the sliders keep their own places while those still give `value`.
  const [slid, setSlid] = useState<{ hsv: Hsv; held?: boolean } | null>(null);
  const hsv = slid && (slid.held || hsvToHex(slid.hsv) === value) ? slid.hsv : hexToHsv(value);
  const hex = hsvToHex(hsv);

  function settle(next: Hsv): void {
    setTyped(null);
    setSlid({ hsv: next });
    onChange(hsvToHex(next));
  }

  function type(text: string): void {
    setTyped({ text });
    const color = parseHex(text);
    if (color && text.trim().length >= 6) onChange(color);
  }

  function finishTyping(): void {
    if (!typed) return;
    const color = parseHex(typed.text);
    setTyped(color ? null : { ...typed, refused: true });
    if (color && color !== value) onChange(color);
  }

  return (
    <Stack gap="xs">
      <TextField
        {...field}
        kind="plain"
        error={typed?.refused ? "Type a colour such as #1f4fd1" : error}
        value={typed?.text ?? hex}
        onChangeText={type}
        onBlur={finishTyping}
        trailing={<View style={[styles.swatch, { backgroundColor: hex }]} />}
      />
      {CHANNELS.map(({ channel, label }) => {
        const base = channel === "hue" ? { ...hsv, saturation: 1, brightness: 1 } : hsv;
        return (
          <GradientSlider
            key={channel}
            label={label}
            value={hsv[channel]}
            stops={STOPS.map((stop) => hsvToHex({ ...base, [channel]: stop }))}
            thumbColor={hsvToHex(base)}
            onSlide={(level) => setSlid({ hsv: { ...hsv, [channel]: level }, held: true })}
            onSettle={(level) => settle({ ...hsv, [channel]: level })}
          />
        );
      })}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  swatch: {
    width: 56,
    height: 32,
    marginEnd: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.small,
  },
}));
