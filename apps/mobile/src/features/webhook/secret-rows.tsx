import { confirm, Group, IconButton, ListRow, Row, Stack, Text, toast } from "@fingerpost/ui";
import { setStringAsync } from "expo-clipboard";
import { type ReactNode, useState } from "react";

import { showError } from "../../lib/show-error";
import { useReplaceSecret } from "./queries";

const MASK = `whsec_${"•".repeat(10)}`;

export function SecretRows({ pageId, secret }: { pageId: string; secret: string }): ReactNode {
  const replace = useReplaceSecret(pageId);
  const [isShown, setShown] = useState(false);

  async function copy(): Promise<void> {
    if (await setStringAsync(secret)) toast("Secret copied", { tone: "success" });
    else toast("Couldn't copy. Show the secret and copy it yourself.", { tone: "danger" });
  }

  async function askToReplace(): Promise<void> {
    const agreed = await confirm({
      title: "Replace the secret?",
      message: "A receiver that checks signatures refuses deliveries until it has the new one.",
      confirmLabel: "Replace",
      danger: true,
    });
    if (agreed) replace.mutate(undefined, { onSuccess: () => toast("Secret replaced") });
  }

  return (
    <Group
      title="Secret"
      footer="Your receiver can check with it that a delivery came from Fingerpost, using any Standard Webhooks library."
    >
      <Row paddingX="lg" paddingY="sm">
        <Stack grow>
          <Text mono variant="caption" selectable={isShown}>
            {isShown ? secret : MASK}
          </Text>
        </Stack>
        <IconButton
          icon={isShown ? "eye-off" : "eye"}
          label={isShown ? "Hide secret" : "Show secret"}
          onPress={() => setShown(!isShown)}
        />
        <IconButton icon="copy" label="Copy secret" onPress={() => void copy().catch(showError)} />
      </Row>
      <ListRow
        icon="refresh-cw"
        title="Replace secret"
        trailing={null}
        disabled={replace.isPending}
        onPress={() => void askToReplace()}
      />
    </Group>
  );
}
