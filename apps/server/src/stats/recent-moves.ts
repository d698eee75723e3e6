import type { RecentMove } from "@fingerpost/contract/routes/stats";
import { moves } from "@fingerpost/database/schema/visits";
import type { Range } from "@fingerpost/rules/stats/days";
import { and, desc, eq, gte, max } from "drizzle-orm";

import type { Context } from "../context";
import type { Member } from "../http/guard";
import { moveResults } from "./move-results";
import { namedBlocks } from "./named-blocks";
import { atOneMoment, periodsOf } from "./totals";

const BLOCKS_LISTED = 5;

/** Newest first, among the blocks that visitors can tap now. */
export async function recentMoves(
  context: Context,
  member: Member,
  range: Range,
): Promise<RecentMove[]> {
  const { pageId } = member;
  const { current: period } = periodsOf(range, context.now(), member.timeZone);
  const moved = await context.db
    .select({ blockId: moves.blockId, day: max(moves.day) })
    .from(moves)
    .where(and(eq(moves.pageId, pageId), gte(moves.day, period.first)))
    .groupBy(moves.blockId)
    .orderBy(desc(max(moves.id)));
  if (moved.length === 0) return [];

  const named = await namedBlocks(context, member, []);
  const titles = new Map(named.map(({ blockId, title }) => [blockId, title]));
  const latest = moved.filter(({ blockId }) => titles.has(blockId)).slice(0, BLOCKS_LISTED);
  return atOneMoment(context.db, async (db) => {
    const results: RecentMove[] = [];
    for (const { blockId, day } of latest) {
      const [newest] = await moveResults(db, pageId, blockId, {
        ...period,
        first: day ?? period.first,
      });
      if (newest) results.push({ ...newest, blockId, title: titles.get(blockId) ?? "" });
    }
    return results;
  });
}
