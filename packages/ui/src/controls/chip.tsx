import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Icon } from "../display/icon";
import { Text } from "../display/text";
import { useIsWide } from "../platform/use-is-wide";
import { makeStyles } from "../theme/theme";
import { radius, space, TOUCH_PT } from "../theme/tokens";
import type { Action } from "./button";
import { Tappable } from "./tappable";

type ChipProps = Action & {
  /** Makes the chip one choice among several. */
  selected?: boolean;
  disabled?: boolean;
};

export function Chip({ label, icon, selected, ...tappable }: ChipProps): ReactNode {
  const styles = useStyles();
  const ink = selected ? "accent" : "default";
  return (
    <Tappable
      {...tappable}
      role={selected === undefined ? "button" : "radio"}
      aria-checked={selected}
      aria-label={label}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size="sm" tone={ink} />}
        <Text variant="caption" weight="semibold" tone={ink} lines={1}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  // A mouse has no easy way to scroll sideways.
  if (useIsWide()) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    minHeight: TOUCH_PT,
    maxWidth: 240,
    justifyContent: "center",
    borderRadius: radius.full,
  },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.full,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  scroller: { flexGrow: 0, flexShrink: 0 },
  wrapped: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
  row: { gap: space.sm },
}));
