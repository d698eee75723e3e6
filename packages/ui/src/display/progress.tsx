import type { ReactNode } from "react";
import { View } from "react-native";
import { makeStyles } from "../theme/theme";
import { radius } from "../theme/tokens";

/** A bar filled to `value`, from 0 to 1. */
export function Progress({ value, label }: { value: number; label: string }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radius.full, backgroundColor: colors.recessed },
  fill: { height: "100%", borderRadius: radius.full, backgroundColor: colors.accent },
}));
