import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { IconName } from "../icons";
import { useTheme } from "../theme/theme";
import { radius, space } from "../theme/tokens";
import { inkColor, washColor, type Tone } from "../theme/tone";
import { Icon } from "./icon";
import { Text } from "./text";

type PillProps = { label: string; tone?: Tone; dot?: boolean; icon?: IconName };

export function Pill({ label, tone = "neutral", dot, icon }: PillProps): ReactNode {
  const theme = useTheme();
  const ink = tone === "neutral" ? "muted" : tone;
  return (
    <View style={[styles.pill, { backgroundColor: washColor(theme, tone) }]}>
      {dot && <View style={[styles.dot, { backgroundColor: inkColor(theme, ink) }]} />}
      {icon && <Icon name={icon} size="sm" tone={ink} />}
      <Text variant="caption" weight="semibold" tone={ink} lines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.full,
  },
  dot: { width: 6, height: 6, borderRadius: radius.full },
});
