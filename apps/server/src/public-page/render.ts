import { publicPage } from "@fingerpost/renderer/documents/public-page";
import type { Attempt, RenderedDocument } from "@fingerpost/renderer/scene";
import { nextChangeAt, visiblePage } from "@fingerpost/rules/visibility";

import type { Context } from "../context";
import { loadPage } from "../pages/load";
import { takenRanges } from "../selling/availability";
import { recordArrangement } from "../visits/arrangements";
import { cardVersion, type Identity, identityOf } from "./card/identity";

export interface Rendering {
  document: RenderedDocument;
  identity: Identity;
  /** The clock leaves it true from the first of these times until just before the second. */
  fromMs: number;
  untilMs: number;
}

const NOTHING_TAKEN = { taken: [], changesAt: null };

/** A page as visitors see it now, or null when it is not published. */
export async function renderLivePage(
  context: Context,
  pageId: string,
  attempt?: Attempt,
): Promise<Rendering | null> {
  const now = context.now();
  const stored = await loadPage(context, pageId);
  if (stored?.status !== "published") return null;

  const page = visiblePage(stored, now);
  const slots = page.blocks.flatMap((block) =>
    block.type === "booking" ? block.config.slots : [],
  );
  const blockIds = page.blocks.map(({ id }) => id);
  const [arrangement, { taken, changesAt }] = await Promise.all([
    recordArrangement(context, pageId, blockIds),
    slots.length > 0 ? takenRanges(context, pageId) : NOTHING_TAKEN,
  ]);

  const identity = identityOf(page, stored.url);
  const cardUrl = `${context.settings.PUBLIC_URL}/cards/${page.slug}.jpg?v=${cardVersion(identity)}`;
  const fromMs = now.getTime();
  const untilMs = [nextChangeAt(stored, now), changesAt, ...slots]
    .map((time) => (time === null ? Infinity : new Date(time).getTime()))
    .reduce((soonest, time) => (time > fromMs ? Math.min(soonest, time) : soonest), Infinity);
  const document = publicPage(page, { now, taken, attempt, arrangement, url: stored.url, cardUrl });
  return { document, identity, fromMs, untilMs };
}
