import type { ReactNode } from "react";
import { View } from "react-native";
import { makeStyles } from "../theme/theme";
import { radius, space } from "../theme/tokens";
import { Text } from "./text";

const DIRECTIONS = {
  up: { arrow: "↑ ", tone: "success" },
  down: { arrow: "↓ ", tone: "danger" },
  flat: { arrow: "", tone: "muted" },
} as const;

type StatProps = {
  label: string;
  value: string;
  change?: { direction: keyof typeof DIRECTIONS; text: string } | null;
  hint?: string;
};

export function Stat({ label, value, change, hint }: StatProps): ReactNode {
  return (
    <View role="group" aria-label={label} style={useStyles().tile}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="title">{value}</Text>
      {change && (
        <Text variant="caption" weight="semibold" tone={DIRECTIONS[change.direction].tone}>
          {DIRECTIONS[change.direction].arrow + change.text}
        </Text>
      )}
      {!!hint && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 104,
    alignSelf: "stretch",
    padding: space.md,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
  },
}));
