import type { ReactNode, Ref } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";
import { pressOnSpace } from "../platform/press-on-space";
import { quickTransition } from "../platform/transition";

type TappableProps = Omit<PressableProps, "style" | "onPress"> & {
  ref?: Ref<View>;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** Shown under a pointer, and under a finger. */
  hoverStyle?: StyleProp<ViewStyle>;
  /** Keeps its size when pressed, as a row among others should. */
  still?: boolean;
};

/** The base of every control. */
export function Tappable({
  role = "button",
  onPress,
  style,
  hoverStyle,
  still,
  ...pressable
}: TappableProps): ReactNode {
  return (
    <Pressable
      role={role}
      onPress={onPress && (() => onPress())}
      {...(role !== "button" && !pressable.disabled && pressOnSpace(onPress))}
      {...pressable}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        styles.base,
        style,
        (hovered || pressed) && hoverStyle,
        pressed && !still && styles.pressed,
        pressable.disabled && !pressable["aria-busy"] && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { ...quickTransition, userSelect: "none" },
  pressed: { transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.4 },
});
