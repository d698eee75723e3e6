import { type BlockContent, blockTitle } from "@fingerpost/rules/block-types";
import type { Edit } from "@fingerpost/rules/edits";
import type { Page } from "@fingerpost/rules/page";
import { countOf } from "@fingerpost/rules/text";

import type { SyncStatus } from "../../lib/edits/sync-status";

const QUOTED_CHARACTERS = 40;

/** One block by its title, and several by their number. */
export function nameOf(blocks: readonly BlockContent[]): string {
  const [only] = blocks;
  if (!only || blocks.length > 1) return countOf(blocks.length, "block");
  const title = [...blockTitle(only)];
  const cut = title.length > QUOTED_CHARACTERS ? "…" : "";
  return `“${title.slice(0, QUOTED_CHARACTERS).join("")}${cut}”`;
}

export function describeEdit(edit: Edit, page: Page): string {
  switch (edit.kind) {
    case "addBlock":
      return `Add ${nameOf([edit.block])}`;
    case "restoreBlock":
      return `Bring back ${nameOf([edit.block])}`;
    case "moveBlocks":
      return "Change the order";
    case "changePage":
      return "Change the profile or design";
    case "changeBlock": {
      const block = page.blocks.find(({ id }) => id === edit.blockId);
      return `${edit.changes.deleted ? "Delete" : "Change"} ${block ? nameOf([block]) : "a block"}`;
    }
  }
}

export function describeSync(
  { activity, unsent, refused }: SyncStatus,
  { isBrief }: { isBrief: boolean },
): string {
  const say = (subject: string, state: string): string => (isBrief ? state : `${subject} ${state}`);
  if (activity === "saving") return "saving…";
  if (activity === "waiting") return say(countOf(unsent, "change"), "waiting");
  if (refused.length > 0) return say(countOf(refused.length, "change"), "not saved");
  return say("all changes", "saved");
}
