import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../display/icon";
import { Spinner } from "../display/loading";
import { Text } from "../display/text";
import type { IconName } from "../icons";
import { makeStyles } from "../theme/theme";
import { CONTROL_HEIGHT_PT, radius, space, TOUCH_PT } from "../theme/tokens";
import { Tappable } from "./tappable";

const INK = {
  primary: "onAccent",
  secondary: "default",
  quiet: "accent",
  danger: "danger",
} as const;

export type Action = { label: string; onPress: () => void; icon?: IconName };

type ButtonProps = Action & {
  variant?: keyof typeof INK;
  size?: "sm" | "md";
  /** Stands in the icon's place, for a provider's logo. */
  leading?: ReactNode;
  loading?: boolean;
  disabled?: boolean;
  grow?: boolean;
  /** False keeps a press from a parent that would take the touch as soon as it moves. */
  cancelable?: boolean;
  accessibilityLabel?: string;
  testID?: string;
};

export function Button({
  label,
  icon,
  leading,
  variant = "primary",
  size = "md",
  loading,
  disabled,
  grow,
  accessibilityLabel = label,
  ...tappable
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const ink = INK[variant];
  const isFilled = variant === "primary" || variant === "danger";
  return (
    <Tappable
      {...tappable}
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, styles[variant], styles[size], grow && styles.grow]}
      hoverStyle={isFilled ? styles.faded : styles.shaded}
    >
      {loading && (
        <View aria-hidden>
          <Spinner tone={ink} />
        </View>
      )}
      {!loading && (icon ? <Icon name={icon} tone={ink} /> : leading)}
      <Text variant="label" tone={ink} align="center">
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  md: { minHeight: CONTROL_HEIGHT_PT, paddingHorizontal: space.lg },
  sm: { minHeight: TOUCH_PT, paddingHorizontal: space.md },
  grow: { flex: 1 },
  primary: { backgroundColor: colors.accent, outlineOffset: 2 },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  quiet: {},
  danger: { backgroundColor: colors.dangerWash },
  faded: { opacity: 0.9 },
  shaded: { backgroundColor: colors.recessed },
}));
