import { randomUUID } from "node:crypto";

import { ApiError } from "@fingerpost/contract/errors";
import type { User } from "@fingerpost/contract/routes/accounts";
import type { NewPage } from "@fingerpost/contract/routes/pages";
import { DEFAULT_DESIGN, designFeatures } from "@fingerpost/rules/design/choices";
import { applyEdits, type Edit } from "@fingerpost/rules/edits";
import { checkedConfig, type Page } from "@fingerpost/rules/page";
import { placeAfter } from "@fingerpost/rules/places";
import { allowanceRefusal, featureRefusal } from "@fingerpost/rules/plans";
import { editTime } from "@fingerpost/rules/stamps";
import { publishRefusal } from "@fingerpost/rules/visibility";

import { type Handlers, pageFor, type State } from "./core/state";

type OnPage = { state: State; user: User; page: Page };

export function enforcePlan(refusal: string | null) {
  if (refusal) throw new ApiError(402, "plan_limit", refusal);
}

function requireFreeSlug(state: State, slug: string) {
  if ([...state.pages.values()].some(({ page }) => page.slug === slug)) {
    throw new ApiError(409, "slug_in_use", "Slug in use", { slug: "Slug in use" });
  }
}

function draftPage(owner: User, { title, slug, timeZone = "UTC" }: NewPage): Page {
  return {
    ...DEFAULT_DESIGN,
    id: randomUUID(),
    ownerId: owner.id,
    ownerEmail: owner.email,
    title,
    slug,
    timeZone,
    url: "",
    bio: "",
    avatarUrl: null,
    status: "draft",
    checklist: { photo: false, block: false, published: false, shared: false, firstVisit: false },
    role: "owner",
    plan: owner.plan,
    planExpiresAt: null,
    paymentsActive: false,
    version: 1,
    stamps: { created: Date.now() },
    publishedAt: null,
    updatedAt: new Date().toISOString(),
    blocks: [],
  };
}

export function savePage({ state, user, page }: OnPage, changes: Partial<Page>) {
  state.pages.get(page.id)!.page = { ...page, ...changes, version: page.version + 1 };
  return pageFor(state, page.id, user)!;
}

function everyBlock({ state, page }: OnPage) {
  const stored = state.pages.get(page.id)!;
  return [...stored.page.blocks, ...stored.deleted];
}

function requireBlock(request: OnPage, id: string) {
  const block = everyBlock(request).find((one) => one.id === id);
  if (!block) throw new ApiError(404, "not_found", "Block not found");
  return block;
}

function apply(request: OnPage & { body: { updatedAt?: string } }, edit: Edit) {
  const blocks = everyBlock(request);
  const at = editTime(request.body.updatedAt, new Date(), [request.page, ...blocks]);
  const { page, deleted } = applyEdits({ ...request.page, blocks }, [{ edit, at }]);
  request.state.pages.get(page.id)!.deleted = deleted;
  return savePage(request, page);
}

export const handlers: Handlers = {
  listPages: ({ state, user }) => ({
    pages: [...state.pages.keys()]
      .flatMap((id) => pageFor(state, id, user) ?? [])
      .map(({ blocks: _blocks, ...page }) => ({ ...page, viewsToday: 0, trend: Array(7).fill(0) })),
  }),

  createPage({ state, user, body }) {
    requireFreeSlug(state, body.slug);
    const owned = [...state.pages.values()].filter(({ page }) => page.ownerId === user.id);
    enforcePlan(allowanceRefusal(user.plan, "pages", owned.length));
    const page = draftPage(user, body);
    state.pages.set(page.id, { page, deleted: [], members: new Map() });
    return pageFor(state, page.id, user)!;
  },

  getPage: ({ page }) => page,
  getPageVersion: ({ page }) => ({ version: page.version }),
  deletePage: ({ state, page }) => void state.pages.delete(page.id),

  changePage(request) {
    const { updatedAt: _updatedAt, ...changes } = request.body;
    const { slug, plan } = request.page;
    if (changes.slug && changes.slug !== slug) requireFreeSlug(request.state, changes.slug);
    for (const { feature } of designFeatures(changes)) enforcePlan(featureRefusal(plan, feature));
    return apply(request, { kind: "changePage", changes });
  },

  publishPage(request) {
    const now = new Date();
    const refusal = publishRefusal(request.page, now);
    if (refusal) throw new ApiError(400, "nothing_to_publish", refusal);
    const checklist = { ...request.page.checklist, published: true };
    return savePage(request, { status: "published", publishedAt: now.toISOString(), checklist });
  },

  unpublishPage: (request) => savePage(request, { status: "unpublished" }),
  markPageShared: (request) =>
    savePage(request, { checklist: { ...request.page.checklist, shared: true } }),

  addBlock(request) {
    const { page, body } = request;
    const { id = randomUUID(), place = placeAfter(page.blocks.at(-1)?.place ?? null) } = body;
    const others = page.blocks.filter((block) => block.id !== id);
    enforcePlan(allowanceRefusal(page.plan, "blocks", others.length));
    apply(request, { kind: "addBlock", block: { ...body, id, place } });
    return requireBlock(request, id);
  },

  changeBlock(request) {
    const { blockId } = request.params;
    const { updatedAt: _updatedAt, ...changes } = request.body;
    const config = changes.config && checkedConfig(requireBlock(request, blockId), changes.config);
    apply(request, { kind: "changeBlock", blockId, changes: { ...changes, config } });
    return requireBlock(request, blockId);
  },

  moveBlocks(request) {
    const { order, places = {} } = request.body;
    const { blocks } = apply(request, { kind: "moveBlocks", move: order ? { order } : { places } });
    return { positions: blocks.map(({ id, position }) => ({ id, position })) };
  },
};
