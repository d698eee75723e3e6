import { MAX_BLOCKS_PER_PAGE } from "./limits";
import { countOf } from "./text";

export const PLAN_IDS = ["free", "starter", "pro", "premium"] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export type Allowance = "pages" | "blocks" | "itemsForSale";

export const PLANS: Record<PlanId, { name: string } & Record<Allowance, number>> = {
  free: { name: "Free", pages: 1, blocks: 20, itemsForSale: 1 },
  starter: { name: "Starter", pages: 3, blocks: Infinity, itemsForSale: 10 },
  pro: { name: "Pro", pages: 10, blocks: Infinity, itemsForSale: Infinity },
  premium: { name: "Premium", pages: 25, blocks: Infinity, itemsForSale: Infinity },
};

export const FEATURES = {
  webhooks: { name: "Form webhooks", from: "pro" },
  allFonts: { name: "All fonts", from: "pro" },
  movingBackgrounds: { name: "Moving backgrounds", from: "premium" },
  advancedInsights: { name: "Sources and countries", from: "premium" },
  assist: { name: "AI Assist", from: "premium" },
} as const satisfies Record<string, { name: string; from: PlanId }>;
export type Feature = keyof typeof FEATURES;

export interface Subscription {
  plan: PlanId;
  planExpiresAt: string | Date | null;
}

/** The plan in force: a paid one lapses to Free the moment it ends. */
export function planAt({ plan, planExpiresAt }: Subscription, now: Date): PlanId {
  return planExpiresAt !== null && new Date(planExpiresAt) <= now ? "free" : plan;
}

export function planRank(plan: PlanId): number {
  return PLAN_IDS.indexOf(plan);
}

export function hasFeature(plan: PlanId, feature: Feature): boolean {
  return planRank(plan) >= planRank(FEATURES[feature].from);
}

/** Why a plan can't use a feature, or null when it can. */
export function featureRefusal(plan: PlanId, feature: Feature): string | null {
  const { name, from } = FEATURES[feature];
  return hasFeature(plan, feature) ? null : `${name}: this needs the ${PLANS[from].name} plan.`;
}

const ALLOWANCE_WORDS: Record<Allowance, [one: string, many: string]> = {
  pages: ["page", "pages"],
  blocks: ["block on a page", "blocks on a page"],
  itemsForSale: ["product or paid link", "products or paid links"],
};

/** Why a plan with `used` of something has no room for one more, or null when it has. */
export function allowanceRefusal(plan: PlanId, allowance: Allowance, used: number): string | null {
  const { name, [allowance]: allowed } = PLANS[plan];
  if (used < allowed) return null;
  return `The ${name} plan allows ${countOf(allowed, ...ALLOWANCE_WORDS[allowance])}.`;
}

function allBenefits(plan: PlanId): string[] {
  const allowances = Object.entries(ALLOWANCE_WORDS).map(([allowance, [one, many]]) => {
    const allowed = PLANS[plan][allowance as Allowance];
    return allowed === Infinity ? `Unlimited ${many}` : countOf(allowed, one, many);
  });
  const features = Object.values(FEATURES).filter(({ from }) => planRank(plan) >= planRank(from));
  return [...allowances, ...features.map(({ name }) => name)];
}

/** What a plan allows, in words, building on the plan below it. */
export function planBenefits(plan: PlanId): string[] {
  const below = PLAN_IDS[planRank(plan) - 1];
  if (!below) return allBenefits(plan);
  const added = allBenefits(plan).filter((benefit) => !allBenefits(below).includes(benefit));
  return [`Everything in ${PLANS[below].name}`, ...added];
}

/** A refusal as told to a member whose own plan is not the one in question. */
export function askOwner(refusal: string, ownerEmail: string): string {
  return `${refusal} Ask ${ownerEmail} to upgrade.`;
}

export const PAGE_FULL = `A page holds up to ${countOf(MAX_BLOCKS_PER_PAGE, "block")}.`;

export type PaidPlanId = Exclude<PlanId, "free">;
export const PAID_PLAN_IDS = PLAN_IDS.filter((plan) => plan !== "free");

export const STORE_IDS = ["apple", "google"] as const;
export type StoreId = (typeof STORE_IDS)[number];
export const STORE_NAMES: Record<StoreId, string> = {
  apple: "the App Store",
  google: "Google Play",
};

/** In both stores a product's id is `fingerpost.<plan>`, alone or with more after a dot. */
export function planOfProduct(productId: string): PaidPlanId | undefined {
  return PAID_PLAN_IDS.find((plan) => `${productId}.`.startsWith(`fingerpost.${plan}.`));
}
