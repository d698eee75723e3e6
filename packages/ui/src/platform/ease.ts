import { Animated, Easing, Platform } from "react-native";

/** A decelerating move, run off the script's thread where the platform can. */
export function ease(
  value: Animated.Value,
  toValue: number,
  durationMs: number,
): Animated.CompositeAnimation {
  return Animated.timing(value, {
    toValue,
    duration: durationMs,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== "web",
  });
}
