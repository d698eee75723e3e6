import type { PageStats } from "@fingerpost/contract/routes/stats";
import type { BlockLabels } from "@fingerpost/renderer/preview/messages";
import { formatRate } from "@fingerpost/rules/stats/rates";
import { countOf } from "@fingerpost/rules/text";

import { usePageStats, USUAL_RANGE } from "./queries";

interface Overlay {
  labels: BlockLabels | undefined;
  caption: string;
}

function overlayOf({ views, blocks }: PageStats): Overlay {
  if (views === 0)
    return { labels: undefined, caption: `No visits in the last ${USUAL_RANGE} days` };
  const labels = blocks.map(({ blockId, seenRate, clickThroughRate, viewsWhileShown }) => {
    const text = `Seen ${Math.round(seenRate)}% · Tapped ${formatRate(clickThroughRate)}`;
    return [blockId, viewsWhileShown > 0 ? text : "No views yet"];
  });
  return {
    labels: Object.fromEntries(labels),
    caption: `${countOf(views, "view")} in the last ${USUAL_RANGE} days`,
  };
}

/** What the preview lays over its blocks while its Stats switch is on. */
export function useBlockLabels(pageId: string, enabled: boolean): Overlay {
  const { data, isLoading } = usePageStats(pageId, USUAL_RANGE, { enabled, select: overlayOf });
  if (enabled && data) return data;
  return { labels: undefined, caption: isLoading ? "Loading stats…" : "Can't load stats just now" };
}
