import { blocks } from "@fingerpost/database/schema/pages";
import { inOrder, type Move, movedBlocks } from "@fingerpost/rules/edits";
import { editTime } from "@fingerpost/rules/stamps";
import { and, eq, inArray, not, or, sql } from "drizzle-orm";

import type { Context } from "../context";
import type { Member } from "../http/guard";
import { recordMoves } from "../stats/record-moves";
import { lockPage, raiseVersion } from "./versions";

function idsOf(rows: { id: string }[]): string[] {
  return rows.map(({ id }) => id);
}

function shownIds(rows: { id: string; hidden: boolean }[]): string[] {
  return idsOf(rows.filter(({ hidden }) => !hidden));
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
    const page = await lockPage(transaction, pageId);
    const now = context.now();
    const rows = await transaction
      .select({
        id: blocks.id,
        place: blocks.place,
        deleted: blocks.deleted,
        hidden: blocks.hidden,
        stamps: blocks.stamps,
      })
      .from(blocks)
      .where(and(eq(blocks.pageId, pageId), or(not(blocks.deleted), isNamed)));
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
    await recordMoves(transaction, {
      page,
      now,
      before: shownIds(before),
      after: shownIds(after),
      placed: idsOf(moved),
      byList,
    });
    return idsOf(after);
  });
}
