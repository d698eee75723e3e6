import { type Design, type Layout, LAYOUTS } from "@fingerpost/rules/design/choices";
import { paletteOf } from "@fingerpost/rules/design/palette";
import { THEMES } from "@fingerpost/rules/design/themes";
import { radius } from "@fingerpost/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CardSwatch } from "./card-swatch";
import { Option, Options } from "./option";
import type { Designer } from "./use-design";

const GAP_PT = 6;

const SKETCHES: Record<Layout, { name: string; rows: number; columns: number }> = {
  list: { name: "List", rows: 4, columns: 1 },
  grid: { name: "Grid", rows: 2, columns: 2 },
  cards: { name: "Cards", rows: 2, columns: 1 },
};

function LayoutSwatch({ design }: { design: Design }): ReactNode {
  const palette = paletteOf(design);
  const { rows, columns } = SKETCHES[design.layout];
  const card = { theme: THEMES[design.theme], palette, withPicture: design.layout !== "list" };
  return (
    <View style={[styles.page, { backgroundColor: palette.page }]}>
      <View style={[styles.avatar, { backgroundColor: palette.onPage.outline }]} />
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={styles.row}>
          <CardSwatch {...card} />
          {columns > 1 && <CardSwatch {...card} />}
        </View>
      ))}
    </View>
  );
}

export function LayoutOptions({ designer: { shown, choose } }: { designer: Designer }): ReactNode {
  return (
    <Options label="Layout" columns={3}>
      {LAYOUTS.map((layout) => (
        <Option
          key={layout}
          name={SKETCHES[layout].name}
          shape={0.74}
          selected={layout === shown.layout}
          onPress={() => choose({ layout })}
        >
          <LayoutSwatch design={{ ...shown, layout }} />
        </Option>
      ))}
    </Options>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: GAP_PT, padding: "11%" },
  avatar: {
    alignSelf: "center",
    width: "24%",
    aspectRatio: 1,
    marginBottom: 2,
    borderRadius: radius.full,
  },
  row: { flex: 1, flexDirection: "row", gap: GAP_PT },
});
