import type { VisitEvent } from "@fingerpost/contract/routes/visits";
import { sourceOf } from "@fingerpost/rules/stats/sources";
import { hostOf } from "@fingerpost/rules/urls";
import { LRUCache } from "lru-cache";

import { type Context, perServer } from "../context";
import { invalid, notFound, unavailable } from "../http/refusals";
import { raiseVersion } from "../pages/versions";
import { findArrangements } from "./arrangements";
import { type CountedPage, freshPage, rememberedPage, takesTaps } from "./counted-pages";
import { limitEvents } from "./rate-limits";
import { type CheckedEvent, eventBatcher } from "./store-events";
import type { Visitor } from "./visitor";

/** While the database is slow or away, events past this many are refused with 503. */
export const MAX_WAITING_EVENTS = 5000;

const stateOf = perServer(({ services, settings }) => ({
  waiting: 0,
  ownHost: hostOf(settings.PUBLIC_URL),
  bots: new LRUCache<string, boolean>({ max: 1000, memoMethod: services.isBot }),
}));

type Position = Pick<CheckedEvent, "arrangement" | "depth" | "block" | "network">;

/** Where on the page it happened. Refuses an event that doesn't fit the page. */
async function positionOf(
  context: Context,
  page: CountedPage,
  event: VisitEvent,
): Promise<Position> {
  const arrangement = event.arrangement ?? page.arrangement;
  const served =
    arrangement === page.arrangement
      ? page.shown
      : (await findArrangements(context, page.id, [arrangement])).get(arrangement);
  if (!served) throw invalid("arrangement", "That is not an arrangement of this page");

  if (event.kind === "view") return { arrangement, depth: 0 };
  if (event.kind === "seen") {
    if (typeof event.depth !== "number") throw invalid("depth", "Say how many blocks were seen");
    return { arrangement, depth: Math.min(event.depth, served.length) };
  }
  const block = event.blockId;
  if (!block || !(await takesTaps(context, page, block))) {
    throw invalid("blockId", "A tap must name a block of this page that can be tapped");
  }
  return {
    arrangement,
    block,
    network: event.network ?? undefined,
    depth: served.indexOf(block) + 1,
  };
}

async function countOn(
  context: Context,
  page: CountedPage,
  isPageFresh: boolean,
  event: VisitEvent,
  { key, address, userAgent }: Visitor,
): Promise<boolean> {
  const { bots, ownHost } = stateOf(context);
  const position = await positionOf(context, page, event);
  const kind = bots.memo(userAgent) ? "bot" : event.kind;
  if (kind === "bot" && event.kind !== "view") return true;

  const isStored = await eventBatcher(context)({
    page,
    isPageFresh,
    kind,
    visitor: key,
    source: sourceOf({ utmSource: event.utmSource, referrer: event.referrer, userAgent, ownHost }),
    country: context.services.countryOf(address),
    ...position,
  });
  if (isStored && kind === "view" && !page.wasVisited) {
    await raiseVersion(context.db, { pageId: page.id }, { wasVisited: true });
  }
  return isStored;
}

/** Resolves once the event is committed. */
export async function countEvent(
  context: Context,
  event: VisitEvent,
  visitor: Visitor,
): Promise<void> {
  limitEvents(context, visitor);
  const state = stateOf(context);
  if (state.waiting >= MAX_WAITING_EVENTS) throw unavailable();
  state.waiting++;
  try {
    const remembered = rememberedPage(context, event.pageId);
    if (remembered && (await countOn(context, remembered, false, event, visitor))) return;
    const page = await freshPage(context, event.pageId);
    if (!(await countOn(context, page, true, event, visitor))) throw notFound("Page");
  } finally {
    state.waiting--;
  }
}
