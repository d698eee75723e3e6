import { randomUUID } from "node:crypto";

import { ApiError } from "@fingerpost/contract/errors";
import type { NewBooking } from "@fingerpost/contract/routes/selling";
import { type BookingRow, bookings, orders } from "@fingerpost/database/schema/selling";
import { bookingPrice } from "@fingerpost/rules/blocks/booking";
import type { Money } from "@fingerpost/rules/money";
import { formatBookedTime, freeSlots, HOLD_MINUTES, slotEndOf } from "@fingerpost/rules/slots";
import { MINUTE_MS, timeZoneSchema } from "@fingerpost/rules/time";
import { and, eq } from "drizzle-orm";

import type { Context } from "../context";
import { invalid } from "../http/refusals";
import { queueMail } from "../mail/queue";
import { findLiveBlock } from "../pages/live-block";
import { lockPage } from "../pages/versions";
import { claimSlot, isHeldAt, isUpcomingAt, releaseBooking } from "./availability";
import { confirmedMails } from "./mails";
import { notOffered, openOrder, requireShownPrice } from "./orders";
import { loadSale, newReceiptToken, receiptUrlOf } from "./sale";

const MAX_UPCOMING_PER_EMAIL = 10;
const TAKEN = "That time has just been taken. Choose another.";
const TOO_MANY = `One e-mail address can have up to ${MAX_UPCOMING_PER_EMAIL} upcoming bookings here.`;

type Booked = Pick<BookingRow, "id" | "status"> & { receiptUrl: string; payUrl?: string };

function store(context: Context, booking: BookingRow): Promise<void> {
  return context.db.transaction(async (transaction) => {
    await lockPage(transaction, booking.pageId);
    const theirs = and(
      eq(bookings.pageId, booking.pageId),
      isUpcomingAt(context.now()),
      eq(bookings.email, booking.email),
    );
    if ((await transaction.$count(bookings, theirs)) >= MAX_UPCOMING_PER_EMAIL)
      throw invalid("email", TOO_MANY);
    if (!(await claimSlot(transaction, booking, context.now()))) {
      throw new ApiError(409, "slot_taken", TAKEN, { slotStart: TAKEN });
    }
    if (booking.status !== "confirmed") return;
    const sale = await loadSale(context, booking.receiptToken, transaction);
    if (sale) await queueMail(transaction, confirmedMails(sale));
  });
}

/** The hold that the same request made before, at the same price. */
async function findHold(
  context: Context,
  pageId: string,
  wanted: NewBooking,
  price: Money,
): Promise<Booked | undefined> {
  const [held] = await context.db
    .select({ id: bookings.id, token: bookings.receiptToken, payUrl: orders.payUrl })
    .from(bookings)
    .innerJoin(orders, eq(orders.bookingId, bookings.id))
    .where(
      and(
        eq(bookings.pageId, pageId),
        eq(bookings.blockId, wanted.blockId),
        eq(bookings.slotStart, new Date(wanted.slotStart)),
        eq(bookings.name, wanted.name),
        eq(bookings.email, wanted.email),
        eq(orders.amountMinor, price.amountMinor),
        eq(orders.currency, price.currency),
        isHeldAt(context.now()),
      ),
    );
  if (!held) return undefined;
  return {
    id: held.id,
    status: "held",
    receiptUrl: receiptUrlOf(context, held.token),
    payUrl: held.payUrl,
  };
}

/** With `mayResume`, a visitor who comes back from the pay page keeps their own hold. */
export async function createBooking(
  context: Context,
  wanted: NewBooking,
  { mayResume }: { mayResume: boolean },
): Promise<Booked> {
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
  requireShownPrice(wanted, price);
  const held = mayResume && price && (await findHold(context, page.id, wanted, price));
  if (held) return held;

  const [id, receiptToken] = [randomUUID(), newReceiptToken()];
  const booking: BookingRow = {
    id,
    pageId: page.id,
    blockId,
    title: config.title,
    note: config.note || null,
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
