import { confirm, Group, ListRow, toast } from "@fingerpost/ui";
import type { ReactNode } from "react";

import { CopyRow } from "../../lib/copy-row";
import { useReplaceSecret } from "./queries";

export function SecretRows({ pageId, secret }: { pageId: string; secret: string }): ReactNode {
  const replace = useReplaceSecret(pageId);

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
      title="Signing"
      footer="Your receiver can check with it that a delivery came from Fingerpost, using any Standard Webhooks library."
    >
      <CopyRow label="Secret" value={secret} secret />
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
