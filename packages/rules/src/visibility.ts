import {
  type BlockContent,
  BLOCKS,
  type ShownContent,
  shownContent,
  takesPayment,
} from "./block-types";
import { DEFAULT_DESIGN, type Design, designFeatures } from "./design/choices";
import type { Block, Page } from "./page";
import { hasFeature, planAt, type PlanId, PLANS } from "./plans";

type Profile = Pick<Page, "id" | "slug" | "title" | "bio" | "avatarUrl" | "timeZone">;

/** All that decides what visitors see of a page. */
export type PageContent = Profile &
  Design &
  Pick<Page, "blocks" | "plan" | "planExpiresAt" | "paymentsActive">;

/** All that decides whether a block shows. */
type Showable = BlockContent & Pick<Block, "id" | "hidden" | "showFrom" | "showUntil">;
export type ShowableBlocks = Omit<PageContent, "blocks"> & { blocks: Showable[] };

type VisibleBlock = { id: string } & ShownContent;

/** The renderer's input. It holds public fields only. */
export type VisiblePage = Profile & Design & { blocks: VisibleBlock[] };

export type HiddenReason =
  | "hidden"
  | "pastBlockLimit"
  | "pastSellingLimit"
  | "paymentsInactive"
  | "ended"
  | "notYet";

const NOTHING_TO_PUBLISH = "Add a visible block first";

function scheduleReason({ showFrom, showUntil }: Showable, now: Date): HiddenReason | null {
  if (showUntil !== null && new Date(showUntil) <= now) return "ended";
  return showFrom !== null && new Date(showFrom) > now ? "notYet" : null;
}

/** Why visitors can't see a block, by block id. A block without an entry shows. */
export function hiddenReasons(page: ShowableBlocks, now: Date): Map<string, HiddenReason> {
  const allowed = PLANS[planAt(page, now)];
  const forSale = page.blocks.filter((block) => BLOCKS[block.type].forSale);
  const pastSellingLimit = new Set(forSale.slice(allowed.itemsForSale));

  function reasonFor(block: Showable, index: number): HiddenReason | null {
    if (block.hidden) return "hidden";
    if (index >= allowed.blocks) return "pastBlockLimit";
    if (pastSellingLimit.has(block)) return "pastSellingLimit";
    if (!page.paymentsActive && takesPayment(block)) return "paymentsInactive";
    return scheduleReason(block, now);
  }

  const reasons = new Map<string, HiddenReason>();
  page.blocks.forEach((block, index) => {
    const reason = reasonFor(block, index);
    if (reason) reasons.set(block.id, reason);
  });
  return reasons;
}

/** Why a page can't be published, or null when it can. */
export function publishRefusal(page: PageContent, now: Date): string | null {
  const reasons = [...hiddenReasons(page, now).values()];
  if (reasons.length < page.blocks.length) return null;
  return reasons.includes("paymentsInactive")
    ? `${NOTHING_TO_PUBLISH}. Paid blocks show once payments are connected.`
    : NOTHING_TO_PUBLISH;
}

/** The design with the defaults in place of any choice that the plan locks. */
export function allowedDesign({ theme, font, layout, background }: Design, plan: PlanId): Design {
  const design = { theme, font, layout, background };
  const locked = designFeatures(design).filter(({ feature }) => !hasFeature(plan, feature));
  return {
    ...design,
    ...Object.fromEntries(locked.map(({ field }) => [field, DEFAULT_DESIGN[field]])),
  };
}

export function visiblePage(page: PageContent, now: Date): VisiblePage {
  const { id, slug, title, bio, avatarUrl, timeZone } = page;
  const hidden = hiddenReasons(page, now);
  const blocks = page.blocks
    .filter((block) => !hidden.has(block.id))
    .map((block) => ({ id: block.id, ...shownContent(block) }));
  const design = allowedDesign(page, planAt(page, now));
  return { id, slug, title, bio, avatarUrl, timeZone, ...design, blocks };
}

/** When the clock alone next changes what visitors see, or null if it never will. */
export function nextChangeAt(page: PageContent, now: Date): Date | null {
  const times = [
    page.planExpiresAt,
    ...page.blocks.flatMap((block) => [block.showFrom, block.showUntil]),
  ]
    .flatMap((time) => (time === null ? [] : Date.parse(time)))
    .filter((time) => time > now.getTime());
  return times.length > 0 ? new Date(Math.min(...times)) : null;
}
