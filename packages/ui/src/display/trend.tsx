import type { ReactNode } from "react";
import { View } from "react-native";
import { makeStyles } from "../theme/theme";

const HEIGHT_PT = 40;

/** Small bars without a scale: decoration beside a figure. */
export function Trend({ values }: { values: number[] }): ReactNode {
  const styles = useStyles();
  const highest = Math.max(1, ...values);
  return (
    <View aria-hidden style={styles.bars}>
      {values.map((value, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            value === 0 && styles.none,
            { height: (HEIGHT_PT * value) / highest },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bars: { flexDirection: "row", alignItems: "flex-end", gap: 3, height: HEIGHT_PT },
  bar: { width: 7, minHeight: 4, borderRadius: 3, backgroundColor: colors.accent },
  none: { backgroundColor: colors.border },
}));
