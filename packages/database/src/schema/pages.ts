import type { BlockContent, BlockType } from "@fingerpost/rules/block-types";
import type { Design } from "@fingerpost/rules/design/choices";
import { PAGE_STATUSES } from "@fingerpost/rules/page";
import type { Stamps } from "@fingerpost/rules/stamps";
import { boolean, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { bytewiseText, instant } from "../columns";
import { users } from "./accounts";

export const pages = pgTable(
  "pages",
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    title: text().notNull(),
    slug: text().notNull().unique(),
    status: text({ enum: PAGE_STATUSES }).notNull().default("draft"),
    bio: text().notNull().default(""),
    avatarUrl: text(),
    timeZone: text().notNull(),
    theme: text().$type<Design["theme"]>().notNull(),
    font: text().$type<Design["font"]>().notNull(),
    layout: text().$type<Design["layout"]>().notNull(),
    background: jsonb().$type<Design["background"]>().notNull(),
    hadPhoto: boolean().notNull().default(false),
    hadBlock: boolean().notNull().default(false),
    wasShared: boolean().notNull().default(false),
    wasVisited: boolean().notNull().default(false),
    version: integer().notNull().default(1),
    stamps: jsonb().$type<Stamps>().notNull(),
    publishedAt: instant(),
    takenDownAt: instant(),
    createdAt: instant().notNull().defaultNow(),
    updatedAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);

export const blocks = pgTable(
  "blocks",
  {
    id: uuid().primaryKey(),
    pageId: uuid()
      .notNull()
      .references(() => pages.id, { onDelete: "cascade" }),
    type: text().$type<BlockType>().notNull(),
    config: jsonb().$type<BlockContent["config"]>().notNull(),
    /** A fractional key. */
    place: bytewiseText().notNull(),
    hidden: boolean().notNull(),
    deleted: boolean().notNull(),
    showFrom: instant(),
    showUntil: instant(),
    stamps: jsonb().$type<Stamps>().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [index().on(table.pageId)],
);

/** A slug given up lately. Only `ownerId` may take it, and it redirects while `pageId` exists. */
export const slugHolds = pgTable(
  "slug_holds",
  {
    slug: text().primaryKey(),
    ownerId: uuid().references(() => users.id, { onDelete: "set null" }),
    pageId: uuid().references(() => pages.id, { onDelete: "set null" }),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId), index().on(table.pageId)],
);
