import { ApiError } from "@fingerpost/contract/errors";
import { askOwner, type Feature, featureRefusal } from "@fingerpost/rules/plans";

import type { Member } from "./guard";

/**
 * Throws a refusal from the table of plans as a 402, if there is one. The code `plan_limit` opens
 * Plan in the app, so a member whose own plan is not the one in question is told whom to ask.
 */
export function enforcePlan(refusal: string | null, member?: Member): void {
  if (refusal === null) return;
  if (!member || member.userId === member.ownerId) throw new ApiError(402, "plan_limit", refusal);
  throw new ApiError(402, "owner_plan_limit", askOwner(refusal, member.ownerEmail));
}

export function requireFeature(member: Member, feature: Feature): void {
  enforcePlan(featureRefusal(member.plan, feature), member);
}
