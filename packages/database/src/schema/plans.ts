import { type PaidPlanId, STORE_IDS } from "@fingerpost/rules/plans";
import { index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "../columns";
import { users } from "./accounts";

/** A store's subscription, which belongs to one account. */
export const subscriptions = pgTable(
  "subscriptions",
  {
    store: text({ enum: STORE_IDS }).notNull(),
    id: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    plan: text().$type<PaidPlanId>().notNull(),
    endsAt: instant().notNull(),
    /** When to ask the store again. Null once there is no point. */
    checkAt: instant(),
    /** A replaced one stays ended, though its store may still call it active. */
    status: text({ enum: ["running", "ended", "replaced"] })
      .notNull()
      .default("ended"),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.id] }),
    index().on(table.userId),
    index().on(table.checkAt),
  ],
);

export const planNotices = pgTable("plan_notices", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: "cascade" }),
  title: text().notNull(),
  text: text().notNull(),
});
