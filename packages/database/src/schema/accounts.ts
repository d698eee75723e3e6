import { PLAN_IDS } from "@fingerpost/rules/plans";
import { pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "../columns";

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  plan: text({ enum: PLAN_IDS }).notNull().default("free"),
  planExpiresAt: instant(),
  createdAt: instant().notNull().defaultNow(),
});
