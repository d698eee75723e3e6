import { type BlockContent, blockTitle } from "@fingerpost/rules/block-types";
import { blockIdsOf, type Edit } from "@fingerpost/rules/edits";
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

function verbFor(edit: Exclude<Edit, { kind: "changePage" }>): string {
  if (edit.kind === "moveBlocks") return "moved";
  if (edit.kind !== "changeBlock") return "brought back";
  const { deleted, hidden } = edit.changes;
  if (deleted) return "removed";
  if (hidden === undefined) return "changed";
  return hidden ? "hid" : "showed";
}

/** What one step of edits did to `page`: "removed “Shop”". */
export function describeOutcome(edits: Edit[], page: Page): string | undefined {
  const [first] = edits;
  if (!first) return undefined;
  if (first.kind === "changePage") {
    return `changed the ${Object.keys(first.changes).join(" and ").replace("avatarUrl", "photo")}`;
  }
  const alike = edits.filter(({ kind }) => kind === first.kind);
  const named = new Set(alike.flatMap(blockIdsOf));
  const blocks =
    "block" in first
      ? alike.flatMap((edit) => ("block" in edit ? [edit.block] : []))
      : page.blocks.filter(({ id }) => named.has(id));
  return `${verbFor(first)} ${nameOf(blocks)}`;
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
