import { blockIdsOf, type Edit } from "@fingerpost/rules/edits";
import * as z from "zod";

import type { Device } from "./device";

/** An edit as the device stores it. Later releases must still read `format` 1. */
export const queuedEditSchema = z.object({
  format: z.literal(1),
  id: z.string(),
  sequence: z.int(),
  // The server checks the edit itself, and its refusal is shown.
  edit: z.custom<Edit>((edit) => typeof edit === "object" && edit !== null && "kind" in edit),
  /** By the device's own clock, which may be wrong. */
  madeAt: z.number(),
  /** The latest time on the page when it was made. It must beat what its maker could see. */
  after: z.number(),
  /** By the server's clock. Settled before the first sending, so that every resend is the same. */
  at: z.number().nullable(),
  /** A sent edit stays until a copy of the page that holds it is stored, so no row jumps back. */
  sent: z.boolean(),
  refusal: z.string().nullable(),
});
export type QueuedEdit = z.output<typeof queuedEditSchema>;

/** The edits that are neither refused nor waiting on a block whose arrival was refused. */
export function liveEdits(queued: readonly QueuedEdit[]): QueuedEdit[] {
  const missing = new Set<string>();
  return queued.filter(({ edit, refusal }) => {
    if (refusal !== null && edit.kind === "addBlock") missing.add(edit.block.id);
    if (refusal !== null) return false;
    const ids = blockIdsOf(edit);
    return ids.length === 0 || ids.some((id) => !missing.has(id));
  });
}

/** Gives each edit that has no time yet the time it was made by the server's clock, always rising. */
export function withTimes(
  queued: readonly QueuedEdit[],
  { device, server }: ReturnType<Device["clock"]>,
): (QueuedEdit & { at: number })[] {
  let previous = 0;
  return queued.map((entry) => {
    const corrected = server - Math.max(0, device - entry.madeAt);
    const at = entry.at ?? Math.max(corrected, entry.after + 1, previous + 1);
    previous = Math.max(previous, at);
    return { ...entry, at };
  });
}

/** A refused edit, and those that wait on it. */
export function withDependents(queued: readonly QueuedEdit[], id: string): QueuedEdit[] {
  const ifOnlyRefusal = queued.map((entry) =>
    entry.id === id ? entry : { ...entry, refusal: null },
  );
  const spared = new Set(liveEdits(ifOnlyRefusal).map((entry) => entry.id));
  return queued.filter((entry) => !spared.has(entry.id));
}

/** Entries that follow those already queued. */
export function newEntries(
  queued: readonly QueuedEdit[],
  edits: readonly Edit[],
  times: Pick<QueuedEdit, "madeAt" | "after">,
): QueuedEdit[] {
  const next = (queued.at(-1)?.sequence ?? 0) + 1;
  return edits.map((edit, index) => ({
    ...times,
    format: 1,
    id: Math.random().toString(36).slice(2),
    sequence: next + index,
    edit,
    at: null,
    sent: false,
    refusal: null,
  }));
}
