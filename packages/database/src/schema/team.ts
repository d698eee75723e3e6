import { ROLES } from "@fingerpost/rules/rights";
import { index, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";

import { users } from "./accounts";
import { pages } from "./pages";

/** A page's `ownerId` has no row here: nothing can remove that account from its page. */
export const memberships = pgTable(
  "memberships",
  {
    id: uuid().primaryKey().defaultRandom(),
    pageId: uuid()
      .notNull()
      .references(() => pages.id, { onDelete: "cascade" }),
    userId: uuid().references(() => users.id, { onDelete: "cascade" }),
    inviteEmail: text().notNull(),
    role: text({ enum: ROLES }).notNull(),
    status: text({ enum: ["invited", "active", "revoked"] }).notNull(),
  },
  (table) => [unique().on(table.pageId, table.inviteEmail), index().on(table.userId)],
);
