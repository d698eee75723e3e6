import type { Queries } from "@fingerpost/database/connection";
import { moves } from "@fingerpost/database/schema/visits";
import { localDay } from "@fingerpost/rules/stats/days";
import { unmoved } from "@fingerpost/rules/stats/moves";
import { MINUTE_MS } from "@fingerpost/rules/time";
import { and, gt, inArray } from "drizzle-orm";

import type { PageRow } from "../pages/rows";

/** Moves of one block this close together are one move, or none if it ends where it began. */
const SETTLING_MS = MINUTE_MS;

interface Reordering {
  page: Pick<PageRow, "id" | "timeZone">;
  now: Date;
  /** The ids of the blocks that visitors see, in order. */
  before: string[];
  after: string[];
  /** The blocks that were given a place. */
  placed: string[];
  /** Whether the places were dealt from an ordered list, which also names blocks that only shifted. */
  byList: boolean;
}

export async function recordMoves(
  db: Queries,
  { page, now, before, after, placed, byList }: Reordering,
): Promise<void> {
  const named = new Set(placed);
  const shifted = byList
    ? unmoved(
        before.filter((id) => named.has(id)),
        after,
      )
    : new Set();
  const positions = new Map(after.map((blockId, position) => [blockId, position]));
  const moved = before.flatMap((blockId, from) => {
    // A block that is moved past the plan's limit has left the page.
    const to = positions.get(blockId) ?? from;
    return named.has(blockId) && !shifted.has(blockId) && to !== from ? { blockId, from, to } : [];
  });
  if (moved.length === 0) return;

  const unsettled = await db
    .delete(moves)
    .where(
      and(
        inArray(
          moves.blockId,
          moved.map(({ blockId }) => blockId),
        ),
        gt(moves.at, new Date(now.getTime() - SETTLING_MS)),
      ),
    )
    .returning();
  const starts = new Map(unsettled.map(({ blockId, from }) => [blockId, from]));
  const when = { pageId: page.id, at: now, day: localDay(now, page.timeZone) };
  const rows = moved
    .map((move) => ({ ...when, ...move, from: starts.get(move.blockId) ?? move.from }))
    .filter(({ from, to }) => from !== to);
  if (rows.length > 0) await db.insert(moves).values(rows);
}
