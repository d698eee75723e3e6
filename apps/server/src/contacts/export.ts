import { Readable } from "node:stream";

import type { Queries } from "@fingerpost/database/connection";
import { formVersions, submissions } from "@fingerpost/database/schema/contacts";
import { blocks } from "@fingerpost/database/schema/pages";
import type { BlockConfig } from "@fingerpost/rules/block-types";
import { exportHeader, exportKeys, exportRow } from "@fingerpost/rules/contacts";
import { BYTE_ORDER_MARK, csvLines } from "@fingerpost/rules/csv";
import { and, eq, sql } from "drizzle-orm";

import { type ContactFilter, following, hasContacts, IN_PAGE_ORDER, NEWEST_FIRST } from "./list";

const BATCH_ROWS = 1000;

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

/** A query for each batch, so that a slow download holds no connection. */
async function* lines(db: Queries, filter: ContactFilter, layout: Layout): AsyncGenerator<string> {
  const { id, blockId, values } = submissions;
  // Three times as fast as making a Date of each row.
  const createdAt = sql<string>`
    to_char(${submissions.createdAt} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

  yield BYTE_ORDER_MARK + csvLines([exportHeader(layout.keys)]);
  for (let rest = following(filter); rest;) {
    const rows = await db
      .select({ id, blockId, values, createdAt })
      .from(submissions)
      .where(rest)
      .orderBy(...NEWEST_FIRST)
      .limit(BATCH_ROWS);
    rest = rows.length === BATCH_ROWS ? following(filter, rows.at(-1)) : undefined;
    yield csvLines(
      rows.map((row) =>
        exportRow({ ...row, blockTitle: layout.titles.get(row.blockId) ?? "" }, layout.keys),
      ),
    );
  }
}

export async function exportContacts(db: Queries, filter: ContactFilter): Promise<Readable> {
  return Readable.from(lines(db, filter, await layoutOf(db, filter)), { objectMode: false });
}
