import type { PageStats } from "@fingerpost/contract/routes/stats";
import type { Range } from "@fingerpost/rules/stats/days";

import type { Context } from "../context";
import type { Member } from "../http/guard";
import { namedBlocks } from "./named-blocks";
import { originsOf } from "./origins";
import { blockFigures, reachOf, readReach } from "./reach";
import { atOneMoment, countsBy, dayRows, periodsOf, sumTotals, totalIn, totalOf } from "./totals";

export async function pageStats(
  context: Context,
  member: Member,
  range: Range,
): Promise<PageStats> {
  const { pageId } = member;
  const { current: period, previous, dates } = periodsOf(range, context.now(), member.timeZone);
  const read = await atOneMoment(context.db, async (db) => ({
    views: await sumTotals(db, { pageId, metric: "views" }, "day"),
    taps: await sumTotals(db, { pageId, metric: "taps" }, "day"),
    blockTaps: await sumTotals(db, { pageId, period, metric: "taps" }, "subject"),
    bots: await sumTotals(db, { pageId, period, metric: "bots" }, "subject"),
    repeats: await sumTotals(db, { pageId, period, metric: "repeats" }, "subject"),
    reach: await readReach(db, pageId, period),
    origins: await originsOf(db, member, period, "views"),
  }));
  const [named, reach] = await Promise.all([
    namedBlocks(
      context,
      member,
      read.blockTaps.map(({ subject }) => subject),
    ),
    reachOf(context, pageId, read.reach),
  ]);
  const views = totalIn(period, read.views);
  const tapsOf = countsBy("subject", read.blockTaps);

  return {
    views,
    taps: totalIn(period, read.taps),
    previous: { views: totalIn(previous, read.views), taps: totalIn(previous, read.taps) },
    allTime: { views: totalOf(read.views), taps: totalOf(read.taps) },
    days: dayRows(dates, read.views, read.taps),
    blocks: named.map((block) => ({
      ...block,
      ...blockFigures(tapsOf(block.blockId), views, reach.get(block.blockId)),
    })),
    notCounted: { bots: totalOf(read.bots), repeats: totalOf(read.repeats) },
    ...read.origins,
  };
}
