import { IconButton, useIsWide } from "@fingerpost/ui";
import type { ReactNode } from "react";

import { usePageSync, useSyncStatus } from "../../lib/edits/use-page";

export function History({ pageId }: { pageId: string }): ReactNode {
  const { undo, redo } = usePageSync(pageId);
  const { canUndo, canRedo } = useSyncStatus(pageId);
  const isWide = useIsWide();
  const redoButton = (
    <IconButton icon="redo-2" label="Redo" tone="accent" disabled={!canRedo} onPress={redo} />
  );
  // On a phone Redo comes and goes, on the side where it won't push Undo from under the thumb.
  return (
    <>
      {!isWide && canRedo && redoButton}
      <IconButton icon="undo-2" label="Undo" tone="accent" disabled={!canUndo} onPress={undo} />
      {isWide && redoButton}
    </>
  );
}
