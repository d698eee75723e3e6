import type { BlockRow, PageStats } from "@fingerpost/contract/routes/stats";
import { formatRate } from "@fingerpost/rules/stats/rates";
import { countOf } from "@fingerpost/rules/text";
import { useMemo } from "react";

import { GLANCE_EVERY_MS, usePageStats, USUAL_RANGE } from "./queries";

function rowsIfVisited({ views, taps, blocks }: PageStats): BlockRow[] | null {
  return views + taps > 0 ? blocks : null;
}

/** Each tappable block's recent figures by its id, or undefined while there are none. */
export function useBlockTaps(pageId: string): Map<string, BlockRow> | undefined {
  const { data: rows } = usePageStats(pageId, USUAL_RANGE, {
    select: rowsIfVisited,
    refetchInterval: GLANCE_EVERY_MS,
  });
  return useMemo(() => (rows ? new Map(rows.map((row) => [row.blockId, row])) : undefined), [rows]);
}

export function tapsLine({
  taps,
  clickThroughRate,
}: Pick<BlockRow, "taps" | "clickThroughRate">): string {
  return `${countOf(taps, "tap")} · ${formatRate(clickThroughRate)}`;
}
