import { ApiError } from "@fingerpost/contract/errors";
import type { Membership } from "@fingerpost/contract/routes/team";
import { users } from "@fingerpost/database/schema/accounts";
import { pages } from "@fingerpost/database/schema/pages";
import { memberships } from "@fingerpost/database/schema/team";
import type { Mail } from "@fingerpost/providers/mail/mailer";
import type { Invitation } from "@fingerpost/rules/accounts";
import { DAY_MS, HOUR_MS } from "@fingerpost/rules/time";
import { and, eq } from "drizzle-orm";

import type { Caller } from "../accounts/authenticate";
import { defineLimit } from "../http/account-limits";
import type { Context } from "../context";
import type { Member } from "../http/guard";
import { invalid, notFound } from "../http/refusals";
import { queueMail } from "../mail/queue";
import { lockPage } from "../pages/versions";
import { onTeam } from "./members";

const MAX_MEMBERS_PER_PAGE = 50;

const sentByAccount = defineLimit("invitations", 100, DAY_MS);
const sentToAddress = defineLimit("invitations to this address", 5, HOUR_MS);

interface Sender {
  caller: Caller;
  member: Member;
}

async function countInvitation(context: Context, member: Member, email: string): Promise<void> {
  await sentToAddress.spend(context, `${member.pageId} ${email}`);
  await sentByAccount.spend(context, member.userId);
}

function invitationMail(
  { settings }: Context,
  { email: from }: Caller,
  { title, invited }: { title: string; invited: Membership },
): Mail {
  return {
    to: invited.inviteEmail,
    replyTo: from,
    subject: `${from} invited you to a page on Fingerpost`,
    text: [
      `${from} invited you to work on the page "${title}" as an ${invited.role}.`,
      `To join, sign in or create an account with this e-mail address:\n${settings.PUBLIC_URL}/app/pages/${invited.pageId}`,
      "If you don't know the sender, ignore this message.",
    ].join("\n\n"),
  };
}

function alreadyOnTeam(): ApiError {
  const message = "This address is already on the team";
  return new ApiError(409, "already_member", message, { email: message });
}

export async function invite(
  context: Context,
  { caller, member }: Sender,
  { email, role }: Invitation,
): Promise<Membership> {
  const { pageId } = member;
  if (email === member.ownerEmail) throw alreadyOnTeam();
  await countInvitation(context, member, email);
  return context.db.transaction(async (transaction) => {
    await transaction.update(users).set({ mayBeInvited: true }).where(eq(users.email, email));
    const { title } = await lockPage(transaction, pageId);
    if ((await transaction.$count(memberships, onTeam(pageId))) >= MAX_MEMBERS_PER_PAGE) {
      throw invalid("email", `A page can have up to ${MAX_MEMBERS_PER_PAGE} members`);
    }
    const standing = { role, status: "invited", userId: null } as const;
    const [invited] = await transaction
      .insert(memberships)
      .values({ ...standing, pageId, inviteEmail: email })
      .onConflictDoUpdate({
        target: [memberships.pageId, memberships.inviteEmail],
        set: standing,
        setWhere: eq(memberships.status, "revoked"),
      })
      .returning();
    if (!invited) throw alreadyOnTeam();
    await queueMail(transaction, invitationMail(context, caller, { title, invited }));
    return invited;
  });
}

export async function resendInvitation(
  context: Context,
  { caller, member }: Sender,
  memberId: string,
): Promise<void> {
  const [found] = await context.db
    .select({ invited: memberships, title: pages.title })
    .from(memberships)
    .innerJoin(pages, eq(pages.id, memberships.pageId))
    .where(and(onTeam(member.pageId, memberId), eq(memberships.status, "invited")));
  if (!found) throw notFound("Invitation");
  await countInvitation(context, member, found.invited.inviteEmail);
  await queueMail(context.db, invitationMail(context, caller, found));
}
