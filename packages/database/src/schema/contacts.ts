import type { Question } from "@fingerpost/rules/blocks/form";
import { type Contact, WEBHOOK_STATUSES } from "@fingerpost/rules/contacts";
import { isNotNull } from "drizzle-orm";
import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { instant } from "../columns";
import { blocks, pages } from "./pages";

/** A form's fields as someone answered them. `id` is a hash of the other two columns. */
export const formVersions = pgTable(
  "form_versions",
  {
    id: uuid().primaryKey(),
    blockId: uuid()
      .notNull()
      .references(() => blocks.id, { onDelete: "cascade" }),
    questions: jsonb().$type<Question[]>().notNull(),
  },
  (table) => [index().on(table.blockId)],
);

export const submissions = pgTable(
  "submissions",
  {
    id: uuid().primaryKey(),
    pageId: uuid()
      .notNull()
      .references(() => pages.id, { onDelete: "cascade" }),
    blockId: uuid()
      .notNull()
      .references(() => blocks.id, { onDelete: "cascade" }),
    formVersionId: uuid()
      .notNull()
      .references(() => formVersions.id, { onDelete: "cascade" }),
    values: jsonb().$type<Contact["values"]>().notNull(),
    email: text(),
    createdAt: instant().notNull(),
    webhookStatus: text({ enum: WEBHOOK_STATUSES }).notNull().default("none"),
    webhookPending: boolean().notNull().default(false),
    /** Set while a post that has no id may still be resent. */
    resendKey: text(),
  },
  (table) => [
    index().on(table.pageId, table.createdAt, table.id),
    index().on(table.blockId, table.createdAt, table.id),
    index().on(table.formVersionId),
    uniqueIndex().on(table.resendKey).where(isNotNull(table.resendKey)),
  ],
);

export const webhooks = pgTable("webhooks", {
  pageId: uuid()
    .primaryKey()
    .references(() => pages.id, { onDelete: "cascade" }),
  url: text().notNull(),
  sealedSecret: text().notNull(),
  active: boolean().notNull(),
});
