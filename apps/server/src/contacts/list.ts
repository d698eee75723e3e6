import type { ContactForm } from "@fingerpost/contract/routes/contacts";
import type { Queries } from "@fingerpost/database/connection";
import { formVersions, submissions } from "@fingerpost/database/schema/contacts";
import { blocks } from "@fingerpost/database/schema/pages";
import type { Contact } from "@fingerpost/rules/contacts";
import { idSchema } from "@fingerpost/rules/ids";
import { instantSchema } from "@fingerpost/rules/time";
import { and, eq, getTableColumns, not, or, type SQL, sql } from "drizzle-orm";
import * as z from "zod";

import { invalid } from "../http/refusals";

const PAGE_SIZE = 50;

export interface ContactFilter {
  pageId: string;
  blockId?: string;
}

type Position = Pick<Contact, "createdAt" | "id">;

const blockTitle = sql<string>`${blocks.config} ->> 'title'`;
const positionSchema = z.object({ createdAt: instantSchema, id: idSchema });

export const NEWEST_FIRST = sql`${submissions.createdAt} desc, ${submissions.id} desc`;
export const IN_PAGE_ORDER = [sql`${blocks.place} collate "C"`, blocks.id];

/** The condition for a filter's contacts that come after `last` in the list. */
export function following({ pageId, blockId }: ContactFilter, last?: Position): SQL | undefined {
  return and(
    eq(submissions.pageId, pageId),
    blockId ? eq(submissions.blockId, blockId) : undefined,
    last && sql`(${submissions.createdAt}, ${submissions.id}) < (${last.createdAt}, ${last.id})`,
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
  const { formVersionId, ...columns } = getTableColumns(submissions);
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

function positionOf(cursor: string): Position {
  const [createdAt, id] = cursor.split("_");
  const { data } = positionSchema.safeParse({ createdAt, id });
  if (!data) throw invalid("cursor", "Use a cursor from an earlier answer");
  return data;
}

export async function listContacts(
  db: Queries,
  filter: ContactFilter,
  cursor?: string,
): Promise<{ contacts: Contact[]; nextCursor: string | null }> {
  const condition = following(filter, cursor ? positionOf(cursor) : undefined);
  const found = await findContacts(db, condition, PAGE_SIZE + 1);
  const contacts = found.slice(0, PAGE_SIZE);
  const last = found.length > PAGE_SIZE && contacts.at(-1);
  return { contacts, nextCursor: last ? `${last.createdAt}_${last.id}` : null };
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
