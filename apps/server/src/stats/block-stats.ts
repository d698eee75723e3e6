import type { BlockStats } from "@fingerpost/contract/routes/stats";
import { type Network, NETWORKS } from "@fingerpost/rules/networks";
import type { Range } from "@fingerpost/rules/stats/days";

import type { Context } from "../context";
import type { Member } from "../http/guard";
import { notFound } from "../http/refusals";
import { moveResults } from "./move-results";
import { namedBlocks } from "./named-blocks";
import { originsOf, ranked } from "./origins";
import { blockFigures, reachOf, readReach } from "./reach";
import { atOneMoment, dayRows, periodsOf, sumTotals, totalIn } from "./totals";

export async function blockStats(
  context: Context,
  member: Member,
  blockId: string,
  range: Range,
): Promise<BlockStats> {
  const block = (await namedBlocks(context, member, [blockId])).find(
    (one) => one.blockId === blockId,
  );
  if (!block) throw notFound("Block");

  const { pageId } = member;
  const { current: period, previous, dates } = periodsOf(range, context.now(), member.timeZone);
  const ownTaps = { pageId, metric: "taps", subject: blockId } as const;
  const read = await atOneMoment(context.db, async (db) => ({
    views: await sumTotals(db, { pageId, metric: "views" }, "day"),
    taps: await sumTotals(db, ownTaps, "day"),
    networks: await sumTotals(db, { ...ownTaps, period }, "detail"),
    reach: await readReach(db, pageId, period),
    previousReach: await readReach(db, pageId, previous),
    moves: await moveResults(db, pageId, blockId, period),
    origins: await originsOf(db, member, period, "taps", blockId),
  }));
  const reach = await reachOf(context, pageId, read.reach);
  const previousReach = await reachOf(context, pageId, read.previousReach);
  const views = totalIn(period, read.views);

  return {
    ...block,
    ...blockFigures(totalIn(period, read.taps), views, reach.get(blockId)),
    views,
    previous: blockFigures(
      totalIn(previous, read.taps),
      totalIn(previous, read.views),
      previousReach.get(blockId),
    ),
    days: dayRows(dates, read.views, read.taps),
    networks: ranked(
      read.networks.filter(({ detail }) => detail),
      "taps",
      (network) => NETWORKS[network as Network].name,
    ),
    moves: read.moves,
    ...read.origins,
  };
}
