import { blocks } from "@fingerpost/database/schema/pages";
import { inOrder, type Move, movedBlocks } from "@fingerpost/rules/edits";
import { editTime } from "@fingerpost/rules/stamps";
import { hiddenReasons, type PageContent } from "@fingerpost/rules/visibility";
import { and, eq, inArray, not, or, sql } from "drizzle-orm";

import type { Context } from "../context";
import type { Member } from "../http/guard";
import { recordMoves } from "../stats/record-moves";
import { findPages } from "./load";
import { blockFromRow } from "./rows";
import { isChosen, lockPage, raiseVersion } from "./versions";

function idsOf(rows: { id: string }[]): string[] {
  return rows.map(({ id }) => id);
}

function shownIds(page: PageContent, now: Date): string[] {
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
      .select()
      .from(blocks)
      .where(and(eq(blocks.pageId, pageId), or(not(blocks.deleted), isNamed)));
    const rows = stored.map(blockFromRow);
    const before = inOrder(rows);
    const moved = movedBlocks(rows, move, editTime(updatedAt, now, rows));
    if (moved.length === 0) return idsOf(before);

    const written = moved.map(({ id, place, stamps, updatedAt: at }) => ({
      id,
      place,
      stamps,
      at,
    }));
    await transaction.execute(sql`
      update ${blocks} set place = moved.place, stamps = moved.stamps, updated_at = moved.at
      from jsonb_to_recordset(${JSON.stringify(written)})
        as moved(id uuid, place text, stamps jsonb, at timestamptz)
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
