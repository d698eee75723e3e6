import { announce, toast } from "@fingerpost/ui";

import type { Done } from "./block-edits";

/** For a change whose result may be out of sight. */
export function offerUndo(done: Done | null): void {
  if (done) toast(done.message, { action: { label: "Undo", onPress: done.undo } });
}

/** For a change that the eye can follow, and a screen reader can't. */
export function speak(done: Done | null): void {
  if (done) announce(done.message);
}
