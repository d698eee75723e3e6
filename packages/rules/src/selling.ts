import * as z from "zod";

import { CURRENCY_CODES } from "./currencies";
import { idSchema } from "./ids";
import { lineSchema } from "./text";
import { instantSchema } from "./time";

export const PAYMENT_STATUSES = ["unverified", "active", "failed"] as const;
export const BOOKING_STATUSES = ["held", "confirmed", "cancelled"] as const;
/** An order only ever moves rightward: a bank can confirm a failed payment days later. */
export const ORDER_STATUSES = ["created", "failed", "paid", "refunded"] as const;

export const paymentKeysSchema = z.object({
  keyId: lineSchema({ label: "Key ID" }).regex(
    /^rzp_(test|live)_[\w-]*$/,
    "A key ID starts with rzp_live_ or rzp_test_, and has no spaces",
  ),
  keySecret: lineSchema({ label: "Key secret" }),
});
export type PaymentKeys = z.output<typeof paymentKeysSchema>;

export function isTestKey(keyId: string): boolean {
  return keyId.startsWith("rzp_test_");
}

export const paymentAccountSchema = z.object({
  keyId: z.string(),
  status: z.enum(PAYMENT_STATUSES),
});
export type PaymentAccount = z.output<typeof paymentAccountSchema>;

export const SOLD_TYPES = ["product", "paidLink", "tip", "booking"] as const;

export const orderSchema = z.object({
  id: idSchema,
  blockId: idSchema,
  blockType: z.enum(SOLD_TYPES),
  name: z.string(),
  amountMinor: z.int(),
  currency: z.enum(CURRENCY_CODES),
  providerOrderId: z.string(),
  status: z.enum(ORDER_STATUSES),
  buyerEmail: z.string(),
  isTest: z.boolean(),
  /** Whether its booking fell through, so that its payment is to be given back. */
  refundDue: z.boolean(),
  createdAt: instantSchema,
});
export type Order = z.output<typeof orderSchema>;

export function isLaterStatus(next: Order["status"], present: Order["status"]): boolean {
  return ORDER_STATUSES.indexOf(next) > ORDER_STATUSES.indexOf(present);
}

export const bookingSchema = z.object({
  id: idSchema,
  blockId: idSchema,
  title: z.string(),
  slotStart: instantSchema,
  slotEnd: instantSchema,
  name: z.string(),
  email: z.string(),
  status: z.enum(BOOKING_STATUSES),
  order: orderSchema.nullable(),
});
export type Booking = z.output<typeof bookingSchema>;
