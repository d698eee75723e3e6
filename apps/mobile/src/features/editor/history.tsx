import { IconButton, toast, useIsWide } from "@fingerpost/ui";
import type { ReactNode } from "react";

import { usePageSync, useSyncStatus } from "../../lib/edits/use-page";
import { describeOutcome } from "./wording";

/** Undo and redo say what they changed, since that may be out of sight or on another tab. */
export function useHistory(pageId: string): Record<"undo" | "redo", () => void> {
  const sync = usePageSync(pageId);
  const telling = (name: string, travel: typeof sync.undo) => (): void => {
    const { page } = sync.store.getState();
    const outcome = page && describeOutcome(travel(), page);
    if (outcome) toast(`${name} ${outcome}`);
  };
  return { undo: telling("Undo", sync.undo), redo: telling("Redo", sync.redo) };
}

export function History({ pageId }: { pageId: string }): ReactNode {
  const { undo, redo } = useHistory(pageId);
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
