import { blockIdsOf, type Edit } from "./edits";
import type { Block, BlockChanges, Page } from "./page";
import { byPlace } from "./places";

/** What `record` holds for each key of `changes`, with null for a key that it lacks. */
function formerValues<Changes extends object>(record: object, changes: Changes): Changes {
  const former = new Map(Object.entries(record));
  return Object.fromEntries(
    Object.keys(changes).map((key) => [key, former.get(key) ?? null]),
  ) as Changes;
}

function undoingChange(block: Block, { config, ...fields }: BlockChanges): Edit {
  if (fields.deleted) return { kind: "restoreBlock", block };
  const changes = formerValues(block, fields);
  return {
    kind: "changeBlock",
    blockId: block.id,
    changes: config ? { ...changes, config: formerValues(block.config, config) } : changes,
  };
}

/**
 * New edits that take back `edits`, which are about to be made to `page`. They touch only the same
 * fields, so whatever else a colleague changes meanwhile stays.
 */
export function undoingEdits(page: Page, edits: readonly Edit[]): Edit[] {
  const blocks = new Map(page.blocks.map((block) => [block.id, block]));

  function undoing(edit: Edit): Edit | [] {
    switch (edit.kind) {
      case "addBlock":
      case "restoreBlock":
        return { kind: "changeBlock", blockId: edit.block.id, changes: { deleted: true } };
      case "changeBlock": {
        const block = blocks.get(edit.blockId);
        return block ? undoingChange(block, edit.changes) : [];
      }
      case "moveBlocks": {
        const moved = blockIdsOf(edit)
          .flatMap((id) => blocks.get(id) ?? [])
          .sort(byPlace);
        if ("order" in edit.move) return { ...edit, move: { order: moved.map(({ id }) => id) } };
        const places = Object.fromEntries(moved.map(({ id, place }) => [id, place]));
        return { kind: "moveBlocks", move: { places } };
      }
      case "changePage":
        return { kind: "changePage", changes: formerValues(page, edit.changes) };
    }
  }

  return edits.flatMap(undoing).reverse();
}
