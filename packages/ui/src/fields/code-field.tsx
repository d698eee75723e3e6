import { useState, type ReactNode } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { Text } from "../display/text";
import { Row } from "../layout/stack";
import { Field, useFieldStyles, type FieldProps } from "./field";

type CodeFieldProps = FieldProps & {
  digits: number;
  value: string;
  onChangeText: (code: string) => void;
  onComplete?: (code: string) => void;
  autoFocus?: boolean;
};

/** Boxes drawn under one real input, so that paste and autofill work as they do anywhere. */
export function CodeField({
  digits,
  value,
  onChangeText,
  onComplete,
  autoFocus,
  ...field
}: CodeFieldProps): ReactNode {
  const styles = useFieldStyles();
  const [focused, setFocused] = useState(false);
  const cursor = focused ? Math.min(value.length, digits - 1) : -1;

  function change(typed: string): void {
    const code = typed.replace(/\D/g, "").slice(0, digits);
    onChangeText(code);
    if (code.length === digits && code !== value) onComplete?.(code);
  }

  return (
    <Field {...field}>
      <View>
        <Row aria-hidden gap="sm">
          {Array.from({ length: digits }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                own.cell,
                !!field.error && styles.invalid,
                index === cursor && styles.focused,
              ]}
            >
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={field.label}
          aria-invalid={!!field.error}
          value={value}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus={autoFocus}
          autoComplete="one-time-code"
          inputMode="numeric"
          style={own.input}
        />
      </View>
    </Field>
  );
}

const own = StyleSheet.create({
  cell: { flex: 1, minHeight: 56, justifyContent: "center", paddingStart: 0 },
  // iOS sends no touch to a view that is wholly transparent.
  input: { position: "absolute", inset: 0, opacity: 0.02, fontSize: 16, color: "transparent" },
});
