import { ApiError } from "@fingerpost/contract/errors";
import type { Access } from "@fingerpost/contract/route";
import { users } from "@fingerpost/database/schema/accounts";
import { pages } from "@fingerpost/database/schema/pages";
import { memberships } from "@fingerpost/database/schema/team";
import { planAt, type PlanId } from "@fingerpost/rules/plans";
import { hasRight, type PageRight, type Role } from "@fingerpost/rules/rights";
import { MINUTE_MS } from "@fingerpost/rules/time";
import { and, eq, sql } from "drizzle-orm";
import type { FastifyRequest } from "fastify";

import { authenticate, type Caller } from "../accounts/authenticate";
import { type Context, perServer } from "../context";
import { notFound } from "./refusals";

const RECENT_SIGN_IN_MS = 10 * MINUTE_MS;

/** A caller's standing on one page. */
export interface Member {
  userId: string;
  pageId: string;
  role: Role;
  ownerId: string;
  ownerEmail: string;
  /** The plan in force for `ownerId`, which sets the page's limits. */
  plan: PlanId;
  timeZone: string;
  version: number;
}

export interface Admission {
  caller: Caller;
  member?: Member;
}

const standingQuery = perServer(({ db }) =>
  db
    .select({
      ownerId: pages.ownerId,
      timeZone: pages.timeZone,
      version: pages.version,
      ownerEmail: users.email,
      subscription: { plan: users.plan, planExpiresAt: users.planExpiresAt },
      role: memberships.role,
    })
    .from(pages)
    .innerJoin(users, eq(users.id, pages.ownerId))
    .leftJoin(
      memberships,
      and(
        eq(memberships.pageId, pages.id),
        eq(memberships.userId, sql.placeholder("userId")),
        eq(memberships.status, "active"),
      ),
    )
    .where(eq(pages.id, sql.placeholder("pageId")))
    .prepare("page_standing"),
);

export function requireRight(member: Member, right: PageRight): void {
  if (hasRight(member, member.userId, right)) return;
  const who = right === "own" ? member.ownerEmail : "an owner of this page";
  throw new ApiError(403, "forbidden", `Only ${who} can do that`);
}

/** A stranger learns nothing, not even that the page exists. */
export async function requireMember(
  context: Context,
  { userId }: Caller,
  pageId: string,
  right: PageRight,
): Promise<Member> {
  const [found] = await standingQuery(context).execute({ userId, pageId });
  const role = found?.ownerId === userId ? "owner" : found?.role;
  if (!found || !role) throw notFound("Page");
  const { subscription, ...page } = found;
  const member = { ...page, userId, pageId, role, plan: planAt(subscription, context.now()) };
  requireRight(member, right);
  return member;
}

/** The one guard: every route that is not public passes here. */
export async function admit(
  context: Context,
  request: FastifyRequest,
  access: Exclude<Access, "public">,
  pageId = "",
): Promise<Admission> {
  const caller = await authenticate(context, request);
  if (access === "account") return { caller };
  if (access !== "recentSignIn") {
    return { caller, member: await requireMember(context, caller, pageId, access) };
  }
  if (context.now().getTime() - caller.signedInAt.getTime() > RECENT_SIGN_IN_MS) {
    throw new ApiError(403, "sign_in_again", "Sign in again to do that");
  }
  return { caller };
}
