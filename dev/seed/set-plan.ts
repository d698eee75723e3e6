import { users } from "@fingerpost/database/schema/accounts";
import type { PlanId } from "@fingerpost/rules/plans";
import { raiseVersion } from "@fingerpost/server/pages/versions";
import { eq } from "drizzle-orm";

import type { DevServer } from "../server/start";

/** Gives an account a plan with no store behind it, so no renewal or refund changes it. */
export async function setPlan(
  { context: { db } }: DevServer,
  userId: string,
  plan: PlanId,
  planExpiresAt: Date | null = null,
): Promise<void> {
  await db.update(users).set({ plan, planExpiresAt }).where(eq(users.id, userId));
  await raiseVersion(db, { ownerId: userId });
}
