import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type BarsProps, PLOT_HEIGHT_PT } from "./bars";

/** The same bars in a browser that is still fetching Skia, or can't run it. */
export function PlainBars({ layers }: BarsProps): ReactNode {
  return layers.map(({ name, color, heights, barWidth, corner }) => (
    <View key={name} style={[StyleSheet.absoluteFill, styles.layer]}>
      {heights.map((height, day) => (
        <View
          key={day}
          style={{
            width: barWidth,
            height: height * PLOT_HEIGHT_PT,
            borderTopLeftRadius: corner,
            borderTopRightRadius: corner,
            backgroundColor: color,
          }}
        />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  layer: { flexDirection: "row", alignItems: "flex-end", justifyContent: "space-around" },
});
