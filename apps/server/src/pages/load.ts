import type { Queries } from "@fingerpost/database/connection";
import { users } from "@fingerpost/database/schema/accounts";
import { blocks, pages } from "@fingerpost/database/schema/pages";
import { paymentAccounts } from "@fingerpost/database/schema/selling";
import type { Page } from "@fingerpost/rules/page";
import { byPlace } from "@fingerpost/rules/places";
import { planAt } from "@fingerpost/rules/plans";
import { and, eq, not, type SQL } from "drizzle-orm";

import type { Context } from "../context";
import type { Member } from "../http/guard";
import { notFound } from "../http/refusals";
import { blockFromRow, checklistOf } from "./rows";

/** A page as it is for every member. */
export type StoredPage = Omit<Page, "role">;

/** The condition for a page's blocks that are not deleted. */
export function onPage(pageId: string): SQL | undefined {
  return and(eq(blocks.pageId, pageId), not(blocks.deleted));
}

/** The pages that meet a condition, oldest first, without their blocks. */
export async function findPages(
  context: Context,
  condition: SQL,
  db: Queries = context.db,
): Promise<Omit<StoredPage, "blocks">[]> {
  const found = await db
    .select({
      row: pages,
      owner: { email: users.email, plan: users.plan, planExpiresAt: users.planExpiresAt },
      paymentStatus: paymentAccounts.status,
    })
    .from(pages)
    .innerJoin(users, eq(users.id, pages.ownerId))
    .leftJoin(paymentAccounts, eq(paymentAccounts.userId, pages.ownerId))
    .where(condition)
    .orderBy(pages.createdAt, pages.id);

  return found.map(({ row, owner, paymentStatus }) => ({
    id: row.id,
    ownerId: row.ownerId,
    ownerEmail: owner.email,
    title: row.title,
    slug: row.slug,
    url: `${context.settings.PUBLIC_URL}/${row.slug}`,
    status: row.status,
    bio: row.bio,
    avatarUrl: row.avatarUrl,
    timeZone: row.timeZone,
    theme: row.theme,
    font: row.font,
    layout: row.layout,
    background: row.background,
    checklist: checklistOf(row),
    plan: planAt(owner, context.now()),
    planExpiresAt: owner.planExpiresAt?.toISOString() ?? null,
    paymentsActive: paymentStatus === "active",
    version: row.version,
    stamps: row.stamps,
    publishedAt: row.publishedAt?.toISOString() ?? null,
    updatedAt: row.updatedAt.toISOString(),
  }));
}

/** The page is read first, so its blocks are never older than its version. */
export async function loadPage(
  context: Context,
  pageId: string,
  db: Queries = context.db,
): Promise<StoredPage | null> {
  const [page] = await findPages(context, eq(pages.id, pageId), db);
  if (!page) return null;
  const rows = await db.select().from(blocks).where(onPage(pageId));
  return { ...page, blocks: rows.sort(byPlace).map(blockFromRow) };
}

export async function pageFor(
  context: Context,
  member: Pick<Member, "pageId" | "role">,
  db?: Queries,
): Promise<Page> {
  const page = await loadPage(context, member.pageId, db);
  if (!page) throw notFound("Page");
  return { ...page, role: member.role };
}
