import { blocks } from "@fingerpost/database/schema/pages";
import { BLOCK_TYPES, type BlockContent, BLOCKS } from "@fingerpost/rules/block-types";
import { inOrder, type Move, movedBlocks } from "@fingerpost/rules/edits";
import { editTime } from "@fingerpost/rules/stamps";
import { hiddenReasons, type ShowableBlocks } from "@fingerpost/rules/visibility";
import { and, eq, inArray, not, or, sql } from "drizzle-orm";

import type { Context } from "../context";
import type { Member } from "../http/guard";
import { recordMoves } from "../stats/record-moves";
import { findPages } from "./load";
import { isChosen, lockPage, raiseVersion } from "./versions";

const PAYING_TYPES = BLOCK_TYPES.filter((type) => BLOCKS[type].takesPayment);

/** What orders a block and decides whether it shows. Whole rows are slow to read on a long page. */
const COLUMNS = {
  id: blocks.id,
  type: blocks.type,
  place: blocks.place,
  stamps: blocks.stamps,
  deleted: blocks.deleted,
  hidden: blocks.hidden,
  showFrom: sql<string | null>`to_json(${blocks.showFrom})`,
  showUntil: sql<string | null>`to_json(${blocks.showUntil})`,
  config: sql`case when ${inArray(blocks.type, PAYING_TYPES)} then ${blocks.config} end`,
};

function idsOf(rows: { id: string }[]): string[] {
  return rows.map(({ id }) => id);
}

function shownIds(page: ShowableBlocks, now: Date): string[] {
  const hidden = hiddenReasons(page, now);
  return idsOf(page.blocks).filter((id) => !hidden.has(id));
}

/** Gives the page's block ids in their new order. */
export function moveBlocks(
  context: Context,
  { pageId }: Member,
  move: Move,
  updatedAt?: string,
): Promise<string[]> {
  const byList = "order" in move;
  // A deleted block takes its new place too, so that it makes no difference which arrived first.
  const isNamed = inArray(blocks.id, byList ? [] : Object.keys(move.places));

  return context.db.transaction(async (transaction) => {
    await lockPage(transaction, pageId);
    const now = context.now();
    const stored = await transaction
      .select(COLUMNS)
      .from(blocks)
      .where(and(eq(blocks.pageId, pageId), or(not(blocks.deleted), isNamed)));
    const rows = stored as ((typeof stored)[number] & BlockContent)[];
    const before = inOrder(rows);
    const moved = movedBlocks(rows, move, editTime(updatedAt, now, rows));
    if (moved.length === 0) return idsOf(before);

    await transaction.execute(sql`
      update ${blocks} set place = moved.place, stamps = moved.stamps, updated_at = moved."updatedAt"
      from jsonb_to_recordset(${JSON.stringify(moved)})
        as moved(id uuid, place text, stamps jsonb, "updatedAt" timestamptz)
      where ${blocks.id} = moved.id and ${inArray(blocks.id, idsOf(moved))}`);
    await raiseVersion(transaction, { pageId });
    const after = inOrder(before, moved);
    const [page] = await findPages(context, isChosen({ pageId }), transaction);
    if (page && page.status !== "draft") {
      await recordMoves(transaction, {
        page,
        now,
        before: shownIds({ ...page, blocks: before }, now),
        after: shownIds({ ...page, blocks: after }, now),
        placed: idsOf(moved),
        byList,
      });
    }
    return idsOf(after);
  });
}
