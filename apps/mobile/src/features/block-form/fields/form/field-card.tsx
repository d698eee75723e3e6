import type { FormField } from "@fingerpost/rules/blocks/form";
import { Card, IconButton, type IconName, IconTile, Row, Text } from "@fingerpost/ui";
import type { ReactNode } from "react";
import type { Control } from "react-hook-form";

import { FormSwitch, FormText } from "../../controlled-fields";
import type { FormValues } from "./values";

export const KINDS: Record<FormField["kind"], { label: string; icon: IconName; detail: string }> = {
  text: { label: "Text", icon: "type", detail: "A name, a question or a message" },
  email: { label: "E-mail", icon: "mail", detail: "An address to write back to" },
  phone: { label: "Phone", icon: "phone", detail: "A number to call" },
  choice: { label: "Choice", icon: "list-checks", detail: "One of the options that you list" },
};

interface Props {
  control: Control<FormValues>;
  kind: FormField["kind"];
  index: number;
  count: number;
  onMove(to: number): void;
  onRemove(): void;
}

export function FieldCard({ control, kind, index, count, onMove, onRemove }: Props): ReactNode {
  const name = `field ${index + 1}`;
  return (
    <Card padding="md" gap="sm" label={`Field ${index + 1}`}>
      <Row>
        <Row grow gap="sm">
          <IconTile name={KINDS[kind].icon} />
          <Text variant="label" lines={1} grow>
            {KINDS[kind].label}
          </Text>
        </Row>
        <IconButton
          icon="arrow-up"
          label={`Move ${name} up`}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={`Move ${name} down`}
          disabled={index === count - 1}
          onPress={() => onMove(index + 1)}
        />
        <IconButton icon="trash-2" label={`Remove ${name}`} onPress={onRemove} />
      </Row>
      <FormText control={control} name={`fields.${index}.label`} label="Label" />
      {kind === "choice" && (
        <FormText
          control={control}
          name={`fields.${index}.options`}
          label="Options"
          hint="One on each line"
          multiline
        />
      )}
      <FormSwitch control={control} name={`fields.${index}.required`} label="Required" />
    </Card>
  );
}
