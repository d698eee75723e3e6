import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { Text } from "../display/text";
import { Card } from "./card";
import { Divider } from "./divider";
import { Stack } from "./stack";

type GroupProps = { title?: string; footer?: string; children: ReactNode };

/** Rows in one outlined card, with a line between each two. */
export function Group({ title, footer, children }: GroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Stack gap="sm" paddingY="xs">
      {!!title && (
        <Stack paddingX="xs">
          <Text variant="caption" weight="semibold" tone="muted" heading={2}>
            {title}
          </Text>
        </Stack>
      )}
      <Card padding="none" gap="none">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {!!footer && (
        <Stack paddingX="xs">
          <Text variant="caption" tone="muted">
            {footer}
          </Text>
        </Stack>
      )}
    </Stack>
  );
}
