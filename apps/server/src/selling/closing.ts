import { ApiError } from "@fingerpost/contract/errors";
import { orders, type PaymentAccountRow } from "@fingerpost/database/schema/selling";
import { and, eq, or } from "drizzle-orm";

import type { Context } from "../context";
import { providerFailure } from "./accounts";
import { cancelUpcomingBookings } from "./bookings";
import { settleOrder } from "./settle";

const UNREACHABLE =
  "A payment is still open, and Razorpay can't be reached. Try again in a moment.";

/**
 * Settles or cancels every open order, and sends refunds that are due, before their keys or their
 * page go. A page's upcoming bookings are cancelled too. Keys that no longer work can close
 * nothing, so they hold nothing up.
 */
export async function closeOpenOrders(
  context: Context,
  whose: { sellerId: string } | { pageId: string },
  formerAccount?: PaymentAccountRow,
): Promise<void> {
  if ("pageId" in whose) await cancelUpcomingBookings(context, whose.pageId);
  const open = await context.db
    .select()
    .from(orders)
    .where(
      and(
        "pageId" in whose ? eq(orders.pageId, whose.pageId) : eq(orders.sellerId, whose.sellerId),
        or(eq(orders.status, "created"), and(eq(orders.status, "paid"), orders.refundDue)),
      ),
    );
  for (const order of open) {
    const failure = await settleOrder(context, order, { cancel: true, formerAccount }).catch(
      providerFailure,
    );
    if (failure?.kind === "badKeys") return;
    if (failure?.kind === "unreachable") throw new ApiError(503, "provider_away", UNREACHABLE);
  }
}
