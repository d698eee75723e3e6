import type { BlockFigures } from "@fingerpost/contract/routes/stats";
import type { Queries } from "@fingerpost/database/connection";
import { percentage } from "@fingerpost/rules/stats/rates";

import type { Context } from "../context";
import { findArrangements } from "../visits/arrangements";
import { type Period, type Sum, sumTotals } from "./totals";

/** Counted views in which a block was on the page, and in which it came on screen. */
interface Reach {
  shown: number;
  seen: number;
}

interface ReachTotals {
  views: Sum<"subject">[];
  depths: Sum<"subject" | "detail">[];
}

export async function readReach(db: Queries, pageId: string, period: Period): Promise<ReachTotals> {
  return {
    views: await sumTotals(db, { pageId, period, metric: "views" }, "subject"),
    depths: await sumTotals(db, { pageId, period, metric: "depth" }, "subject", "detail"),
  };
}

/** By block id. A view saw each block of its arrangement down to its depth. */
export async function reachOf(
  context: Context,
  pageId: string,
  { views, depths }: ReachTotals,
): Promise<Map<string, Reach>> {
  const orders = await findArrangements(
    context,
    pageId,
    views.map(({ subject }) => subject),
  );
  const stoppedAt = new Map(
    depths.map(({ subject, detail, count }) => [`${subject} ${detail}`, count]),
  );

  const reach = new Map<string, Reach>();
  for (const { subject: arrangement, count } of views) {
    (orders.get(arrangement) ?? []).reduceRight((wentDeeper, blockId, index) => {
      const gotHere = wentDeeper + (stoppedAt.get(`${arrangement} ${index + 1}`) ?? 0);
      const { shown = 0, seen = 0 } = reach.get(blockId) ?? {};
      reach.set(blockId, { shown: shown + count, seen: seen + gotHere });
      return gotHere;
    }, 0);
  }
  return reach;
}

export function blockFigures(taps: number, views: number, reach: Reach | undefined): BlockFigures {
  const { shown = 0, seen = 0 } = reach ?? {};
  return {
    taps,
    clickThroughRate: percentage(taps, views),
    viewsWhileShown: shown,
    seenRate: percentage(seen, shown),
  };
}
