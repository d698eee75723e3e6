import {
  bookings,
  type OrderRow,
  orders,
  paymentAccounts,
} from "@fingerpost/database/schema/selling";
import { DAY_MS, SECOND_MS } from "@fingerpost/rules/time";
import { and, eq, inArray, isNull, lte } from "drizzle-orm";
import fastq from "fastq";

import type { Context } from "../context";
import type { Job } from "../jobs/job";
import { checkAccount, providerFailure } from "./accounts";
import { isHeldAt } from "./availability";
import { LINK_LIFE_MS } from "./orders";
import { CALLS_AT_ONCE, settleOrder } from "./settle";

const ORDERS_PER_SWEEP = 500;
const UNPAID_WATCH_MS = 7 * DAY_MS;
const PAID_WATCH_MS = 30 * DAY_MS;

/** Every sweep while the link may be open, then less and less often, down to once a day. */
function nextCheck({ status, refundDue, createdAt }: OrderRow, now: Date): Date | null {
  const ageMs = now.getTime() - createdAt.getTime();
  const isWatched =
    status === "paid" ? refundDue || ageMs < PAID_WATCH_MS : ageMs < UNPAID_WATCH_MS;
  if (status === "refunded" || !isWatched) return null;
  const isOpen = status === "created" && ageMs < 2 * LINK_LIFE_MS;
  const waitMs = isOpen ? SECOND_MS : Math.min(Math.max(ageMs / 4, LINK_LIFE_MS), DAY_MS);
  return new Date(now.getTime() + waitMs);
}

async function checkOrder(context: Context, order: OrderRow, isHeld: boolean): Promise<void> {
  const nextCheckAt = nextCheck(order, context.now());
  const cancel = order.blockType === "booking" && !isHeld;
  try {
    await settleOrder(context, order, { cancel }).catch(providerFailure);
  } finally {
    // A refund that fell due meanwhile has set its own time.
    const isAsRead = and(eq(orders.id, order.id), eq(orders.refundDue, order.refundDue));
    await context.db.update(orders).set({ nextCheckAt }).where(isAsRead);
  }
}

/** Does whatever a lost webhook, a closed tab or an outage left undone. */
export const sweepOrders: Job = {
  name: "sweep-orders",
  maxAttempts: 1,
  schedule: "* * * * *",
  async run(context) {
    const { db } = context;
    const unverified = await db
      .select()
      .from(paymentAccounts)
      .where(eq(paymentAccounts.status, "unverified"));
    const due = await db
      .select({ order: orders, holdId: bookings.id })
      .from(orders)
      .leftJoin(bookings, and(eq(bookings.id, orders.bookingId), isHeldAt(context.now())))
      .where(lte(orders.nextCheckAt, context.now()))
      .orderBy(orders.nextCheckAt)
      .limit(ORDERS_PER_SWEEP);

    const calls = fastq.promise((call: () => Promise<unknown>) => call(), CALLS_AT_ONCE);
    await Promise.all([
      ...unverified.map((account) => calls.push(() => checkAccount(context, account))),
      ...due.map(({ order, holdId }) =>
        calls.push(() => checkOrder(context, order, holdId !== null)),
      ),
    ]);

    // A deleted page's unpaid orders stay only as long as a late payment could still come.
    const isUnpaid = inArray(orders.status, ["created", "failed"]);
    await db.delete(orders).where(and(isNull(orders.pageId), isNull(orders.nextCheckAt), isUnpaid));
  },
};
