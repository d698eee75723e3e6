import { IconButton, Row, Stack, Text, toast } from "@fingerpost/ui";
import { setStringAsync } from "expo-clipboard";
import { type ReactNode, useState } from "react";

import { showError } from "./show-error";

const MASK = "•".repeat(12);

interface Props {
  label: string;
  value: string;
  /** Masks the value until it is asked for. */
  secret?: boolean;
}

/** A row of a group, with a value to paste into another service. */
export function CopyRow({ label, value, secret = false }: Props): ReactNode {
  const [isShown, setShown] = useState(!secret);
  const name = label.toLowerCase();

  async function copy(): Promise<void> {
    if (await setStringAsync(value)) return toast(`${label} copied`, { tone: "success" });
    setShown(true);
    toast(`Couldn't copy. Select the ${name} and copy it yourself.`, { tone: "danger" });
  }

  return (
    <Row paddingX="lg" paddingY="md">
      <Stack grow>
        <Text variant="label">{label}</Text>
        <Text mono variant="caption" tone="muted" selectable={isShown}>
          {isShown ? value : MASK}
        </Text>
      </Stack>
      {secret && (
        <IconButton
          icon={isShown ? "eye-off" : "eye"}
          label={`${isShown ? "Hide" : "Show"} ${name}`}
          onPress={() => setShown(!isShown)}
        />
      )}
      <IconButton icon="copy" label={`Copy ${name}`} onPress={() => void copy().catch(showError)} />
    </Row>
  );
}
