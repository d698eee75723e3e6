import type { Queries } from "@fingerpost/database/connection";
import { subscriptions } from "@fingerpost/database/schema/plans";
import type { StoreSubscription } from "@fingerpost/providers/stores/store";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@fingerpost/rules/time";
import { and, eq, type SQL } from "drizzle-orm";

export type SubscriptionRow = typeof subscriptions.$inferSelect;
type Term = Pick<SubscriptionRow, "status" | "endsAt" | "checkAt">;

const RENEWAL_WINDOW_MS = HOUR_MS;
export const CLOSE_CHECK_MS = 10 * MINUTE_MS;
/** Stores go on retrying a failed payment for this long. */
const RECOVERY_MS = 60 * DAY_MS;

export function isSubscription({
  store,
  id,
}: Pick<SubscriptionRow, "store" | "id">): SQL | undefined {
  return and(eq(subscriptions.store, store), eq(subscriptions.id, id));
}

/**
 * A running subscription is checked daily, for refunds, and closely around its renewal. There its
 * end is kept ahead of the clock, so that only the store's word can end it.
 */
export function runningTerm(activeUntil: Date, now: Date): Term {
  const leftMs = Math.max(activeUntil.getTime() - now.getTime(), RENEWAL_WINDOW_MS);
  const waitMs = Math.min(Math.max(leftMs - RENEWAL_WINDOW_MS, CLOSE_CHECK_MS), DAY_MS);
  return {
    status: "running",
    endsAt: new Date(now.getTime() + leftMs),
    checkAt: new Date(now.getTime() + waitMs),
  };
}

function endedTerm(formerEnd: Date, now: Date): Term {
  const endsAt = formerEnd < now ? formerEnd : now;
  const mayRecover = now.getTime() - endsAt.getTime() < RECOVERY_MS;
  return { status: "ended", endsAt, checkAt: mayRecover ? new Date(now.getTime() + DAY_MS) : null };
}

/** Stores what a store said of a subscription. Null means that it no longer knows it. */
export async function recordAnswer(
  db: Queries,
  row: SubscriptionRow,
  answer: StoreSubscription | null,
  now: Date,
): Promise<void> {
  const term = answer?.activeUntil
    ? runningTerm(answer.activeUntil, now)
    : endedTerm(row.endsAt, now);
  await db
    .update(subscriptions)
    .set({ ...term, plan: answer?.plan })
    .where(isSubscription(row));
  if (!answer?.replaces) return;
  // The row stays, so that the replaced receipt can't be taken to another account.
  const retired: Term = { status: "replaced", endsAt: now, checkAt: null };
  await db
    .insert(subscriptions)
    .values({ ...row, ...retired, id: answer.replaces })
    .onConflictDoUpdate({
      target: [subscriptions.store, subscriptions.id],
      set: retired,
      setWhere: eq(subscriptions.userId, row.userId),
    });
}
