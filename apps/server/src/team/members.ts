import { ApiError } from "@fingerpost/contract/errors";
import type { Membership, Team } from "@fingerpost/contract/routes/team";
import { memberships } from "@fingerpost/database/schema/team";
import { and, eq, ne, type SQL } from "drizzle-orm";

import type { Context } from "../context";
import type { Member } from "../http/guard";
import { notFound } from "../http/refusals";
import { raiseVersion } from "../pages/versions";

export function onTeam(pageId: string, memberId?: string): SQL | undefined {
  return and(
    eq(memberships.pageId, pageId),
    ne(memberships.status, "revoked"),
    memberId ? eq(memberships.id, memberId) : undefined,
  );
}

export async function loadTeam({ db }: Context, { pageId, ownerEmail }: Member): Promise<Team> {
  const members = await db
    .select()
    .from(memberships)
    .where(onTeam(pageId))
    .orderBy(memberships.inviteEmail);
  return { ownerEmail, members };
}

export function changeMembership(
  { db }: Context,
  { pageId }: Member,
  memberId: string,
  change: Pick<Membership, "role"> | { status: "revoked" },
): Promise<Membership> {
  return db.transaction(async (transaction) => {
    // The member's app watches the version, and so learns of its new role.
    await raiseVersion(transaction, { pageId });
    const [changed] = await transaction
      .update(memberships)
      .set(change)
      .where(onTeam(pageId, memberId))
      .returning();
    if (!changed) throw notFound("Member");
    return changed;
  });
}

export async function leavePage(
  { db }: Context,
  { pageId, userId, ownerId }: Member,
): Promise<void> {
  if (userId === ownerId) {
    throw new ApiError(409, "own_page", "This page is yours, so you can't leave it");
  }
  await db
    .update(memberships)
    .set({ status: "revoked" })
    .where(and(onTeam(pageId), eq(memberships.userId, userId)));
}
