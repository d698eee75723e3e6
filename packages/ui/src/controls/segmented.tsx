import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../display/icon";
import { Text } from "../display/text";
import type { IconName } from "../icons";
import { makeStyles } from "../theme/theme";
import { radius, space, TOUCH_PT } from "../theme/tokens";
import { Tappable } from "./tappable";

type SegmentedProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  /** As wide as its words, where it would otherwise fill the line. */
  compact?: boolean;
  iconsOnly?: boolean;
};

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  iconsOnly,
  compact = iconsOnly,
}: SegmentedProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        const ink = chosen ? "default" : "muted";
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.target, !compact && styles.share]}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              {option.icon && <Icon name={option.icon} tone={ink} />}
              {!iconsOnly && (
                <Text variant="label" tone={ink} align="center">
                  {option.label}
                </Text>
              )}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows, dark }) => ({
  track: { flexDirection: "row", borderRadius: radius.control, backgroundColor: colors.recessed },
  target: { minHeight: TOUCH_PT, padding: 3, borderRadius: radius.control },
  share: { flex: 1 },
  segment: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: 10,
    borderRadius: radius.control - 3,
  },
  chosen: { backgroundColor: dark ? colors.border : colors.card, boxShadow: shadows.raised },
}));
