import type { ReactNode } from "react";
import { IconButton } from "../controls/icon-button";
import { Row, Stack } from "../layout/stack";
import { DateTimeInput, type DateTimeInputProps } from "./date-time-input";
import { Field, type FieldProps } from "./field";

type DateTimeFieldProps = FieldProps & DateTimeInputProps & { clearable?: boolean };

/** Picks a moment by the clock of `timeZone`, wherever the device is. */
export function DateTimeField({ hint, clearable, ...input }: DateTimeFieldProps): ReactNode {
  const { label, error, value, onChange } = input;
  return (
    <Field label={label} hint={hint} error={error}>
      <Row gap="xs">
        <Stack grow>
          <DateTimeInput {...input} />
        </Stack>
        {clearable && value && (
          <IconButton icon="x" label={`Clear “${label}”`} onPress={() => onChange(null)} />
        )}
      </Row>
    </Field>
  );
}
