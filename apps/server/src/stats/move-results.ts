import type { MoveResult } from "@fingerpost/contract/routes/stats";
import type { Queries } from "@fingerpost/database/connection";
import { moves } from "@fingerpost/database/schema/visits";
import { shiftDay } from "@fingerpost/rules/stats/days";
import { MOVE_WINDOW_DAYS, type Sample, verdictOn } from "@fingerpost/rules/stats/moves";
import { and, eq, gte } from "drizzle-orm";

import { type Period, type Sum, sumTotals, totalIn } from "./totals";

const OTHER_DAYS = MOVE_WINDOW_DAYS - 1;

/** What each of a block's moves in the period brought, newest first. The period ends today. */
export async function moveResults(
  db: Queries,
  pageId: string,
  blockId: string,
  { first, last: today }: Period,
): Promise<MoveResult[]> {
  const period = { first: shiftDay(first, -OTHER_DAYS), last: today };
  const own = await db
    .select()
    .from(moves)
    .where(and(eq(moves.blockId, blockId), gte(moves.day, period.first)))
    .orderBy(moves.id);
  if (own.length === 0) return [];
  // A view in which the block was hidden says nothing about its place.
  const views = await sumTotals(
    db,
    { pageId, period, metric: "views", showing: blockId },
    "day",
    "detail",
  );
  const tappers = await sumTotals(
    db,
    { pageId, period, metric: "tappers", subject: blockId },
    "day",
    "detail",
  );

  /** The views on those days that came after one move and before another. */
  function sample(days: Period, fromMove = 0, untilMove = Infinity): Sample {
    const isBetween = ({ detail }: Sum<"detail">): boolean =>
      Number(detail) >= fromMove && Number(detail) < untilMove;
    return {
      views: totalIn(days, views.filter(isBetween)),
      tapped: totalIn(days, tappers.filter(isBetween)),
    };
  }

  return own
    .map(({ id, day, from, to }, index) => {
      const next = own[index + 1];
      const lastDay = shiftDay(day, OTHER_DAYS);
      const before = sample(
        { first: shiftDay(day, -OTHER_DAYS), last: day },
        own[index - 1]?.id,
        id,
      );
      const after = sample({ first: day, last: lastDay }, id, next?.id);
      const isClosed = next !== undefined || today > lastDay;
      return {
        id,
        date: day,
        from,
        to,
        before,
        after,
        verdict: isClosed ? verdictOn(before, after) : null,
      };
    })
    .filter(({ date }) => date >= first)
    .reverse();
}
