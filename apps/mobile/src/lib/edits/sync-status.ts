import type { Edit } from "@fingerpost/rules/edits";

import type { QueuedEdit } from "./queued-edit";
import type { Replay } from "./replay";

export interface TroubledEdit {
  id: string;
  edit: Edit;
  reason: string;
}

export interface SyncStatus {
  activity: "saved" | "saving" | "waiting";
  unsent: number;
  /** The first edit in line, when it is slow or keeps failing. */
  stuck: TroubledEdit | null;
  /** Edits that were refused or set aside. They hold up nothing. */
  refused: TroubledEdit[];
  canUndo: boolean;
  canRedo: boolean;
}

export function queueStatus(
  entries: readonly QueuedEdit[],
  { unsent, failures, trouble }: Replay,
  isOnline: boolean,
): Omit<SyncStatus, "canUndo" | "canRedo"> {
  const [first] = unsent;
  const whileUnsent = isOnline && failures === 0 ? "saving" : "waiting";
  return {
    activity: first ? whileUnsent : "saved",
    unsent: unsent.length,
    stuck:
      first && trouble && isOnline ? { id: first.id, edit: first.edit, reason: trouble } : null,
    refused: entries.flatMap(({ id, edit, refusal }) =>
      refusal === null ? [] : { id, edit, reason: refusal },
    ),
  };
}
