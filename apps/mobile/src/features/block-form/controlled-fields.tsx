import { DateTimeField, Row, Select, Stack, Switch, Text, TextField } from "@fingerpost/ui";
import type { ComponentProps, ReactNode } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";

import { PictureField } from "../media/picture-field";
import { useOpenForm } from "./open-form";

type Controlled<Values extends FieldValues, Props> = {
  control: Control<Values>;
  name: FieldPath<Values>;
} & Omit<Props, "value" | "onChange" | "error">;

type FormTextProps = ComponentProps<typeof TextField> & {
  /** An empty field is stored as null. */
  optional?: boolean;
};

export function FormText<Values extends FieldValues>({
  control,
  name,
  optional,
  onChangeText,
  ...props
}: Controlled<Values, FormTextProps>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { save } = useOpenForm();
  return (
    <TextField
      onSubmitEditing={props.multiline ? undefined : () => save()}
      {...props}
      ref={field.ref}
      value={field.value ?? ""}
      error={fieldState.error?.message}
      onBlur={field.onBlur}
      onChangeText={(text) => {
        field.onChange(optional && text.trim() === "" ? null : text);
        onChangeText?.(text);
      }}
    />
  );
}

export function FormSelect<Values extends FieldValues>({
  control,
  name,
  ...props
}: Controlled<Values, ComponentProps<typeof Select>>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;
  return <Select {...props} value={field.value} onChange={field.onChange} error={error} />;
}

export function FormSwitch<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: Controlled<Values, { label: string; hint?: string }>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <Row gap="md">
      <Stack grow>
        <Text variant="label">{label}</Text>
        {!!hint && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </Stack>
      <Switch label={label} value={Boolean(field.value)} onChange={field.onChange} />
    </Row>
  );
}

/** Holds an ISO time, or null. */
export function FormDateTime<Values extends FieldValues>({
  control,
  name,
  alsoChecks,
  ...props
}: Controlled<Values, ComponentProps<typeof DateTimeField>> & {
  /** Another field, whose rule depends on this one. */
  alsoChecks?: FieldPath<Values>;
}): ReactNode {
  const { field, fieldState } = useController({ control, name, rules: { deps: alsoChecks } });
  return (
    <DateTimeField
      {...props}
      value={field.value ? new Date(field.value) : null}
      error={fieldState.error?.message}
      onChange={(time) => field.onChange(time && new Date(time).toISOString())}
    />
  );
}

export function FormPicture<Values extends FieldValues>({
  control,
  name,
  ...props
}: Controlled<Values, ComponentProps<typeof PictureField>>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;
  return <PictureField {...props} value={field.value} onChange={field.onChange} error={error} />;
}
