import type { Queries } from "@fingerpost/database/connection";
import { totals } from "@fingerpost/database/schema/visits";
import { daysEnding, localDay, shiftDay } from "@fingerpost/rules/stats/days";
import { and, eq, gte, inArray, sum } from "drizzle-orm";

const TREND_DAYS = 14;

/** Each page's views on its last days, oldest first and ending with its own today. */
export async function recentViews(
  db: Queries,
  pages: { id: string; timeZone: string }[],
  now: Date,
): Promise<Map<string, number[]>> {
  const rows = await db
    .select({ pageId: totals.pageId, day: totals.day, views: sum(totals.count).mapWith(Number) })
    .from(totals)
    .where(
      and(
        inArray(
          totals.pageId,
          pages.map(({ id }) => id),
        ),
        eq(totals.metric, "views"),
        // No zone is more than a day behind UTC.
        gte(totals.day, shiftDay(localDay(now, "UTC"), -TREND_DAYS)),
      ),
    )
    .groupBy(totals.pageId, totals.day);
  const views = new Map(rows.map((row) => [row.pageId + row.day, row.views]));
  return new Map(
    pages.map(({ id, timeZone }) => [
      id,
      daysEnding(localDay(now, timeZone), TREND_DAYS).map((day) => views.get(id + day) ?? 0),
    ]),
  );
}
