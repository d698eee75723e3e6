import { ApiError } from "@fingerpost/contract/errors";
import { type OrderRow, orders, type PaymentAccountRow } from "@fingerpost/database/schema/selling";
import type { PaymentError } from "@fingerpost/providers/payments/provider";
import { and, eq, or } from "drizzle-orm";
import fastq from "fastq";

import type { Context } from "../context";
import { providerFailure } from "./accounts";
import { CALLS_AT_ONCE, settleOrder } from "./settle";

const UNREACHABLE =
  "A payment is still open, and Razorpay can't be reached. Try again in a moment.";

const isOpen = eq(orders.status, "created");
const awaitsRefund = and(eq(orders.status, "paid"), orders.refundDue);

/**
 * Settles or cancels every open order before its page or its keys go. Before keys go, it also sends
 * the refunds that are due. Keys that no longer work can close nothing, so they hold nothing up.
 */
export async function closeOpenOrders(
  context: Context,
  whose: { sellerId: string } | { pageId: string },
  formerAccount?: PaymentAccountRow,
): Promise<void> {
  const open = await context.db
    .select()
    .from(orders)
    .where(
      "pageId" in whose
        ? and(eq(orders.pageId, whose.pageId), isOpen)
        : and(eq(orders.sellerId, whose.sellerId), or(isOpen, awaitsRefund)),
    );

  const failures = new Set<PaymentError["kind"]>();
  const calls = fastq.promise(async (order: OrderRow) => {
    if (failures.has("badKeys") || failures.has("unreachable")) return;
    await settleOrder(context, order, { cancel: true, formerAccount }).catch((error: unknown) =>
      failures.add(providerFailure(error).kind),
    );
  }, CALLS_AT_ONCE);
  await Promise.all(open.map((order) => calls.push(order)));
  if (failures.has("unreachable")) throw new ApiError(503, "provider_away", UNREACHABLE);
}
