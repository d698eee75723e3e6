import { randomBytes } from "node:crypto";

import { isAnyOf } from "@fingerpost/database/conditions";
import type { Queries } from "@fingerpost/database/connection";
import { users } from "@fingerpost/database/schema/accounts";
import { pages } from "@fingerpost/database/schema/pages";
import {
  type BookingRow,
  bookings,
  type OrderRow,
  orders,
} from "@fingerpost/database/schema/selling";

import type { Context } from "../context";
import { findPages, type StoredPage } from "../pages/load";
import { lockPages } from "../pages/versions";

const TOKEN_BYTES = 24;

/** What one receipt is about: an order, a free booking, or a booking with its order. */
export interface Sale {
  order?: OrderRow;
  booking?: BookingRow;
  name: string;
  pageTitle: string;
  buyerEmail: string;
  receiptUrl: string;
  /** These two are absent once they have been deleted. */
  page?: Omit<StoredPage, "blocks">;
  sellerEmail?: string;
}

/** A product's or a booking's note, or a paid link's address. */
export function deliveryOf({ order, booking }: Sale): string | null {
  return (order && order.blockType !== "booking" ? order.delivery : booking?.note) ?? null;
}

/** Anyone can pay a test order, so that gives its buyer nothing. */
export function buyersDelivery(sale: Sale): string | null {
  return sale.order?.isTest ? null : deliveryOf(sale);
}

/** The buyer's delivery while the sale stands. */
export function earnedDelivery(sale: Sale): string | null {
  const { order, booking } = sale;
  const isPaid = !order || (order.status === "paid" && !order.refundDue);
  return isPaid && (!booking || booking.status === "confirmed") ? buyersDelivery(sale) : null;
}

export function newReceiptToken(): string {
  return randomBytes(TOKEN_BYTES).toString("hex");
}

export function receiptUrlOf({ settings }: Context, token: string): string {
  return `${settings.PUBLIC_URL}/receipts/${token}`;
}

/** In four queries, however many there are. Unknown tokens are left out. */
async function loadSales(context: Context, tokens: string[], db: Queries): Promise<Sale[]> {
  const orderRows = await db.select().from(orders).where(isAnyOf(orders.receiptToken, tokens));
  const bookingRows = await db
    .select()
    .from(bookings)
    .where(isAnyOf(bookings.receiptToken, tokens));
  const pageIds = [...orderRows, ...bookingRows].map(({ pageId }) => pageId);
  const sellerIds = orderRows.map(({ sellerId }) => sellerId);
  const theirPages = await findPages(context, isAnyOf(pages.id, pageIds), db);
  const sellers = await db.select().from(users).where(isAnyOf(users.id, sellerIds));
  const orderOf = new Map(orderRows.map((row) => [row.receiptToken, row]));
  const bookingOf = new Map(bookingRows.map((row) => [row.receiptToken, row]));

  return tokens.flatMap((token) => {
    const [order, booking] = [orderOf.get(token), bookingOf.get(token)];
    const sold =
      order ?? (booking && { ...booking, name: booking.title, buyerEmail: booking.email });
    if (!sold) return [];
    const page = theirPages.find(({ id }) => id === sold.pageId);
    return {
      order,
      booking,
      name: sold.name,
      pageTitle: order?.pageTitle ?? page?.title ?? "",
      buyerEmail: sold.buyerEmail,
      receiptUrl: receiptUrlOf(context, token),
      page,
      sellerEmail: page?.ownerEmail ?? sellers.find(({ id }) => id === order?.sellerId)?.email,
    };
  });
}

export async function loadSale(
  context: Context,
  token: string,
  db: Queries = context.db,
): Promise<Sale | undefined> {
  return (await loadSales(context, [token], db))[0];
}

/** Makes writers to these sales take turns. Their pages are locked first, as they are everywhere. */
export async function lockSales(
  context: Context,
  transaction: Queries,
  sold: Pick<OrderRow, "pageId" | "receiptToken">[],
): Promise<Sale[]> {
  const pageIds = sold.map(({ pageId }) => pageId);
  const tokens = sold.map(({ receiptToken }) => receiptToken);
  await lockPages(transaction, isAnyOf(pages.id, pageIds));
  await transaction
    .select({ id: orders.id })
    .from(orders)
    .where(isAnyOf(orders.receiptToken, tokens))
    .for("update");
  return loadSales(context, tokens, transaction);
}
