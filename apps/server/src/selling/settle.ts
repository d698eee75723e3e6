import { isAnyOf } from "@fingerpost/database/conditions";
import type { Queries } from "@fingerpost/database/connection";
import { type OrderRow, orders, type PaymentAccountRow } from "@fingerpost/database/schema/selling";
import type { LinkState } from "@fingerpost/providers/payments/provider";
import { isLaterStatus } from "@fingerpost/rules/selling";
import { eq } from "drizzle-orm";

import type { Context } from "../context";
import { queueMail } from "../mail/queue";
import { findPaymentAccount, withKeys } from "./accounts";
import { confirmBooking, releaseBooking } from "./availability";
import { cancelledMails, confirmedMails, tooLateMails } from "./mails";
import { lockSales, type Sale } from "./sale";

/** How many orders one task settles at a time, to stay within the provider's rate limit. */
export const CALLS_AT_ONCE = 5;

/** The sweep sends the refunds, if nothing else has by then. */
export async function markRefundsDue(
  transaction: Queries,
  orderIds: string[],
  now: Date,
): Promise<void> {
  await transaction
    .update(orders)
    .set({ refundDue: true, nextCheckAt: now })
    .where(isAnyOf(orders.id, orderIds));
}

async function fulfil(transaction: Queries, sale: Sale, order: OrderRow, now: Date): Promise<void> {
  const canBeHad =
    order.blockType !== "booking" ||
    (sale.booking && (await confirmBooking(transaction, sale.booking, now)));
  if (canBeHad) return queueMail(transaction, confirmedMails(sale));
  await markRefundsDue(transaction, [order.id], now);
  await queueMail(transaction, tooLateMails(sale));
}

/** An order that failed or was refunded gives up a slot that is still to come. */
async function withdraw(transaction: Queries, sale: Sale, now: Date): Promise<void> {
  const { booking } = sale;
  if (!booking || booking.status === "cancelled" || booking.slotStart <= now) return;
  await releaseBooking(transaction, booking);
  if (booking.status === "confirmed") await queueMail(transaction, cancelledMails(sale));
}

async function record(context: Context, order: OrderRow, state: LinkState): Promise<void> {
  const { status } = state;
  const payment = "paymentId" in state ? state : undefined;
  if (!isLaterStatus(status, order.status)) return;
  if (
    payment &&
    (payment.amountMinor !== order.amountMinor || payment.currency !== order.currency)
  ) {
    return context.log.warn({ orderId: order.id }, "An order's payment is for another amount");
  }
  await context.db.transaction(async (transaction) => {
    const [sale] = await lockSales(context, transaction, [order]);
    if (!sale?.order || !isLaterStatus(status, sale.order.status)) return;
    await transaction
      .update(orders)
      .set({ status, paymentId: payment?.paymentId })
      .where(eq(orders.id, order.id));
    if (status === "paid") await fulfil(transaction, sale, order, context.now());
    else await withdraw(transaction, sale, context.now());
  });
}

/**
 * Asks the provider about an order and takes its word: the one way in which a status changes. It
 * can be repeated, and run by several callers at once. `cancel` first closes the link, if it is open.
 */
export async function settleOrder(
  context: Context,
  order: OrderRow,
  { cancel, formerAccount }: { cancel?: boolean; formerAccount?: PaymentAccountRow } = {},
): Promise<undefined> {
  const { payments } = context.services;
  const account = formerAccount ?? (await findPaymentAccount(context, order.sellerId));
  if (!account) return;

  await withKeys(context, account, async (keys) => {
    if (cancel && order.status === "created")
      await payments.cancelLink(keys, order.providerOrderId);
    await record(context, order, await payments.readLink(keys, order.providerOrderId));

    const [settled] = await context.db.select().from(orders).where(eq(orders.id, order.id));
    if (settled?.status !== "paid" || !settled.refundDue || !settled.paymentId) return;
    await payments.refund(keys, settled.paymentId, order.id);
    await record(context, settled, await payments.readLink(keys, order.providerOrderId));
  });
}
