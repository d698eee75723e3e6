import { bookings, type OrderRow, orders } from "@fingerpost/database/schema/selling";
import { type Booking, bookingSchema, type Order, orderSchema } from "@fingerpost/rules/selling";
import { and, asc, desc, eq, gt, isNull, lt, lte, or, sql } from "drizzle-orm";

import type { Context } from "../context";
import { onePage, readCursor, ROWS_TO_READ } from "../http/cursor";
import { isHeldAt } from "./availability";

const DIRECTIONS = {
  upcoming: { sideOfNow: gt, beyond: gt, sorted: asc },
  past: { sideOfNow: lte, beyond: lt, sorted: desc },
};

/** The schema drops what is the buyer's alone, such as the receipt's token. */
function orderFromRow(row: OrderRow): Order {
  return orderSchema.parse({ ...row, createdAt: row.createdAt.toISOString() });
}

export async function listOrders(
  { db }: Context,
  pageId: string,
  cursor?: string,
): Promise<{ orders: Order[]; nextCursor: string | null }> {
  const last = readCursor(cursor);
  const rows = await db
    .select()
    .from(orders)
    .where(
      and(eq(orders.pageId, pageId), last && sql`(${orders.createdAt}, ${orders.id}) < ${last}`),
    )
    .orderBy(desc(orders.createdAt), desc(orders.id))
    .limit(ROWS_TO_READ);
  const [listed, nextCursor] = onePage(rows.map(orderFromRow), ({ createdAt, id }) => [
    createdAt,
    id,
  ]);
  return { orders: listed, nextCursor };
}

/** Holds that lapsed unpaid are left out. */
export async function listBookings(
  context: Context,
  pageId: string,
  { when, cursor }: { when: keyof typeof DIRECTIONS; cursor?: string },
): Promise<{ bookings: Booking[]; nextCursor: string | null }> {
  const { sideOfNow, beyond, sorted } = DIRECTIONS[when];
  const last = readCursor(cursor);
  const rows = await context.db
    .select({ booking: bookings, order: orders })
    .from(bookings)
    .leftJoin(orders, eq(orders.bookingId, bookings.id))
    .where(
      and(
        eq(bookings.pageId, pageId),
        sideOfNow(bookings.slotEnd, context.now()),
        or(isNull(bookings.heldUntil), isHeldAt(context.now())),
        last && beyond(sql`(${bookings.slotEnd}, ${bookings.id})`, sql`${last}`),
      ),
    )
    .orderBy(sorted(bookings.slotEnd), sorted(bookings.id))
    .limit(ROWS_TO_READ);
  const read = rows.map(({ booking, order }) =>
    bookingSchema.parse({
      ...booking,
      slotStart: booking.slotStart.toISOString(),
      slotEnd: booking.slotEnd.toISOString(),
      order: order && orderFromRow(order),
    }),
  );
  const [listed, nextCursor] = onePage(read, ({ slotEnd, id }) => [slotEnd, id]);
  return { bookings: listed, nextCursor };
}
