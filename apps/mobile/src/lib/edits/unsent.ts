import AsyncStorage from "@react-native-async-storage/async-storage";

import { readQueued } from "./edit-queue";

/** An edit's key is this, its page's id, a dot and its own id. */
export function editsPrefix(userId: string): string {
  return `fingerpost.edits.${userId}.`;
}

export async function countUnsentEdits(userId: string): Promise<number> {
  const queued = await readQueued(AsyncStorage, editsPrefix(userId));
  return queued.filter((entry) => !entry.sent).length;
}
