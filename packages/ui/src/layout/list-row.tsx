import type { ReactNode } from "react";
import { View } from "react-native";
import { Tappable } from "../controls/tappable";
import { Icon, IconTile } from "../display/icon";
import { Text } from "../display/text";
import type { IconName } from "../icons";
import { makeStyles } from "../theme/theme";
import { space } from "../theme/tokens";
import { Stack } from "./stack";

type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron of a row that can be pressed; `null` leaves the place empty. */
  trailing?: ReactNode;
  onPress?: () => void;
  danger?: boolean;
  disabled?: boolean;
  /** Makes the row one choice among several. */
  selected?: boolean;
  label?: string;
  testID?: string;
};

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  onPress,
  danger,
  disabled,
  selected,
  label,
  testID,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const isChoice = selected !== undefined;
  const leadsOn = onPress && trailing === undefined && !isChoice && !danger;
  const content = (
    <>
      {icon ? <IconTile name={icon} tone={danger ? "danger" : "neutral"} /> : leading}
      <Stack grow>
        <Text variant="label" tone={danger ? "danger" : "default"} lines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" tone="muted" lines={3}>
            {subtitle}
          </Text>
        )}
      </Stack>
      {!!value && (
        <View style={styles.value}>
          <Text variant="label" weight="regular" tone="muted" lines={1}>
            {value}
          </Text>
        </View>
      )}
      {trailing}
      {selected && <Icon name="check" tone="accent" />}
      {leadsOn && <Icon name="chevron-right" size="sm" tone="muted" />}
    </>
  );

  if (!onPress) {
    return (
      <View testID={testID} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Tappable
      still
      role={isChoice ? "radio" : "button"}
      aria-checked={selected}
      aria-label={label}
      testID={testID}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
      hoverStyle={styles.hover}
    >
      {content}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    outlineOffset: -3,
  },
  hover: { backgroundColor: colors.recessed },
  value: { maxWidth: "50%" },
}));
