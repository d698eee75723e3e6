import type { Currency } from "@fingerpost/rules/currencies";
import {
  BOOKING_STATUSES,
  ORDER_STATUSES,
  PAYMENT_STATUSES,
  SOLD_TYPES,
} from "@fingerpost/rules/selling";
import { boolean, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "../columns";
import { users } from "./accounts";
import { pages } from "./pages";

export const paymentAccounts = pgTable("payment_accounts", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: "cascade" }),
  keyId: text().notNull(),
  sealedSecret: text().notNull(),
  status: text({ enum: PAYMENT_STATUSES }).notNull(),
  problem: text(),
});

/** A hand-written migration adds `bookings_no_overlap`, which Drizzle can't express. */
export const bookings = pgTable(
  "bookings",
  {
    id: uuid().primaryKey(),
    pageId: uuid()
      .notNull()
      .references(() => pages.id, { onDelete: "cascade" }),
    blockId: uuid().notNull(),
    title: text().notNull(),
    note: text(),
    slotStart: instant().notNull(),
    slotEnd: instant().notNull(),
    name: text().notNull(),
    email: text().notNull(),
    timeZone: text().notNull(),
    status: text({ enum: BOOKING_STATUSES }).notNull(),
    /** Kept when the hold lapses, since a late payment may still confirm that booking. */
    heldUntil: instant(),
    receiptToken: text().notNull().unique(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.pageId, table.slotEnd, table.id)],
);

/** An order has its own copy of what was sold, and a paid one outlives its page and its seller. */
export const orders = pgTable(
  "orders",
  {
    id: uuid().primaryKey(),
    sellerId: uuid().references(() => users.id, { onDelete: "set null" }),
    pageId: uuid().references(() => pages.id, { onDelete: "set null" }),
    bookingId: uuid()
      .unique()
      .references(() => bookings.id, { onDelete: "set null" }),
    blockId: uuid().notNull(),
    blockType: text({ enum: SOLD_TYPES }).notNull(),
    pageTitle: text().notNull(),
    name: text().notNull(),
    amountMinor: integer().notNull(),
    currency: text().$type<Currency>().notNull(),
    /** A paid link's address, a product's note or a booking's time. */
    delivery: text(),
    buyerEmail: text().notNull(),
    status: text({ enum: ORDER_STATUSES }).notNull().default("created"),
    isTest: boolean().notNull(),
    refundDue: boolean().notNull().default(false),
    providerOrderId: text().notNull(),
    payUrl: text().notNull(),
    paymentId: text(),
    receiptToken: text().notNull().unique(),
    /** When the sweep next asks the provider. Null once it has stopped asking. */
    nextCheckAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.pageId, table.createdAt, table.id),
    index().on(table.sellerId, table.providerOrderId),
    index().on(table.sellerId, table.paymentId),
    index().on(table.nextCheckAt),
  ],
);

export type PaymentAccountRow = typeof paymentAccounts.$inferSelect;
export type BookingRow = typeof bookings.$inferSelect;
export type OrderRow = typeof orders.$inferSelect;
