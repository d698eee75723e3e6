import { randomUUID } from "node:crypto";

import { isTappable } from "@fingerpost/rules/block-types";
import type { Block } from "@fingerpost/rules/page";
import { DAY_MS } from "@fingerpost/rules/time";
import { raiseVersion } from "@fingerpost/server/pages/versions";
import { recordMoves } from "@fingerpost/server/stats/record-moves";
import { recordArrangement } from "@fingerpost/server/visits/arrangements";
import { type CountedPage, freshPage } from "@fingerpost/server/visits/counted-pages";
import { type CheckedEvent, storeEvents } from "@fingerpost/server/visits/store-events";

import type { Sample } from "./sample";

const DAYS = 90;
const MOVED_DAYS_AGO = 12;
const MOVED_UP_BY = 4;
const SOURCES = ["Instagram", "Direct", "WhatsApp", "YouTube", "Pinterest", "Google", "newsletter"];
const COUNTRIES = ["IN", "US", "GB", "AE", "DE", "SG", "AU"];

/** Earlier choices come up more often. */
function oneOf<Choice>(choices: Choice[]): Choice {
  return choices[Math.floor(Math.random() ** 3 * choices.length)] as Choice;
}

/** One made-up visitor, who looks some way down the page and favours what is near the top. */
export function madeUpVisit(page: CountedPage, blocks: Block[]): CheckedEvent[] {
  const view: CheckedEvent = {
    page,
    isPageFresh: true,
    kind: "view",
    visitor: randomUUID(),
    arrangement: page.arrangement,
    depth: 0,
    source: oneOf(SOURCES),
    country: oneOf(COUNTRIES),
  };
  if (Math.random() < 0.07) return [{ ...view, kind: "bot" }];

  const seen = page.shown.slice(0, 3 + Math.floor(Math.random() * 1.3 * page.shown.length));
  const taps = seen.flatMap((id, index): CheckedEvent | [] => {
    const block = blocks.find((one) => one.id === id);
    const appeal = block?.type === "socials" ? 0.05 : 0.65 / (index + 1) ** 1.5;
    if (!block || !isTappable(block) || Math.random() > appeal) return [];
    const network = block.type === "socials" ? oneOf(block.config.profiles).network : undefined;
    return { ...view, kind: "tap", block: id, network, depth: index + 1 };
  });
  const repeats = Math.random() < 0.15 ? [view] : [];
  return [view, ...taps, ...repeats, { ...view, kind: "seen", depth: seen.length }];
}

/** Ninety days of visits through the real counting, in which the first link was once lower down. */
export async function seedVisits({ server: { context }, owner, pageId }: Sample): Promise<void> {
  const { blocks, ...fields } = await owner.api.getPage({ params: { id: pageId } });
  const after = blocks.map(({ id }) => id);
  const before = [...after];
  const firstLink = blocks.findIndex(({ type }) => type === "link");
  const placed = before.splice(firstLink, 1);
  before.splice(firstLink + MOVED_UP_BY, 0, ...placed);

  const present = await freshPage(context, pageId);
  const shown = before.filter((id) => present.shown.includes(id));
  let page = { ...present, shown, arrangement: await recordArrangement(context, pageId, shown) };

  for (let daysAgo = DAYS - 1; daysAgo >= 0; daysAgo--) {
    const now = new Date(context.now().getTime() - daysAgo * DAY_MS);
    if (daysAgo === MOVED_DAYS_AGO) {
      await recordMoves(context.db, { page: fields, now, before, after, placed, byList: false });
      page = await freshPage(context, pageId);
    }
    const weekendLift = [1.4, 0.9, 0.8, 0.85, 0.95, 1.1, 1.5][now.getUTCDay()] ?? 1;
    const length = (115 - daysAgo) * weekendLift * (0.85 + Math.random() * 0.3);
    await storeEvents(context, Array.from({ length }, () => madeUpVisit(page, blocks)).flat(), now);
  }
  await raiseVersion(context.db, { pageId }, { wasVisited: true });
}
