import { randomUUID } from "node:crypto";

import { ApiError } from "@fingerpost/contract/errors";
import type { NewBooking } from "@fingerpost/contract/routes/selling";
import { type BookingRow, bookings } from "@fingerpost/database/schema/selling";
import { bookingPrice } from "@fingerpost/rules/blocks/booking";
import { formatBookedTime, freeSlots, HOLD_MINUTES, slotEndOf } from "@fingerpost/rules/slots";
import { MINUTE_MS, timeZoneSchema } from "@fingerpost/rules/time";
import { and, eq, gt, or, type SQL } from "drizzle-orm";

import type { Context } from "../context";
import { invalid, notFound } from "../http/refusals";
import { findLiveBlock } from "../pages/live-block";
import { lockPage } from "../pages/versions";
import { providerFailure } from "./accounts";
import { claimSlot, isHeldAt, releaseBooking } from "./availability";
import { cancelledMails, confirmedMails, refundByHandMails } from "./mails";
import { notOffered, openOrder } from "./orders";
import { loadSale, lockSale, newReceiptToken, queueMails, receiptUrlOf } from "./sale";
import { markRefundDue, settleOrder } from "./settle";

const MAX_UPCOMING_PER_EMAIL = 10;
const TAKEN = `That time has just been taken. If you started paying for it, it is free again within ${HOLD_MINUTES} minutes.`;
const TOO_MANY = `One e-mail address can have up to ${MAX_UPCOMING_PER_EMAIL} upcoming bookings here.`;

type Booked = Pick<BookingRow, "id" | "status"> & { receiptUrl: string; payUrl?: string };

function upcomingOn(pageId: string, now: Date): SQL | undefined {
  const stands = or(eq(bookings.status, "confirmed"), isHeldAt(now));
  return and(eq(bookings.pageId, pageId), gt(bookings.slotStart, now), stands);
}

function store(context: Context, booking: BookingRow): Promise<void> {
  return context.db.transaction(async (transaction) => {
    await lockPage(transaction, booking.pageId);
    const theirs = and(
      upcomingOn(booking.pageId, context.now()),
      eq(bookings.email, booking.email),
    );
    if ((await transaction.$count(bookings, theirs)) >= MAX_UPCOMING_PER_EMAIL)
      throw invalid("email", TOO_MANY);
    if (!(await claimSlot(transaction, booking, context.now()))) {
      throw new ApiError(409, "slot_taken", TAKEN, { slotStart: TAKEN });
    }
    if (booking.status !== "confirmed") return;
    const sale = await loadSale(context, booking.receiptToken, transaction);
    if (sale) await queueMails(transaction, confirmedMails(sale));
  });
}

export async function createBooking(context: Context, wanted: NewBooking): Promise<Booked> {
  const { blockId, slotStart, name, email } = wanted;
  const live = await findLiveBlock(context, blockId, ["booking"]);
  if (!live) throw notOffered();
  const {
    page,
    block: { config },
  } = live;
  const now = context.now();
  if (!freeSlots(config, now).includes(slotStart)) {
    throw invalid("slotStart", "That time isn't on offer. Choose another.");
  }

  const price = bookingPrice(config);
  const [id, receiptToken] = [randomUUID(), newReceiptToken()];
  const booking: BookingRow = {
    id,
    pageId: page.id,
    blockId,
    title: config.title,
    slotStart: new Date(slotStart),
    slotEnd: new Date(slotEndOf(slotStart, config.durationMinutes)),
    name,
    email,
    timeZone: timeZoneSchema.safeParse(wanted.timeZone).data ?? page.timeZone,
    status: price ? "held" : "confirmed",
    heldUntil: price && new Date(now.getTime() + HOLD_MINUTES * MINUTE_MS),
    receiptToken,
    createdAt: now,
  };
  await store(context, booking);
  const booked = { id, status: booking.status, receiptUrl: receiptUrlOf(context, receiptToken) };
  if (!price) return booked;

  try {
    const { payUrl } = await openOrder(context, page, {
      ...price,
      blockId,
      blockType: "booking",
      bookingId: id,
      name: config.title,
      delivery: formatBookedTime(booking, booking.timeZone),
      buyerEmail: email,
      receiptToken,
    });
    return { ...booked, payUrl };
  } catch (error) {
    await context.db.transaction((transaction) => releaseBooking(transaction, booking));
    throw error;
  }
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

  const order = await db.transaction(async (transaction) => {
    const sale = await lockSale(context, transaction, found);
    await releaseBooking(transaction, { ...found, heldUntil: null });
    if (sale?.booking?.status === "confirmed") {
      const lacksKeys = sale.order && !sale.page?.paymentsActive;
      if (sale.order && !lacksKeys) await markRefundDue(transaction, sale.order.id, context.now());
      await queueMails(transaction, lacksKeys ? refundByHandMails(sale) : cancelledMails(sale));
    }
    return sale?.order;
  });
  // What the provider can't do now is left to the sweep.
  if (order) await settleOrder(context, order, { cancel: true }).catch(providerFailure);
}

export async function cancelUpcomingBookings(context: Context, pageId: string): Promise<void> {
  const upcoming = await context.db
    .select()
    .from(bookings)
    .where(upcomingOn(pageId, context.now()));
  for (const { id } of upcoming) await cancelBooking(context, pageId, id);
}
