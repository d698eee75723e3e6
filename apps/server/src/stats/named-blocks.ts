import type { BlockRow } from "@fingerpost/contract/routes/stats";
import { blocks } from "@fingerpost/database/schema/pages";
import { blockTitle, isTappable } from "@fingerpost/rules/block-types";
import { hiddenReasons } from "@fingerpost/rules/visibility";
import { and, eq, inArray } from "drizzle-orm";

import type { Context } from "../context";
import type { Member } from "../http/guard";
import { pageFor } from "../pages/load";
import { blockFromRow } from "../pages/rows";

type NamedBlock = Pick<BlockRow, "blockId" | "title" | "state">;

/** The blocks that visitors can tap now and those in `alsoIds`: in page order, then deleted ones. */
export async function namedBlocks(
  context: Context,
  member: Member,
  alsoIds: string[],
): Promise<NamedBlock[]> {
  const page = await pageFor(context, member);
  const hidden = hiddenReasons(page, context.now());
  const wanted = new Set(alsoIds);
  const present = page.blocks.filter(
    (block) => wanted.delete(block.id) || (isTappable(block) && !hidden.has(block.id)),
  );
  const deleted =
    wanted.size === 0
      ? []
      : await context.db
          .select()
          .from(blocks)
          .where(and(eq(blocks.pageId, page.id), inArray(blocks.id, [...wanted])))
          .orderBy(blocks.id);

  return [...present, ...deleted.map(blockFromRow)].map((block) => {
    const unlessDeleted = hidden.has(block.id) ? "hidden" : "shown";
    return {
      blockId: block.id,
      title: blockTitle(block),
      state: block.deleted ? "deleted" : unlessDeleted,
    };
  });
}
