import { applyEdits, type TimedEdit } from "@fingerpost/rules/edits";
import type { Page } from "@fingerpost/rules/page";
import { replaceEqualDeep } from "@tanstack/react-query";

/**
 * The server's copy with the queue applied. Whatever equals its part of `shown` is that same
 * object, so only the rows that changed are drawn again.
 */
export function shownPage(copy: Page, edits: readonly TimedEdit[], shown: Page | undefined): Page {
  const page = edits.length > 0 ? applyEdits(copy, edits).page : copy;
  if (!shown) return page;
  const before = new Map(shown.blocks.map((block) => [block.id, block]));
  const blocks = page.blocks.map((block) => replaceEqualDeep(before.get(block.id), block));
  const fields = replaceEqualDeep(shown, { ...page, blocks: shown.blocks });
  const hasSameBlocks =
    blocks.length === before.size && blocks.every((block, index) => block === shown.blocks[index]);
  return hasSameBlocks ? fields : { ...fields, blocks };
}
