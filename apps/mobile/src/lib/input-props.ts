import type { TextFieldProps } from "@fingerpost/ui";
import type { FieldPath, FieldValues, UseControllerReturn } from "react-hook-form";

/** Binds a text field to one field of a form. */
export function inputProps<Values extends FieldValues, Name extends FieldPath<Values>>({
  field: { ref, value, onChange, onBlur },
  fieldState,
}: UseControllerReturn<Values, Name>): Omit<TextFieldProps, "label"> {
  return { ref, value, onChangeText: onChange, onBlur, error: fieldState.error?.message };
}
