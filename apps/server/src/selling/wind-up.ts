import { ApiError } from "@fingerpost/contract/errors";
import { bookings, orders } from "@fingerpost/database/schema/selling";
import { and, eq } from "drizzle-orm";

import type { Context } from "../context";
import { findPaymentAccount, providerFailure, withKeys } from "./accounts";
import { isUpcomingAt } from "./availability";
import { cancelUpcomingBookings } from "./cancel-bookings";
import { closeOpenOrders } from "./closing";

const CANNOT_REFUND =
  "Your upcoming bookings must be refunded, and Razorpay can't be reached. Try again in a moment.";
const REFUNDS_WAITING =
  "Your bookings were cancelled, but Razorpay stopped answering before all were refunded. Try again in a moment.";

async function requireRefundable(context: Context, sellerId: string): Promise<void> {
  const [priced] = await context.db
    .select({ id: orders.id })
    .from(orders)
    .innerJoin(bookings, eq(bookings.id, orders.bookingId))
    .where(and(eq(orders.sellerId, sellerId), isUpcomingAt(context.now())))
    .limit(1);
  const account = priced && (await findPaymentAccount(context, sellerId));
  if (!account) return;
  const { checkKeys } = context.services.payments;
  const failure = await withKeys(context, account, checkKeys).catch(providerFailure);
  if (failure?.kind === "unreachable") throw new ApiError(503, "provider_away", CANNOT_REFUND);
}

/** Ends a seller's open orders and upcoming bookings, while their keys can still refund them. */
export async function windUpSales(context: Context, sellerId: string): Promise<void> {
  // An outage should refuse this before any visitor is told of a cancellation.
  await closeOpenOrders(context, { sellerId });
  await requireRefundable(context, sellerId);

  await context.db.transaction((transaction) =>
    cancelUpcomingBookings(context, transaction, { ownerId: sellerId }),
  );
  await closeOpenOrders(context, { sellerId }).catch((error: unknown) => {
    throw error instanceof ApiError ? new ApiError(503, "provider_away", REFUNDS_WAITING) : error;
  });
}
