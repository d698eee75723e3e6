import { type BlockContent, shownContent } from "@fingerpost/rules/block-types";
import type { Design } from "@fingerpost/rules/design/choices";
import type { Page } from "@fingerpost/rules/page";
import { type PageContent, type VisiblePage, visiblePage } from "@fingerpost/rules/visibility";

/** What is being typed or tried, and is not saved. */
export interface Drafts {
  /** Without a `place`, a saved block keeps its own and a new one goes last. */
  block?: BlockContent & { id: string; place?: string };
  profile?: Partial<Pick<Page, "title" | "bio" | "avatarUrl">>;
  design?: Partial<Design>;
}

/**
 * What visitors would see, with the drafts laid over it. A drafted block shows even while
 * something hides it from visitors, and a tried design even when the plan locks it.
 */
export function draftedPage(page: PageContent, drafts: Drafts, now: Date): VisiblePage {
  const visible = { ...visiblePage(page, now), ...drafts.profile, ...drafts.design };
  const draft = drafts.block;
  if (!draft) return visible;

  const places = new Map(page.blocks.map(({ id, place }) => [id, place]));
  const place = draft.place ?? places.get(draft.id);
  const next = visible.blocks.findIndex(
    ({ id }) => id === draft.id || (place !== undefined && (places.get(id) ?? "") > place),
  );
  const blocks = visible.blocks.filter(({ id }) => id !== draft.id);
  blocks.splice(next === -1 ? blocks.length : next, 0, { id: draft.id, ...shownContent(draft) });
  return { ...visible, blocks };
}
