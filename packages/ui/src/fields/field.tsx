import type { ReactNode } from "react";
import { Icon } from "../display/icon";
import { Text } from "../display/text";
import { Row, Stack } from "../layout/stack";
import { quickTransition } from "../platform/transition";
import { useSpoken } from "../platform/use-spoken";
import { makeStyles } from "../theme/theme";
import { CONTROL_HEIGHT_PT, radius, space } from "../theme/tokens";
import { faces } from "../theme/typeface";

export type FieldProps = { label: string; hint?: string; error?: string | null };

/** A label above a control, and below it the error or else the hint. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  useSpoken(error);
  return (
    <Stack gap="xs">
      <Text variant="caption" weight="semibold">
        {label}
      </Text>
      {children}
      {!!error && (
        <Row role="alert" gap="xs" align="start">
          <Icon name="circle-alert" size="sm" tone="danger" />
          <Text variant="caption" tone="danger">
            {error}
          </Text>
        </Row>
      )}
      {!error && !!hint && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

export const useFieldStyles = makeStyles(({ colors }) => ({
  box: {
    ...quickTransition,
    flexDirection: "row",
    alignItems: "center",
    minHeight: CONTROL_HEIGHT_PT,
    paddingStart: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  opener: { gap: space.sm, paddingEnd: space.md },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger },
  invalidFocused: { boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    ...faces.regular,
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingVertical: space.md,
    paddingStart: 0,
    paddingEnd: space.md,
    fontSize: 16,
    color: colors.text,
    // The box around the input shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, maxHeight: 240, lineHeight: 22, textAlignVertical: "top" },
}));
