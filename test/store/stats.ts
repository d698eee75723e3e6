import { blockTitle, isTappable } from "@fingerpost/rules/block-types";
import { daysEnding, localDay } from "@fingerpost/rules/stats/days";
import { percentage } from "@fingerpost/rules/stats/rates";

import { type Handlers, perStore, type State } from "./core/state";

const eventsOf = perStore(() => [] as { pageId: string; kind: string; blockId?: string | null }[]);

/** Every event is from today, and from a new visitor who saw the whole page. */
function statsOf(state: State, pageId: string, range: number) {
  const { page } = state.pages.get(pageId)!;
  const count = (kind: string, blockId?: string) =>
    eventsOf(state).filter(
      (event) =>
        event.pageId === pageId && event.kind === kind && (!blockId || event.blockId === blockId),
    ).length;
  const [none, all] = [
    { views: 0, taps: 0 },
    { views: count("view"), taps: count("tap") },
  ];
  const today = localDay(new Date(), page.timeZone);
  return {
    ...all,
    previous: none,
    allTime: all,
    days: daysEnding(today, range).map((date) => ({ date, ...(date === today ? all : none) })),
    blocks: page.blocks.filter(isTappable).map((block) => ({
      blockId: block.id,
      title: blockTitle(block),
      state: "shown" as const,
      taps: count("tap", block.id),
      clickThroughRate: percentage(count("tap", block.id), all.views),
      viewsWhileShown: all.views,
      seenRate: percentage(all.views, all.views),
    })),
    notCounted: { bots: 0, repeats: 0 },
  };
}

export const handlers: Handlers = {
  countEvent: ({ state, body }) => void eventsOf(state).push(body),
  getStats: ({ state, params, query }) => statsOf(state, params.id, query.range),
  listMoves: () => ({ moves: [] }),
  getBlockStats({ state, params, query }) {
    const { views, days, blocks } = statsOf(state, params.id, query.range);
    const previous = { taps: 0, clickThroughRate: 0, viewsWhileShown: 0, seenRate: 0 };
    return {
      ...blocks.find(({ blockId }) => blockId === params.blockId)!,
      views,
      previous,
      days,
      networks: [],
      moves: [],
    };
  },
};
