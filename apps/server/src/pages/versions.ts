import type { Queries } from "@fingerpost/database/connection";
import { users } from "@fingerpost/database/schema/accounts";
import { pages } from "@fingerpost/database/schema/pages";
import { eq, type SQL, sql } from "drizzle-orm";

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

/** One page, or all of an account's. */
export type PageChoice = { pageId: string } | { ownerId: string };

export function isChosen(choice: PageChoice): SQL {
  return "pageId" in choice ? eq(pages.id, choice.pageId) : eq(pages.ownerId, choice.ownerId);
}

/** Makes writers to these pages take turns until the transaction ends. Visits don't wait for it. */
export function lockPages(transaction: Queries, condition: SQL): Promise<PageRow[]> {
  return transaction.select().from(pages).where(condition).orderBy(pages.id).for("no key update");
}

export async function lockPage(transaction: Queries, pageId: string): Promise<PageRow> {
  const [row] = await lockPages(transaction, isChosen({ pageId }));
  if (!row) throw notFound("Page");
  return row;
}

/** Ends every cached copy of the pages, and sets `values` with that. */
export async function raiseVersion(
  db: Queries,
  choice: PageChoice,
  values: Partial<PageRow> = {},
): Promise<void> {
  await db
    .update(pages)
    .set({ ...values, version: sql`${pages.version} + 1` })
    .where(isChosen(choice));
}
