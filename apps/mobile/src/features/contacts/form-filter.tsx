import { Chip, ChipRow, Stack } from "@fingerpost/ui";
import type { ReactNode } from "react";

import { useContactForms } from "./queries";

interface Props {
  pageId: string;
  value: string | undefined;
  onChange(blockId: string | undefined): void;
}

export function FormFilter({ pageId, value, onChange }: Props): ReactNode {
  const forms = useContactForms(pageId);
  if (forms.length === 0 && !value) return null;
  return (
    <Stack role="radiogroup" aria-label="Filter by form">
      <ChipRow>
        <Chip label="All" selected={!value} onPress={() => onChange(undefined)} />
        {forms.map(({ id, title, deleted }) => (
          <Chip
            key={id}
            label={deleted ? `${title} (deleted)` : title}
            selected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
      </ChipRow>
    </Stack>
  );
}
