import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../display/icon";
import { Text } from "../display/text";
import { makeStyles } from "../theme/theme";
import { radius, space, TOUCH_PT } from "../theme/tokens";
import { Tappable } from "./tappable";

type CheckboxProps = {
  checked: boolean;
  onChange: (checked: boolean) => void;
  label: string;
  hideLabel?: boolean;
  disabled?: boolean;
};

export function Checkbox({
  checked,
  onChange,
  label,
  hideLabel,
  disabled,
}: CheckboxProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[styles.target, hideLabel && styles.alone]}
    >
      <View style={[styles.box, checked && styles.checked]}>
        {checked && <Icon name="check" size="sm" tone="onAccent" />}
      </View>
      {!hideLabel && <Text>{label}</Text>}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: TOUCH_PT,
    borderRadius: radius.small,
  },
  alone: { width: TOUCH_PT, justifyContent: "center" },
  box: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: 7,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
