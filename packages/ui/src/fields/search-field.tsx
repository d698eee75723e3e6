import { useState, type ReactNode } from "react";
import { Platform, TextInput, View } from "react-native";
import { IconButton } from "../controls/icon-button";
import { Icon } from "../display/icon";
import { useTheme } from "../theme/theme";
import { MAX_FONT_SCALE, space } from "../theme/tokens";
import { useFieldStyles } from "./field";

type SearchFieldProps = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
};

export function SearchField({ label, ...input }: SearchFieldProps): ReactNode {
  const styles = useFieldStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, { gap: space.sm }, focused && styles.focused]}>
      <Icon name="search" tone="muted" />
      <TextInput
        {...input}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        // In a browser the focus stays, so that Tab goes on to the results.
        blurOnSubmit={Platform.OS !== "web"}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {input.value !== "" && (
        <IconButton icon="x" label="Clear" onPress={() => input.onChangeText("")} />
      )}
    </View>
  );
}
