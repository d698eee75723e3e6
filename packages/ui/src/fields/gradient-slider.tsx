import { useId, useRef, type ReactNode } from "react";
import { View, type GestureResponderEvent } from "react-native";
import { Defs, LinearGradient, Rect, Stop, Svg } from "react-native-svg";
import { makeStyles } from "../theme/theme";
import { radius, TOUCH_PT } from "../theme/tokens";

const THUMB_PT = 28;
const TRACK_PT = 20;
const STEP = 0.02;
const DIRECTIONS: Record<string, number> = {
  increment: 1,
  ArrowRight: 1,
  decrement: -1,
  ArrowLeft: -1,
};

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
  const track = useRef({ left: 0, width: 1 });

  function valueAt({ nativeEvent }: GestureResponderEvent): number {
    const { left, width } = track.current;
    return clamp((nativeEvent.pageX - left - THUMB_PT / 2) / (width - THUMB_PT));
  }

  function step(command: string): void {
    const direction = DIRECTIONS[command];
    if (direction) onSettle(clamp(value + direction * STEP));
  }

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(value * 100)}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      {...{
        onKeyDown: ({ nativeEvent }: { nativeEvent: { key: string } }) => step(nativeEvent.key),
      }}
      onLayout={({ nativeEvent }) => (track.current.width = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        track.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
        onSlide(valueAt(event));
      }}
      onResponderMove={(event) => onSlide(valueAt(event))}
      onResponderRelease={(event) => onSettle(valueAt(event))}
      onResponderTerminate={() => onSettle(value)}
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
    </View>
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
