import type { Page } from "@fingerpost/rules/page";
import { countOf } from "@fingerpost/rules/text";
import { Button, confirm, Row, Sheet, Text } from "@fingerpost/ui";
import { type ReactNode, useEffect } from "react";

import { usePageSync, useSyncStatus } from "../../../lib/edits/use-page";
import { TroubleCard } from "../sync-notices";

const SHOWN_EDITS = 30;

export function UnsavedSheet({ page, onClose }: { page: Page; onClose(): void }): ReactNode {
  const sync = usePageSync(page.id);
  const { refused } = useSyncStatus(page.id);
  const isSettled = refused.length === 0;
  useEffect(() => {
    if (isSettled) onClose();
  }, [isSettled, onClose]);

  async function discardAll(): Promise<void> {
    const title = `Discard ${countOf(refused.length, "change")}?`;
    if (await confirm({ title, confirmLabel: "Discard", danger: true })) {
      refused.forEach(({ id }) => sync.discard(id));
    }
  }

  return (
    <Sheet
      open
      title="Changes not saved"
      onRequestClose={onClose}
      footer={
        <Row gap="sm">
          <Button grow variant="secondary" label="Discard all" onPress={() => void discardAll()} />
          <Button
            grow
            label="Retry all"
            onPress={() => refused.forEach(({ id }) => sync.retry(id))}
          />
        </Row>
      }
    >
      {refused.slice(0, SHOWN_EDITS).map((trouble) => (
        <TroubleCard key={trouble.id} page={page} trouble={trouble} />
      ))}
      {refused.length > SHOWN_EDITS && (
        <Text variant="caption" tone="muted" align="center">
          And {countOf(refused.length - SHOWN_EDITS, "more change")}.
        </Text>
      )}
    </Sheet>
  );
}
