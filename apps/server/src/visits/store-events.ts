import { localDay } from "@fingerpost/rules/stats/days";
import { isNamedSource } from "@fingerpost/rules/stats/sources";

import { createBatcher } from "../batcher";
import { type Context, perServer } from "../context";
import type { CountedPage } from "./counted-pages";
import { COUNTING_STATEMENT } from "./counting-statement";
import { repeatCutoff } from "./visitor";

export interface CheckedEvent {
  page: CountedPage;
  /** Whether `page` was read for this very event, and so holds whatever has changed since. */
  isPageFresh: boolean;
  kind: "view" | "tap" | "seen" | "bot";
  visitor: string;
  arrangement: string;
  block?: string;
  network?: string;
  depth: number;
  source: string;
  country: string | undefined;
}

/** One statement can change a visitor's row only once, so their later events wait for later rounds. */
function inRounds(events: CheckedEvent[]): CheckedEvent[][] {
  const rounds: CheckedEvent[][] = [];
  const earlier = new Map<string, number>();
  for (const event of events) {
    const round = earlier.get(event.visitor) ?? 0;
    earlier.set(event.visitor, round + 1);
    (rounds[round] ??= []).push(event);
  }
  return rounds;
}

/** Commits the events. Gives false for one that was passed over because its page has changed. */
export async function storeEvents(
  { db }: Context,
  events: CheckedEvent[],
  now: Date,
): Promise<boolean[]> {
  const pageIds = [...new Set(events.map(({ page }) => page.id))];
  const zones = new Set(events.map(({ page }) => page.timeZone));
  const days = new Map([...zones].map((zone) => [zone, localDay(now, zone)]));
  const passedOver = new Set<CheckedEvent | undefined>();

  for (const round of inRounds(events)) {
    const incoming = round.map(
      (
        { page, isPageFresh, kind, visitor, arrangement, block, network, depth, source, country },
        n,
      ) => ({
        n,
        page: page.id,
        version: isPageFresh ? undefined : page.version,
        day: days.get(page.timeZone),
        move: page.lastMove,
        named: isNamedSource(source),
        kind,
        visitor,
        arrangement,
        block,
        network,
        depth,
        source,
        country,
      }),
    );
    const { rows } = await db.$client.query<{ n: number }>({
      name: "count_events",
      text: COUNTING_STATEMENT,
      values: [JSON.stringify(incoming), pageIds, now, repeatCutoff(now)],
    });
    for (const { n } of rows) passedOver.add(round[n]);
  }
  return events.map((event) => !passedOver.has(event));
}

/** Stores one event together with the others that are waiting. */
export const eventBatcher = perServer((context) =>
  createBatcher((events: CheckedEvent[]) => storeEvents(context, events, context.now())),
);
