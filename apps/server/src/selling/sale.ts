import { randomBytes } from "node:crypto";

import type { Queries } from "@fingerpost/database/connection";
import { users } from "@fingerpost/database/schema/accounts";
import { pages } from "@fingerpost/database/schema/pages";
import {
  type BookingRow,
  bookings,
  type OrderRow,
  orders,
} from "@fingerpost/database/schema/selling";
import type { Mail } from "@fingerpost/providers/mail/mailer";
import { eq } from "drizzle-orm";

import type { Context } from "../context";
import { queueMail } from "../mail/queue";
import { findPages, type StoredPage } from "../pages/load";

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

export function newReceiptToken(): string {
  return randomBytes(TOKEN_BYTES).toString("hex");
}

export function receiptUrlOf({ settings }: Context, token: string): string {
  return `${settings.PUBLIC_URL}/receipts/${token}`;
}

export async function loadSale(
  context: Context,
  token: string,
  db: Queries = context.db,
): Promise<Sale | null> {
  const [order] = await db.select().from(orders).where(eq(orders.receiptToken, token));
  const [booking] = await db.select().from(bookings).where(eq(bookings.receiptToken, token));
  const sold = order ?? (booking && { ...booking, name: booking.title, buyerEmail: booking.email });
  if (!sold) return null;

  const [page] = sold.pageId ? await findPages(context, eq(pages.id, sold.pageId), db) : [];
  const sellerId = order?.sellerId ?? page?.ownerId;
  const [seller] = sellerId ? await db.select().from(users).where(eq(users.id, sellerId)) : [];
  return {
    order,
    booking,
    name: sold.name,
    pageTitle: order?.pageTitle ?? page?.title ?? "",
    buyerEmail: sold.buyerEmail,
    receiptUrl: receiptUrlOf(context, token),
    page,
    sellerEmail: seller?.email,
  };
}

/** Makes writers to a sale take turns. The page is locked first, as it is everywhere. */
export async function lockSale(
  context: Context,
  transaction: Queries,
  { pageId, receiptToken }: Pick<OrderRow, "pageId" | "receiptToken">,
): Promise<Sale | null> {
  if (pageId)
    await transaction.select().from(pages).where(eq(pages.id, pageId)).for("no key update");
  await transaction
    .select()
    .from(orders)
    .where(eq(orders.receiptToken, receiptToken))
    .for("update");
  return loadSale(context, receiptToken, transaction);
}

export async function queueMails(transaction: Queries, mails: Mail[]): Promise<void> {
  for (const mail of mails) await queueMail(transaction, mail);
}
