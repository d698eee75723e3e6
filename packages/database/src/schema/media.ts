import { index, integer, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";

import { bytes, instant } from "../columns";
import { users } from "./accounts";
import { pages } from "./pages";

export const pictures = pgTable(
  "pictures",
  {
    id: uuid().primaryKey(),
    /** Whose storage it counts toward. It outlives that account while someone's page uses it. */
    ownerId: uuid().references(() => users.id, { onDelete: "set null" }),
    /** The page that it was uploaded for, if the upload said. */
    pageId: uuid().references(() => pages.id, { onDelete: "set null" }),
    width: integer().notNull(),
    height: integer().notNull(),
    storedBytes: integer().notNull(),
    /** When it was last uploaded, or found in use. */
    wantedAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId), index().on(table.pageId)],
);

/** A picture as WebP, in each width that pages ask for and no wider than its own. */
export const pictureFiles = pgTable(
  "picture_files",
  {
    pictureId: uuid()
      .notNull()
      .references(() => pictures.id, { onDelete: "cascade" }),
    width: integer().notNull(),
    content: bytes().notNull(),
  },
  (table) => [primaryKey({ columns: [table.pictureId, table.width] })],
);
