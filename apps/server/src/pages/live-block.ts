import { blocks } from "@fingerpost/database/schema/pages";
import type { BlockType } from "@fingerpost/rules/block-types";
import type { Block } from "@fingerpost/rules/page";
import { hiddenReasons } from "@fingerpost/rules/visibility";
import { eq } from "drizzle-orm";

import type { Context } from "../context";
import { loadPage, type StoredPage } from "./load";

/** A block that visitors can see at this moment, with its page. */
export async function findLiveBlock<Type extends BlockType>(
  context: Context,
  blockId: string,
  types: readonly Type[],
): Promise<{ page: StoredPage; block: Extract<Block, { type: Type }> } | null> {
  const [row] = await context.db
    .select({ pageId: blocks.pageId })
    .from(blocks)
    .where(eq(blocks.id, blockId));
  const page = row && (await loadPage(context, row.pageId));
  if (page?.status !== "published" || hiddenReasons(page, context.now()).has(blockId)) return null;
  const block = page.blocks.find(
    (each): each is Extract<Block, { type: Type }> =>
      each.id === blockId && types.some((type) => type === each.type),
  );
  return block ? { page, block } : null;
}
