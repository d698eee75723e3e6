import { ApiError } from "@fingerpost/contract/errors";
import { isAnyOf } from "@fingerpost/database/conditions";
import type { Queries } from "@fingerpost/database/connection";
import { type BookingRow, bookings } from "@fingerpost/database/schema/selling";
import { and, eq } from "drizzle-orm";

import type { Context } from "../context";
import { notFound } from "../http/refusals";
import { queueJob } from "../jobs/job";
import { queueMail } from "../mail/queue";
import { isChosen, lockPages, type PageChoice, raiseVersion } from "../pages/versions";
import { providerFailure } from "./accounts";
import { isUpcomingAt } from "./availability";
import { cancelledMails, refundByHandMails } from "./mails";
import { lockSales, type Sale } from "./sale";
import { markRefundsDue, settleOrder } from "./settle";
import { sweepOrders } from "./sweep";

function lacksKeys({ order, page }: Sale): boolean {
  return order !== undefined && !page?.paymentsActive;
}

/** Frees the slots for good, tells the visitors and marks what they paid as due. */
async function cancel(
  context: Context,
  transaction: Queries,
  choice: PageChoice,
  booked: Pick<BookingRow, "pageId" | "receiptToken">[],
): Promise<Sale[]> {
  const sales = await lockSales(context, transaction, booked);
  const confirmed = sales.filter(({ booking }) => booking?.status === "confirmed");
  const tokens = booked.map(({ receiptToken }) => receiptToken);
  await raiseVersion(transaction, choice);
  await transaction
    .update(bookings)
    .set({ status: "cancelled", heldUntil: null })
    .where(isAnyOf(bookings.receiptToken, tokens));
  await markRefundsDue(
    transaction,
    confirmed.filter((sale) => !lacksKeys(sale)).flatMap(({ order }) => order?.id ?? []),
    context.now(),
  );
  await queueMail(
    transaction,
    confirmed.flatMap((sale) => (lacksKeys(sale) ? refundByHandMails(sale) : cancelledMails(sale))),
  );
  return sales;
}

export async function cancelBooking(context: Context, pageId: string, id: string): Promise<void> {
  const { db } = context;
  const [found] = await db
    .select()
    .from(bookings)
    .where(and(eq(bookings.pageId, pageId), eq(bookings.id, id)));
  if (!found) throw notFound("Booking");
  if (found.slotEnd <= context.now()) {
    throw new ApiError(409, "booking_over", "This booking is over, so it can't be cancelled");
  }

  const [sale] = await db.transaction((transaction) =>
    cancel(context, transaction, { pageId }, [found]),
  );
  // What the provider can't do now is left to the sweep.
  if (sale?.order) await settleOrder(context, sale.order, { cancel: true }).catch(providerFailure);
}

/** For pages that are going. There may be hundreds of refunds, so a sweep sends them afterwards. */
export async function cancelUpcomingBookings(
  context: Context,
  transaction: Queries,
  choice: PageChoice,
): Promise<void> {
  const pageIds = (await lockPages(transaction, isChosen(choice))).map(({ id }) => id);
  const upcoming = await transaction
    .select({ pageId: bookings.pageId, receiptToken: bookings.receiptToken })
    .from(bookings)
    .where(and(isAnyOf(bookings.pageId, pageIds), isUpcomingAt(context.now())));
  if (upcoming.length === 0) return;
  const sales = await cancel(context, transaction, choice, upcoming);
  if (sales.some(({ order }) => order)) {
    await queueJob(transaction, sweepOrders, undefined, { key: sweepOrders.name });
  }
}
