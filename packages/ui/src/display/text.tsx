import type { ReactNode } from "react";
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";
import { useTheme } from "../theme/theme";
import { MAX_FONT_SCALE } from "../theme/tokens";
import { inkColor, type Ink } from "../theme/tone";
import { typeScale } from "../theme/type-scale";
import { faces } from "../theme/typeface";

type TextProps = Omit<NativeTextProps, "style" | "numberOfLines"> & {
  variant?: keyof typeof typeScale;
  tone?: Ink;
  weight?: "regular" | "semibold" | "bold";
  align?: "start" | "center" | "end";
  lines?: number;
  /** Sets the lines of a label closer together. */
  tight?: boolean;
  grow?: boolean;
  mono?: boolean;
  /** Marks the text as a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
};

// Inter's tabular set also widens hyphens, so words keep the ordinary one.
const FIGURE = /^[^a-z]*\d/i;

export function Text({
  variant = "body",
  tone = "default",
  weight,
  align,
  lines,
  tight,
  grow,
  mono,
  heading,
  ...text
}: TextProps): ReactNode {
  const color = inkColor(useTheme(), tone);
  return (
    <NativeText
      numberOfLines={lines}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...(heading && { role: "heading", "aria-level": heading })}
      {...text}
      style={[
        typeScale[variant],
        grow ? styles.grow : styles.shrink,
        FIGURE.test(String(text.children)) && styles.tabular,
        weight && styles[weight],
        tight && styles.tight,
        mono && styles.mono,
        align && styles[align],
        { color },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...faces,
  tabular: { fontVariant: ["tabular-nums"] },
  tight: { lineHeight: 18 },
  shrink: { flexShrink: 1, minWidth: 0, maxWidth: "100%" },
  grow: { flex: 1, minWidth: 0 },
  start: { textAlign: "left" },
  center: { textAlign: "center" },
  end: { textAlign: "right" },
});
