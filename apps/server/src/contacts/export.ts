import { Readable } from "node:stream";

import type { Queries } from "@fingerpost/database/connection";
import { formVersions, submissions } from "@fingerpost/database/schema/contacts";
import { blocks } from "@fingerpost/database/schema/pages";
import type { BlockConfig } from "@fingerpost/rules/block-types";
import { type Contact, exportHeader, exportKeys, exportRow } from "@fingerpost/rules/contacts";
import { BYTE_ORDER_MARK, csvLines } from "@fingerpost/rules/csv";
import { and, eq, sql } from "drizzle-orm";

import { type ContactFilter, following, hasContacts, IN_PAGE_ORDER, NEWEST_FIRST } from "./list";

const BATCH_ROWS = 1000;

type Row = Pick<Contact, "id" | "blockId" | "values" | "createdAt">;

interface Layout {
  keys: string[];
  titles: Map<string, string>;
}

/** Today's fields come first, then removed ones that somebody was asked. */
async function layoutOf(db: Queries, { pageId, blockId }: ContactFilter): Promise<Layout> {
  const isChosen = and(
    eq(blocks.pageId, pageId),
    eq(blocks.type, "form"),
    blockId ? eq(blocks.id, blockId) : undefined,
  );
  const config = sql<BlockConfig<"form">>`${blocks.config}`;
  const forms = await db
    .select({ id: blocks.id, deleted: blocks.deleted, config })
    .from(blocks)
    .where(isChosen)
    .orderBy(...IN_PAGE_ORDER);
  const asked = await db
    .select({ questions: formVersions.questions })
    .from(formVersions)
    .innerJoin(blocks, eq(blocks.id, formVersions.blockId))
    .where(and(isChosen, hasContacts(db, eq(submissions.formVersionId, formVersions.id))))
    .orderBy(...IN_PAGE_ORDER, formVersions.id);

  return {
    keys: exportKeys([
      ...forms.filter((form) => !form.deleted).map((form) => form.config.fields),
      ...asked.map((version) => version.questions),
    ]),
    titles: new Map(forms.map((form) => [form.id, form.config.title])),
  };
}

/** In plain SQL, since Drizzle's mapping of rows and dates would take longer than writing them. */
async function readBatch(db: Queries, filter: ContactFilter, last?: Row): Promise<Row[]> {
  const { rows } = await db.execute<Row>(sql`
    select id, block_id as "blockId", "values",
      to_char(created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "createdAt"
    from ${submissions}
    where ${following(filter, last && [last.createdAt, last.id])}
    order by ${NEWEST_FIRST}
    limit ${BATCH_ROWS}`);
  return rows;
}

/** A query for each batch, so that a slow download holds no connection. */
async function* lines(db: Queries, filter: ContactFilter, layout: Layout): AsyncGenerator<string> {
  const { keys, titles } = layout;
  yield BYTE_ORDER_MARK + csvLines([exportHeader(keys)]);
  let rows: Row[] = [];
  do {
    rows = await readBatch(db, filter, rows.at(-1));
    yield csvLines(rows.map((row) => exportRow(row, titles.get(row.blockId) ?? "", keys)));
  } while (rows.length === BATCH_ROWS);
}

export async function exportContacts(db: Queries, filter: ContactFilter): Promise<Readable> {
  return Readable.from(lines(db, filter, await layoutOf(db, filter)), { objectMode: false });
}
