import { useState, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { IconButton } from "../controls/icon-button";
import { Text } from "../display/text";
import { useTheme } from "../theme/theme";
import { MAX_FONT_SCALE } from "../theme/tokens";
import { Field, useFieldStyles, type FieldProps } from "./field";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false, spellCheck: false } as const;

const KINDS = {
  text: {},
  name: { autoCapitalize: "words", autoCorrect: false },
  email: { ...VERBATIM, inputMode: "email", autoComplete: "email" },
  url: { ...VERBATIM, inputMode: "url" },
  phone: { inputMode: "tel", autoComplete: "tel" },
  number: { inputMode: "numeric" },
  decimal: { inputMode: "decimal" },
  plain: { ...VERBATIM, autoComplete: "off" },
  password: { ...VERBATIM, secureTextEntry: true, autoComplete: "current-password" },
  newPassword: { ...VERBATIM, secureTextEntry: true, autoComplete: "new-password" },
  secret: { ...VERBATIM, secureTextEntry: true, autoComplete: "off" },
} satisfies Record<string, TextInputProps>;

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, "style"> & {
    ref?: Ref<TextInput>;
    /** Sets the keypad, autofill and autocorrection. */
    kind?: keyof typeof KINDS;
    prefix?: string;
    trailing?: ReactNode;
  };

export function TextField({
  label,
  hint,
  error,
  kind = "text",
  prefix,
  trailing,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const styles = useFieldStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const isSecret = "secureTextEntry" in KINDS[kind];

  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          !!error && [styles.invalid, focused && styles.invalidFocused],
        ]}
      >
        {!!prefix && (
          <View style={own.prefix}>
            <Text tone="muted" lines={1} ellipsizeMode="head">
              {prefix}
            </Text>
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...KINDS[kind]}
          secureTextEntry={isSecret && !revealed}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {isSecret && (
          <IconButton
            icon={revealed ? "eye-off" : "eye"}
            label={revealed ? "Hide what I typed" : "Show what I typed"}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

const own = StyleSheet.create({ prefix: { maxWidth: "55%", marginEnd: 2 } });
