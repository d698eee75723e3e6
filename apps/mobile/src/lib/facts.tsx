import type { Question } from "@fingerpost/rules/blocks/form";
import { Group, IconButton, Row, Stack, Text } from "@fingerpost/ui";
import type { ReactNode } from "react";

import { openLink } from "./open-link";
import { showError } from "./show-error";

/** It needs a `key` where two labels can be the same. */
type Fact = Partial<Question> & { label: string; value: string };

function ReachButton({ kind, value }: Pick<Fact, "kind" | "value">): ReactNode {
  const open = (scheme: string) => () => void openLink(scheme + value).catch(showError);
  if (kind === "email") return <IconButton icon="mail" label="Write" onPress={open("mailto:")} />;
  return kind === "phone" && <IconButton icon="phone" label="Call" onPress={open("tel:")} />;
}

/** Labelled values that can be copied. It takes the focus, so that keys can scroll long ones. */
export function Facts({ name, facts }: { name: string; facts: Fact[] }): ReactNode {
  return (
    <Stack role="group" aria-label={name} tabIndex={0}>
      <Group>
        {facts.map(({ label, value, kind, key = label }) => (
          <Row key={key} paddingX="xs">
            <Stack grow padding="md">
              <Text variant="caption" tone="muted">
                {label}
              </Text>
              <Text selectable>{value}</Text>
            </Stack>
            <ReachButton kind={kind} value={value} />
          </Row>
        ))}
      </Group>
    </Stack>
  );
}
