import { pgTable, text, uuid } from "drizzle-orm/pg-core";

import { users } from "./accounts";

export const paymentAccounts = pgTable("payment_accounts", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: "cascade" }),
  status: text({ enum: ["unverified", "active", "failed"] }).notNull(),
});
