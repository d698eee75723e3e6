import { ApiError } from "@fingerpost/contract/errors";
import type { Queries } from "@fingerpost/database/connection";
import { breaksConstraint } from "@fingerpost/database/errors";
import { slugHolds } from "@fingerpost/database/schema/pages";
import { SLUG_HOLD_DAYS } from "@fingerpost/rules/slugs";
import { DAY_MS } from "@fingerpost/rules/time";
import { eq, lte } from "drizzle-orm";

import type { Job } from "../jobs/job";
import type { PageRow } from "./rows";

function slugInUse(): ApiError {
  return new ApiError(409, "slug_in_use", "Slug in use", { slug: "Slug in use" });
}

/**
 * Runs `write`, which gives a page the slug, and refuses if someone else has or holds it. Holds are
 * read after the write, which waits out anyone who is just now giving the slug up.
 */
export async function claimSlug(
  transaction: Queries,
  { slug, ownerId }: Pick<PageRow, "slug" | "ownerId">,
  now: Date,
  write: () => PromiseLike<unknown>,
): Promise<void> {
  try {
    await write();
  } catch (error) {
    throw breaksConstraint(error, "pages_slug_unique") ? slugInUse() : error;
  }
  const [hold] = await transaction.delete(slugHolds).where(eq(slugHolds.slug, slug)).returning();
  if (hold && hold.expiresAt > now && hold.ownerId !== ownerId) throw slugInUse();
}

export async function holdSlugs(transaction: Queries, rows: PageRow[], now: Date): Promise<void> {
  const expiresAt = new Date(now.getTime() + SLUG_HOLD_DAYS * DAY_MS);
  await transaction
    .insert(slugHolds)
    .values(rows.map(({ id, slug, ownerId }) => ({ slug, ownerId, pageId: id, expiresAt })));
}

export const clearSlugHolds: Job = {
  name: "clear-slug-holds",
  schedule: "17 * * * *",
  async run({ db, now }) {
    await db.delete(slugHolds).where(lte(slugHolds.expiresAt, now()));
  },
};
