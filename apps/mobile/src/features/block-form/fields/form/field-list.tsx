import { FIELD_KINDS, MAX_FIELDS } from "@fingerpost/rules/blocks/form";
import { announce, Button, Menu, Stack, Text } from "@fingerpost/ui";
import { type ReactNode, useState } from "react";
import { type Control, useFieldArray } from "react-hook-form";

import { FieldCard, KINDS } from "./field-card";
import type { FormValues, TypedField } from "./values";

function newField(kind: TypedField["kind"]): TypedField {
  const label = kind === "email" || kind === "phone" ? KINDS[kind].label : "";
  return { key: null, kind, label, required: false, options: "" };
}

export function FieldList({ control }: { control: Control<FormValues> }): ReactNode {
  const { fields, append, move, remove } = useFieldArray({ control, name: "fields" });
  const [isAdding, setAdding] = useState(false);

  return (
    <Stack gap="md">
      {fields.map(({ id, kind }, index) => (
        <FieldCard
          key={id}
          control={control}
          kind={kind}
          index={index}
          count={fields.length}
          onRemove={() => remove(index)}
          onMove={(to) => {
            move(index, to);
            announce(`Moved to place ${to + 1} of ${fields.length}`);
          }}
        />
      ))}
      {fields.length < MAX_FIELDS ? (
        <Button variant="secondary" icon="plus" label="Add field" onPress={() => setAdding(true)} />
      ) : (
        <Text variant="caption" tone="muted" align="center">
          A form can have up to {MAX_FIELDS} fields.
        </Text>
      )}
      <Menu
        open={isAdding}
        title="Add a field"
        onRequestClose={() => setAdding(false)}
        items={FIELD_KINDS.map((kind) => ({
          ...KINDS[kind],
          onPress: () => append(newField(kind), { focusName: `fields.${fields.length}.label` }),
        }))}
      />
    </Stack>
  );
}
