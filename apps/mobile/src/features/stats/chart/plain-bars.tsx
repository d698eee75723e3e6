import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type BarsProps, PLOT_HEIGHT_PT } from "./bars";

/** The same bars in a browser that is still fetching Skia, or can't run it. */
export function PlainBars({ layers, barWidth, corner }: BarsProps): ReactNode {
  const shape = { width: barWidth, borderTopLeftRadius: corner, borderTopRightRadius: corner };
  return layers.map(({ name, color, heights }) => (
    <View key={name} style={[StyleSheet.absoluteFill, styles.layer]}>
      {heights.map((height, day) => (
        <View
          key={day}
          style={[shape, { height: height * PLOT_HEIGHT_PT, backgroundColor: color }]}
        />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  layer: { flexDirection: "row", alignItems: "flex-end", justifyContent: "space-around" },
});
