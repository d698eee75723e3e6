import type { Queries } from "@fingerpost/database/connection";
import { breaksConstraint } from "@fingerpost/database/errors";
import { type BookingRow, bookings } from "@fingerpost/database/schema/selling";
import type { TimeRange } from "@fingerpost/renderer/scene";
import { and, eq, gt, lte, or, type SQL } from "drizzle-orm";

import type { Context } from "../context";
import { raiseVersion } from "../pages/versions";

export function isHeldAt(now: Date): SQL | undefined {
  return and(eq(bookings.status, "held"), gt(bookings.heldUntil, now));
}

function standsAt(now: Date): SQL | undefined {
  return or(eq(bookings.status, "confirmed"), isHeldAt(now));
}

export function isUpcomingAt(now: Date): SQL | undefined {
  return and(gt(bookings.slotStart, now), standsAt(now));
}

/** The times booked or held on a page, and when the next hold ends. */
export async function takenRanges(
  context: Context,
  pageId: string,
): Promise<{ taken: TimeRange[]; changesAt: Date | null }> {
  const now = context.now();
  const rows = await context.db
    .select({ start: bookings.slotStart, end: bookings.slotEnd, heldUntil: bookings.heldUntil })
    .from(bookings)
    .where(and(eq(bookings.pageId, pageId), gt(bookings.slotEnd, now), standsAt(now)))
    .orderBy(bookings.heldUntil);
  return {
    taken: rows.map(({ start, end }) => ({ start: start.toISOString(), end: end.toISOString() })),
    changesAt: rows[0]?.heldUntil ?? null,
  };
}

/** Stores a booking, unless PostgreSQL finds that it overlaps another. Its page must be locked. */
export async function claimSlot(
  transaction: Queries,
  booking: BookingRow,
  now: Date,
): Promise<boolean> {
  const { pageId } = booking;
  await transaction
    .update(bookings)
    .set({ status: "cancelled" })
    .where(
      and(eq(bookings.pageId, pageId), eq(bookings.status, "held"), lte(bookings.heldUntil, now)),
    );
  try {
    await transaction.transaction((savepoint) =>
      savepoint
        .insert(bookings)
        .values(booking)
        .onConflictDoUpdate({ target: bookings.id, set: booking }),
    );
  } catch (error) {
    if (breaksConstraint(error, "bookings_no_overlap")) return false;
    throw error;
  }
  await raiseVersion(transaction, { pageId });
  return true;
}

/** A payment confirms its hold, and also a lapsed one whose slot is still free and still to come. */
export async function confirmBooking(
  transaction: Queries,
  booking: BookingRow,
  now: Date,
): Promise<boolean> {
  const { heldUntil, slotStart } = booking;
  if (heldUntil === null || (heldUntil <= now && slotStart <= now)) return false;
  return claimSlot(transaction, { ...booking, status: "confirmed", heldUntil: null }, now);
}

/** Frees a booking's slot. A late payment can still bring a hold back. */
export async function releaseBooking(
  transaction: Queries,
  { id, pageId }: BookingRow,
): Promise<void> {
  await raiseVersion(transaction, { pageId });
  await transaction.update(bookings).set({ status: "cancelled" }).where(eq(bookings.id, id));
}
