import { users } from "@fingerpost/database/schema/accounts";
import { memberships } from "@fingerpost/database/schema/team";
import { and, eq } from "drizzle-orm";

import type { Context } from "../context";

/**
 * Runs on an account's first request after an invitation. Accepting any sooner would tell the
 * sender that the address has an account.
 */
export async function acceptInvitations(
  { db }: Context,
  { userId, email }: { userId: string; email: string },
): Promise<void> {
  await db.transaction(async (transaction) => {
    await transaction.update(users).set({ mayBeInvited: false }).where(eq(users.id, userId));
    await transaction
      .update(memberships)
      .set({ userId, status: "active" })
      .where(and(eq(memberships.inviteEmail, email), eq(memberships.status, "invited")));
  });
}
