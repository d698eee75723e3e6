import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { icons, type IconName } from "../icons";
import { useTheme } from "../theme/theme";
import { radius } from "../theme/tokens";
import { inkColor, inkOn, washColor, type Ink, type Tone } from "../theme/tone";

const SIZE_PT = { sm: 16, md: 20, lg: 24, xl: 32 };
const KEEP_SIZE = { flexShrink: 0 };

type IconProps = { name: IconName; size?: keyof typeof SIZE_PT; tone?: Ink };

/** Decoration only: the control or text beside it carries the name. */
export const Icon = memo(function Icon({ name, size = "md", tone = "default" }: IconProps) {
  const Glyph = icons[name];
  const color = inkColor(useTheme(), tone);
  return <Glyph aria-hidden size={SIZE_PT[size]} color={color} style={KEEP_SIZE} />;
});

export function IconTile({ name, tone = "neutral" }: { name: IconName; tone?: Tone }): ReactNode {
  return (
    <View style={[styles.tile, { backgroundColor: washColor(useTheme(), tone) }]}>
      <Icon name={name} tone={inkOn(tone)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    borderRadius: radius.small,
    alignItems: "center",
    justifyContent: "center",
  },
});
