import type { ContactForm } from "@fingerpost/contract/routes/contacts";
import type { Queries } from "@fingerpost/database/connection";
import { formVersions, submissions } from "@fingerpost/database/schema/contacts";
import { blocks } from "@fingerpost/database/schema/pages";
import type { Contact } from "@fingerpost/rules/contacts";
import { and, eq, getTableColumns, not, or, type SQL, sql } from "drizzle-orm";

import { onePage, type Position, readCursor, ROWS_TO_READ } from "../http/cursor";

export interface ContactFilter {
  pageId: string;
  blockId?: string;
}

const blockTitle = sql<string>`${blocks.config} ->> 'title'`;

export const NEWEST_FIRST = sql`${submissions.createdAt} desc, ${submissions.id} desc`;
export const IN_PAGE_ORDER = [blocks.place, blocks.id];

/** The condition for a filter's contacts that come after `last` in the list. */
export function following({ pageId, blockId }: ContactFilter, last?: Position): SQL | undefined {
  return and(
    eq(submissions.pageId, pageId),
    blockId ? eq(submissions.blockId, blockId) : undefined,
    last && sql`(${submissions.createdAt}, ${submissions.id}) < ${last}`,
  );
}

/** With a limit, since PostgreSQL would answer a plain `exists` by reading every submission. */
export function hasContacts(db: Queries, condition: SQL): SQL {
  const first = db.select({ id: submissions.id }).from(submissions).where(condition).limit(1);
  return sql`${first} is not null`;
}

export async function findContacts(
  db: Queries,
  condition: SQL | undefined,
  limit: number,
): Promise<Contact[]> {
  const { formVersionId, resendKey: _resendKey, ...columns } = getTableColumns(submissions);
  const rows = await db
    .select({ ...columns, blockTitle, questions: formVersions.questions })
    .from(submissions)
    .innerJoin(blocks, eq(blocks.id, submissions.blockId))
    .innerJoin(formVersions, eq(formVersions.id, formVersionId))
    .where(condition)
    .orderBy(NEWEST_FIRST)
    .limit(limit);
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export async function listContacts(
  db: Queries,
  filter: ContactFilter,
  cursor?: string,
): Promise<{ contacts: Contact[]; nextCursor: string | null }> {
  const read = await findContacts(db, following(filter, readCursor(cursor)), ROWS_TO_READ);
  const [contacts, nextCursor] = onePage(read, ({ createdAt, id }) => [createdAt, id]);
  return { contacts, nextCursor };
}

export function listForms(db: Queries, pageId: string): Promise<ContactForm[]> {
  const isListed = or(not(blocks.deleted), hasContacts(db, eq(submissions.blockId, blocks.id)));
  return db
    .select({ id: blocks.id, title: blockTitle, deleted: blocks.deleted })
    .from(blocks)
    .where(and(eq(blocks.pageId, pageId), eq(blocks.type, "form"), isListed))
    .orderBy(blocks.deleted, ...IN_PAGE_ORDER);
}

export async function deleteContact(db: Queries, pageId: string, id: string): Promise<void> {
  await db.delete(submissions).where(and(eq(submissions.pageId, pageId), eq(submissions.id, id)));
}
