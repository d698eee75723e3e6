import { Group, Stack, Text } from "@fingerpost/ui";
import type { ReactNode } from "react";

export interface Fact {
  label: string;
  value: string;
  /** Needed where two labels can be the same. */
  key?: string;
}

/** Labelled values that can be copied. It takes the focus, so that keys can scroll long ones. */
export function Facts({ name, facts }: { name: string; facts: Fact[] }): ReactNode {
  return (
    <Stack role="group" aria-label={name} tabIndex={0}>
      <Group>
        {facts.map(({ label, value, key = label }) => (
          <Stack key={key} paddingX="lg" paddingY="md">
            <Text variant="caption" tone="muted">
              {label}
            </Text>
            <Text selectable>{value}</Text>
          </Stack>
        ))}
      </Group>
    </Stack>
  );
}
