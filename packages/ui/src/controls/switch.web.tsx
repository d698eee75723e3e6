import type { ReactNode } from "react";
import { View } from "react-native";
import { quickTransition } from "../platform/transition";
import { makeStyles } from "../theme/theme";
import { radius, TOUCH_PT } from "../theme/tokens";
import type { SwitchProps } from "./switch";
import { Tappable } from "./tappable";

export function Switch({ value, onChange, label, disabled }: SwitchProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      aria-label={label}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    width: TOUCH_PT,
    height: TOUCH_PT,
    justifyContent: "center",
    borderRadius: radius.control,
  },
  track: {
    ...quickTransition,
    padding: 2,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.full,
    backgroundColor: colors.recessed,
  },
  trackOn: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: {
    ...quickTransition,
    width: 20,
    height: 20,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
    transform: [{ scale: 0.8 }],
  },
  thumbOn: { backgroundColor: colors.onAccent, transform: [{ translateX: 18 }] },
}));
