import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { space, type Space } from "../theme/tokens";

const ALIGN = {
  start: "flex-start",
  center: "center",
  end: "flex-end",
  stretch: "stretch",
  baseline: "baseline",
} as const;

const JUSTIFY = {
  start: "flex-start",
  center: "center",
  end: "flex-end",
  between: "space-between",
} as const;

type StackProps = Omit<ViewProps, "style"> & {
  gap?: Space;
  padding?: Space;
  paddingX?: Space;
  paddingY?: Space;
  align?: keyof typeof ALIGN;
  justify?: keyof typeof JUSTIFY;
  /** Takes an equal share of the room left in its parent. */
  grow?: boolean;
  shrink?: boolean;
  wrap?: boolean;
  horizontal?: boolean;
};

export function Stack({
  gap,
  padding,
  paddingX = padding,
  paddingY = padding,
  align,
  justify,
  grow,
  shrink,
  wrap,
  horizontal,
  ...view
}: StackProps): ReactNode {
  return (
    <View
      {...view}
      style={[
        horizontal && styles.row,
        grow && styles.grow,
        shrink && styles.shrink,
        wrap && styles.wrap,
        gap && { gap: space[gap] },
        paddingX && { paddingHorizontal: space[paddingX] },
        paddingY && { paddingVertical: space[paddingY] },
        align && { alignItems: ALIGN[align] },
        justify && { justifyContent: JUSTIFY[justify] },
      ]}
    />
  );
}

export function Row(props: Omit<StackProps, "horizontal">): ReactNode {
  return <Stack horizontal {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  wrap: { flexWrap: "wrap" },
});
