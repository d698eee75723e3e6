import type { User } from "@fingerpost/contract/routes/accounts";
import type { Queries } from "@fingerpost/database/connection";
import { users } from "@fingerpost/database/schema/accounts";
import { planAt } from "@fingerpost/rules/plans";
import { eq } from "drizzle-orm";

import type { Context } from "../context";
import { notFound } from "../http/refusals";

export type UserRow = typeof users.$inferSelect;

export async function findUserByEmail(db: Queries, email: string): Promise<UserRow | undefined> {
  const [row] = await db.select().from(users).where(eq(users.email, email));
  return row;
}

export async function loadUserRow(db: Queries, userId: string): Promise<UserRow> {
  const [row] = await db.select().from(users).where(eq(users.id, userId));
  if (!row) throw notFound("Account");
  return row;
}

export function userFromRow(row: UserRow, now: Date): User {
  const plan = planAt(row, now);
  return {
    id: row.id,
    email: row.email,
    authProvider: row.authProvider,
    twoStepEnabled: row.twoStepEnabled,
    plan,
    planExpiresAt: plan === "free" ? null : (row.planExpiresAt?.toISOString() ?? null),
    createdAt: row.createdAt.toISOString(),
  };
}

export async function loadUser(context: Context, userId: string): Promise<User> {
  return userFromRow(await loadUserRow(context.db, userId), context.now());
}
