import type { ReactNode } from "react";
import { Switch as NativeSwitch, View } from "react-native";
import { useTheme } from "../theme/theme";

export type SwitchProps = {
  value: boolean;
  onChange: (value: boolean) => void;
  /** For screen readers; the row around the switch shows the words. */
  label: string;
  disabled?: boolean;
};

export function Switch({ value, onChange, label, disabled }: SwitchProps): ReactNode {
  const { colors } = useTheme();
  return (
    // The switch pins itself to the top of a row on iOS, so it gets a box of its own.
    <View>
      <NativeSwitch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        thumbColor="#ffffff"
        trackColor={{ true: colors.accent, false: colors.outline }}
      />
    </View>
  );
}
