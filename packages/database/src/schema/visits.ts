import {
  bigint,
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { bytewiseText, instant } from "../columns";
import { pages } from "./pages";

const pageId = () =>
  uuid()
    .notNull()
    .references(() => pages.id, { onDelete: "cascade" });

/** One visible order of a page. */
export const arrangements = pgTable(
  "arrangements",
  { id: text().primaryKey(), pageId: pageId(), blockIds: uuid().array().notNull() },
  (table) => [index().on(table.pageId)],
);

/** A visitor's latest counted view, kept only as long as the 30-minute rule needs it. */
export const visitors = pgTable("visitors", {
  /** A keyed hash of page, address, user agent and language. */
  key: uuid().primaryKey(),
  /** Null for someone who has tapped with no counted view. */
  viewedAt: instant(),
  day: date().notNull(),
  arrangement: text().notNull(),
  lastMove: text().notNull(),
  source: text().notNull(),
  depth: integer().notNull(),
  tapped: uuid().array().notNull(),
  // What the latest event changed, since an upsert can return only new values.
  formerDepth: integer().notNull().default(0),
  wasFirstTap: boolean().notNull().default(false),
});

/** Every counted view and tap. It names no visitor. */
export const events = pgTable(
  "events",
  {
    pageId: pageId(),
    blockId: uuid(),
    kind: text({ enum: ["view", "tap"] }).notNull(),
    at: instant().notNull(),
    source: text().notNull(),
    country: text(),
  },
  (table) => [index().on(table.pageId)],
);

/**
 * The counters that stats read, by the page's local day. An unused key is "".
 *
 * | metric        | subject     | detail               | counts                            |
 * | views         | arrangement | the page's last move | counted views                     |
 * | depth         | arrangement | number of blocks     | views that got that far, no more  |
 * | taps          | block       | network              | taps                              |
 * | tappers       | block       | the page's last move | views that tapped at least once   |
 * | source        | block or "" | its name             | a block's taps, or views          |
 * | country       | block or "" | its code             | a block's taps, or views          |
 * | bots, repeats |             |                      | views left out                    |
 */
export const totals = pgTable(
  "totals",
  {
    pageId: pageId(),
    metric: bytewiseText()
      .$type<"views" | "depth" | "taps" | "tappers" | "source" | "country" | "bots" | "repeats">()
      .notNull(),
    subject: bytewiseText().notNull(),
    day: date().notNull(),
    detail: bytewiseText().notNull(),
    count: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.pageId, table.metric, table.subject, table.day, table.detail] }),
  ],
);

/** A block that someone moved. Ids rise, so a view's last move tells which side of one it is on. */
export const moves = pgTable(
  "moves",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    pageId: pageId(),
    blockId: uuid().notNull(),
    at: instant().notNull(),
    day: date().notNull(),
    from: integer().notNull(),
    to: integer().notNull(),
  },
  (table) => [index().on(table.pageId, table.id), index().on(table.blockId)],
);
