import { planRefusal } from "@fingerpost/contract/plan-refusals";
import { type Feature, featureRefusal } from "@fingerpost/rules/plans";

import type { Member } from "./guard";

/** Throws a reason from the table of plans as a 402, if there is one. */
export function enforcePlan(reason: string | null, member?: Member): void {
  if (reason !== null) throw planRefusal(reason, member);
}

export function requireFeature(member: Member, feature: Feature): void {
  enforcePlan(featureRefusal(member.plan, feature), member);
}
