import { useId, type ReactNode } from "react";
import { View } from "react-native";
import { Defs, LinearGradient, Rect, Stop, Svg } from "react-native-svg";
import { SlideArea } from "../controls/slide-area";
import { makeStyles } from "../theme/theme";
import { radius, TOUCH_PT } from "../theme/tokens";

const THUMB_PT = 28;
const TRACK_PT = 20;
const STEP = 0.02;

type GradientSliderProps = {
  label: string;
  /** From 0 to 1. */
  value: number;
  stops: string[];
  thumbColor: string;
  onSlide: (value: number) => void;
  onSettle: (value: number) => void;
};

const clamp = (value: number): number => Math.min(1, Math.max(0, value));
const valueAt = (x: number, width: number): number =>
  clamp((x - THUMB_PT / 2) / (width - THUMB_PT));

export function GradientSlider({
  label,
  value,
  stops,
  thumbColor,
  onSlide,
  onSettle,
}: GradientSliderProps): ReactNode {
  const styles = useStyles();
  const gradientId = useId();

  return (
    <SlideArea
      label={label}
      value={{ now: Math.round(value * 100), max: 100 }}
      onSlide={(x, width) => onSlide(valueAt(x, width))}
      onSettle={(x, width) => onSettle(valueAt(x, width))}
      onStep={(direction) => onSettle(clamp(value + direction * STEP))}
      style={styles.target}
    >
      <View style={styles.untouchable}>
        <Svg width="100%" height={TRACK_PT}>
          <Defs>
            <LinearGradient id={gradientId}>
              {stops.map((color, index) => (
                <Stop key={index} offset={index / (stops.length - 1)} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height={TRACK_PT} rx={TRACK_PT / 2} fill={`url(#${gradientId})`} />
        </Svg>
        <View style={styles.travel}>
          <View style={[styles.thumb, { left: `${value * 100}%`, backgroundColor: thumbColor }]} />
        </View>
      </View>
    </SlideArea>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    height: TOUCH_PT,
    justifyContent: "center",
    borderRadius: radius.control,
    cursor: "pointer",
    userSelect: "none",
  },
  untouchable: { pointerEvents: "none" },
  travel: { position: "absolute", top: (TRACK_PT - THUMB_PT) / 2, left: 0, right: THUMB_PT },
  thumb: {
    width: THUMB_PT,
    height: THUMB_PT,
    borderWidth: 3,
    borderColor: "#ffffff",
    borderRadius: radius.full,
    boxShadow: `0 0 0 1px ${colors.outline}`,
  },
}));
