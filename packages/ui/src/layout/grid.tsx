import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space, type Space } from "../theme/tokens";

type GridProps = { columns: number; gap?: Space; children: ReactNode };

/** Equal columns, filled row by row. */
export function Grid({ columns, gap = "md", children }: GridProps): ReactNode {
  const halfGap = space[gap] / 2;
  return (
    <View style={[styles.grid, { margin: -halfGap }]}>
      {Children.map(children, (child) => (
        <View style={{ width: `${100 / columns}%`, padding: halfGap }}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: "row", flexWrap: "wrap" } });
