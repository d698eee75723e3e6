import { withOpacity } from "@fingerpost/rules/design/contrast";
import type { Palette } from "@fingerpost/rules/design/palette";
import type { Theme } from "@fingerpost/rules/design/themes";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

/** Swatches are drawn at this share of the page's size. */
const SCALE = 0.28;
const NOTCH_PT = 6;

const EDGES: Record<Theme["edge"], (palette: Palette) => ViewStyle> = {
  none: () => ({}),
  notch: () => ({}),
  hairline: ({ onCard }) => ({ borderWidth: 1, borderColor: onCard.line }),
  outline: ({ onCard }) => ({ borderWidth: 1, borderColor: onCard.text }),
  rule: ({ onPage }) => ({ borderBottomWidth: 1, borderColor: onPage.outline }),
  ledge: ({ onCard }) => ({ boxShadow: `0 2px 0 ${withOpacity(onCard.accent, 0.35)}` }),
  float: ({ onCard }) => ({ boxShadow: `0 3px 5px -2px ${withOpacity(onCard.text, 0.3)}` }),
  offset: ({ onCard, onPage }) => ({
    borderWidth: 1,
    borderColor: onCard.text,
    boxShadow: `2px 2px 0 ${onPage.text}`,
  }),
  glow: ({ onCard }) => ({
    borderWidth: 1,
    borderColor: onCard.accent,
    boxShadow: `0 0 6px ${withOpacity(onCard.accent, 0.6)}`,
  }),
};

interface Props {
  theme: Theme;
  palette: Palette;
  withPicture?: boolean;
}

/** The shape and colour of a theme's links, in miniature. It fills its share of the parent. */
export function CardSwatch({ theme, palette, withPicture }: Props): ReactNode {
  const [topLeft, topRight, bottomRight, bottomLeft] = theme.corners.map((px) => px * SCALE);
  const corners = {
    borderTopLeftRadius: topLeft,
    borderTopRightRadius: topRight,
    borderBottomRightRadius: bottomRight,
    borderBottomLeftRadius: bottomLeft,
  };
  const ink = { backgroundColor: palette.onCard.text };
  const hole = { backgroundColor: palette.page };
  return (
    <View
      style={[styles.card, corners, { backgroundColor: palette.card }, EDGES[theme.edge](palette)]}
    >
      {withPicture && <View style={[styles.picture, corners, ink]} />}
      <View style={[styles.words, ink, (withPicture || theme.edge === "rule") && styles.atStart]} />
      {theme.edge === "notch" && (
        <>
          <View style={[styles.notch, hole, { left: -NOTCH_PT / 2 }]} />
          <View style={[styles.notch, hole, { right: -NOTCH_PT / 2 }]} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: "center", justifyContent: "center", gap: 3, padding: 3 },
  picture: { flex: 1, alignSelf: "stretch", opacity: 0.18 },
  words: { width: "50%", height: 2, margin: 1, borderRadius: 1, opacity: 0.7 },
  atStart: { alignSelf: "flex-start" },
  notch: { position: "absolute", width: NOTCH_PT, height: NOTCH_PT, borderRadius: NOTCH_PT },
});
