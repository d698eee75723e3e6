import type { Queries } from "@fingerpost/database/connection";
import { users } from "@fingerpost/database/schema/accounts";
import { pages } from "@fingerpost/database/schema/pages";
import { eq, sql } from "drizzle-orm";

import type { UserRow } from "../accounts/users";
import { notFound } from "../http/refusals";
import type { PageRow } from "./rows";

/** Makes changes to an account's plan and its number of pages take turns. Take it before a page's. */
export async function lockAccount(transaction: Queries, userId: string): Promise<UserRow> {
  const [row] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for("no key update");
  if (!row) throw notFound("Account");
  return row;
}

/** Makes writers to one page take turns until the transaction ends. Visits don't wait for it. */
export async function lockPage(transaction: Queries, pageId: string): Promise<PageRow> {
  const [row] = await transaction
    .select()
    .from(pages)
    .where(eq(pages.id, pageId))
    .for("no key update");
  if (!row) throw notFound("Page");
  return row;
}

/** Ends every cached copy of one page, or of all an account's pages, and sets `values` with that. */
export async function raiseVersion(
  db: Queries,
  target: { pageId: string } | { ownerId: string },
  values: Partial<PageRow> = {},
): Promise<void> {
  await db
    .update(pages)
    .set({ ...values, version: sql`${pages.version} + 1` })
    .where("pageId" in target ? eq(pages.id, target.pageId) : eq(pages.ownerId, target.ownerId));
}
