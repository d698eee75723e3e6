import { pages, slugHolds } from "@fingerpost/database/schema/pages";
import { and, eq, gt, sql } from "drizzle-orm";

import { createBatcher } from "../batcher";
import { type Context, perServer } from "../context";
import { notFound } from "../http/refusals";

export type SlugRoute = { Params: { slug: string } };

export interface LivePage {
  id: string;
  slug: string;
  version: number;
}

// Checked ahead of the query, since one NUL byte would fail a whole batch.
const SLUG_CHARACTERS = /^[a-z\d-]+$/;

const isLive = eq(pages.status, "published");

const lookUp = perServer(({ db }) => {
  const query = db
    .select({ id: pages.id, slug: pages.slug, version: pages.version })
    .from(pages)
    .where(and(sql`${pages.slug} = any(${sql.placeholder("slugs")})`, isLive))
    .prepare("live_pages");
  return createBatcher(async (slugs: string[]) => {
    const rows = await query.execute({ slugs: [...new Set(slugs)] });
    const bySlug = new Map(rows.map((row) => [row.slug, row]));
    return slugs.map((slug) => bySlug.get(slug));
  });
});

/** The published page with this slug, as of a moment after the call. */
export async function findLivePage(context: Context, slug: string): Promise<LivePage | undefined> {
  return SLUG_CHARACTERS.test(slug) ? lookUp(context)(slug) : undefined;
}

export async function requireLivePage(context: Context, slug: string): Promise<LivePage> {
  const page = await findLivePage(context, slug);
  if (!page) throw notFound("Page");
  return page;
}

/** The present slug of a published page that gave this one up lately. */
export async function findNewSlug({ db, now }: Context, slug: string): Promise<string | undefined> {
  if (!SLUG_CHARACTERS.test(slug)) return undefined;
  const [page] = await db
    .select({ slug: pages.slug })
    .from(slugHolds)
    .innerJoin(pages, eq(pages.id, slugHolds.pageId))
    .where(and(eq(slugHolds.slug, slug), gt(slugHolds.expiresAt, now()), isLive));
  return page?.slug;
}
