import { idSchema } from "@fingerpost/rules/ids";
import { amountSchema } from "@fingerpost/rules/money";
import {
  bookingSchema,
  orderSchema,
  paymentAccountSchema,
  paymentKeysSchema,
} from "@fingerpost/rules/selling";
import { emailSchema, lineSchema } from "@fingerpost/rules/text";
import { instantSchema } from "@fingerpost/rules/time";
import * as z from "zod";

import { omissible } from "../omissible";
import { defineRoutes } from "../route";

const paymentSetupSchema = paymentAccountSchema.extend({
  /** Why the provider would not start the latest payment, if it would not. */
  problem: z.string().nullable(),
  /** What the seller may enter in the provider's dashboard. */
  webhook: z.object({ url: z.string(), secret: z.string() }),
});
export type PaymentSetup = z.output<typeof paymentSetupSchema>;

/** The price as the page showed it. The request is refused if that has changed since. */
const shownPrice = z.string().max(100).nullish();

const newOrderSchema = z.object({
  blockId: idSchema,
  email: emailSchema,
  /** For a tip: in minor units, or else as typed. Any other price comes from the block. */
  amountMinor: amountSchema.nullish(),
  amount: lineSchema({ label: "Amount", mayBeEmpty: true }).nullish(),
  shownPrice,
});
export type NewOrder = z.output<typeof newOrderSchema>;

const newBookingSchema = z.object({
  blockId: idSchema,
  slotStart: z.string("Choose a time").pipe(instantSchema),
  name: lineSchema({ label: "Name" }),
  email: emailSchema,
  /** The zone in which the visitor is told the time. An unknown one gives the page's. */
  timeZone: z.string().max(100).nullish(),
  shownPrice,
});
export type NewBooking = z.output<typeof newBookingSchema>;

const cursor = omissible(z.string());
const nextCursor = z.string().nullable();

export const sellingRoutes = defineRoutes({
  getPayments: {
    method: "GET",
    path: "/payments",
    summary: "The account's payment account, if it has one",
    access: "account",
    response: z.object({ account: paymentSetupSchema.nullable() }),
  },
  connectPayments: {
    method: "POST",
    path: "/payments/connect",
    summary: "Keep the seller's Razorpay keys in place of any others, and check them",
    access: "account",
    body: paymentKeysSchema,
    response: paymentAccountSchema,
  },
  disconnectPayments: {
    method: "DELETE",
    path: "/payments/connect",
    summary: "Settle or cancel open orders, then forget the keys",
    access: "account",
  },
  createOrder: {
    method: "POST",
    path: "/orders",
    summary: "Start paying for a product, a paid link or a tip",
    access: "public",
    body: newOrderSchema,
    response: z.object({ id: idSchema, payUrl: z.string() }),
    status: 201,
  },
  createBooking: {
    method: "POST",
    path: "/bookings",
    summary: "Book a slot, or hold a priced one for ten minutes; 409 when it is taken",
    access: "public",
    body: newBookingSchema,
    response: bookingSchema
      .pick({ id: true, status: true })
      .extend({ payUrl: z.string().optional(), receiptUrl: z.string() }),
    status: 201,
  },
  listOrders: {
    method: "GET",
    path: "/pages/:id/orders",
    summary: "Orders, newest first",
    access: "manage",
    query: z.object({ cursor }),
    response: z.object({ orders: z.array(orderSchema), nextCursor }),
  },
  listBookings: {
    method: "GET",
    path: "/pages/:id/bookings",
    summary: "Upcoming or past bookings, the nearest first",
    access: "manage",
    query: z.object({ when: z.enum(["upcoming", "past"]).default("upcoming"), cursor }),
    response: z.object({ bookings: z.array(bookingSchema), nextCursor }),
  },
  cancelBooking: {
    method: "POST",
    path: "/pages/:id/bookings/:bookingId/cancel",
    summary: "Free a booking's slot, tell the visitor and refund what they paid",
    access: "manage",
  },
  getTakenTimes: {
    method: "GET",
    path: "/pages/:id/taken-times",
    summary: "The times that are booked or held, for the preview",
    access: "edit",
    response: z.object({ taken: z.array(z.object({ start: instantSchema, end: instantSchema })) }),
  },
});
