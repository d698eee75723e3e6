import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Action } from "../controls/button";
import { Tappable } from "../controls/tappable";
import { Icon } from "../display/icon";
import { Mark } from "../display/mark";
import { Text } from "../display/text";
import { useIsWide } from "../platform/use-is-wide";
import { makeStyles } from "../theme/theme";
import { radius, space, TOUCH_PT } from "../theme/tokens";
import { Row, Stack } from "./stack";

type TabProps = Required<Action> & { selected: boolean };

/** A bar along the bottom on phones, and a rail down the side on wide screens. */
export function TabBar({ tabs }: { tabs: TabProps[] }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const inRail = useIsWide();
  const items = tabs.map((tab) => <Tab key={tab.label} {...tab} inRail={inRail} />);

  if (!inRail) {
    return (
      <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <Row role="tablist" justify="center">
          {items}
        </Row>
      </View>
    );
  }
  return (
    <View role="navigation" style={[styles.rail, { paddingTop: insets.top + space.xs }]}>
      <Row gap="md" paddingX="sm" paddingY="xl">
        <Mark />
        <Text variant="heading">Fingerpost</Text>
      </Row>
      <Stack role="tablist" gap="xs">
        {items}
      </Stack>
    </View>
  );
}

function Tab({
  label,
  icon,
  selected,
  onPress,
  inRail,
}: TabProps & { inRail: boolean }): ReactNode {
  const styles = useStyles();
  const ink = selected ? "accent" : "muted";
  return (
    <Tappable
      role="tab"
      aria-label={label}
      aria-selected={selected}
      onPress={onPress}
      style={inRail ? [styles.railTab, selected && styles.selected] : styles.barTab}
      hoverStyle={inRail && !selected && styles.hover}
    >
      <Icon name={icon} size={inRail ? "md" : "lg"} tone={ink} />
      <Text
        variant={inRail ? "label" : "micro"}
        weight={selected ? "semibold" : "regular"}
        tone={ink}
        lines={1}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  barTab: {
    flex: 1,
    maxWidth: 136,
    alignItems: "center",
    gap: 2,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    outlineOffset: -3,
  },
  rail: {
    width: 200,
    paddingHorizontal: space.md,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.page,
  },
  railTab: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: TOUCH_PT,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.accentWash },
  hover: { backgroundColor: colors.recessed },
}));
