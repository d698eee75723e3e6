import { Stack, Text } from "@fingerpost/ui";
import type { ReactNode } from "react";

export function Notes({ lines }: { lines: string[] }): ReactNode {
  return (
    <Stack gap="xs" paddingX="xs">
      {lines.map((line) => (
        <Text key={line} variant="caption" tone="muted">
          {line}
        </Text>
      ))}
    </Stack>
  );
}
