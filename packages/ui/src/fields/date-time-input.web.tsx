import { TZDate } from "@date-fns/tz";
import { useState, type ReactNode } from "react";
import { useTheme } from "../theme/theme";
import { CONTROL_HEIGHT_PT, radius, space } from "../theme/tokens";
import { faces } from "../theme/typeface";
import type { DateTimeInputProps } from "./date-time-input";

const WALL_CLOCK = "yyyy-mm-ddThh:mm";

function toWallClock(moment: Date | null | undefined, timeZone: string): string {
  return moment ? new TZDate(moment, timeZone).toISOString().slice(0, WALL_CLOCK.length) : "";
}

function fromWallClock(text: string, timeZone: string): Date | null {
  const [year = 0, month = 1, day = 1, hour = 0, minute = 0] = text.split(/\D/).map(Number);
  if (year < 1000) return null;
  return new Date(new TZDate(year, month - 1, day, hour, minute, timeZone).getTime());
}

export function DateTimeInput({
  label,
  error,
  value,
  onChange,
  timeZone,
  minimum,
}: DateTimeInputProps): ReactNode {
  const { colors, dark } = useTheme();
  // A half-typed year is no moment yet, but must stay in the input.
  const [typing, setTyping] = useState<string | null>(null);
  return (
    <input
      type="datetime-local"
      aria-label={label}
      aria-invalid={!!error}
      value={typing ?? toWallClock(value, timeZone)}
      min={toWallClock(minimum, timeZone)}
      max="9999-12-31T23:59"
      onChange={({ target }) => {
        const moment = fromWallClock(target.value, timeZone);
        setTyping(moment ? null : target.value);
        onChange(moment);
      }}
      onBlur={() => setTyping(null)}
      style={{
        ...faces.regular,
        boxSizing: "border-box",
        width: "100%",
        height: CONTROL_HEIGHT_PT,
        paddingInline: space.md,
        border: `1px solid ${error ? colors.danger : colors.outline}`,
        borderRadius: radius.control,
        outlineColor: colors.accent,
        background: colors.card,
        color: value ? colors.text : colors.muted,
        colorScheme: dark ? "dark" : "light",
        fontSize: 16,
      }}
    />
  );
}
