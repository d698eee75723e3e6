import type { Mail } from "@fingerpost/providers/mail/mailer";
import { formatMoney } from "@fingerpost/rules/money";
import { formatBookedTime } from "@fingerpost/rules/slots";

import { calendarFile } from "./calendar";
import { buyersDelivery, deliveryOf, type Sale } from "./sale";

type Lines = (string | false | null | undefined)[];

/** A subject, an opening line, and what follows the sale's facts. */
type Words = [subject: string, opening: string, ...more: Lines];

function compose(
  sale: Sale,
  timeZone = "UTC",
  [subject, opening, ...more]: Words,
): Omit<Mail, "to"> {
  const { order, booking } = sale;
  const facts: Lines = [
    sale.name,
    booking && formatBookedTime(booking, timeZone),
    order && formatMoney(order),
  ];
  const paragraphs: Lines = [
    order?.isTest && "This is a test order. No real money was paid.",
    opening,
    facts.filter(Boolean).join("\n"),
    ...more,
  ];
  return {
    subject: `${order?.isTest ? "[Test] " : ""}${subject}: ${sale.name}`,
    text: paragraphs.filter(Boolean).join("\n\n"),
  };
}

function toBuyer(sale: Sale, words: Words): Mail[] {
  const link = `Your ${sale.order ? "receipt" : "booking"}: ${sale.receiptUrl}`;
  return [{ to: sale.buyerEmail, ...compose(sale, sale.booking?.timeZone, [...words, link]) }];
}

function toSeller(sale: Sale, words: Words): Mail[] {
  const { sellerEmail: to, buyerEmail: replyTo, page } = sale;
  return to ? [{ to, replyTo, ...compose(sale, page?.timeZone, words) }] : [];
}

function buyerOf({ booking, buyerEmail }: Sale): string {
  return booking ? `${booking.name} (${buyerEmail})` : buyerEmail;
}

function withCalendar(sale: Sale, status: "CONFIRMED" | "CANCELLED", mails: Mail[]): Mail[] {
  const attachments = sale.booking && [calendarFile(sale, sale.booking, status)];
  return mails.map((mail) => ({ ...mail, attachments }));
}

export function confirmedMails(sale: Sale): Mail[] {
  const { booking, pageTitle } = sale;
  const [delivery, given] = [deliveryOf(sale), buyersDelivery(sale)];
  const withheld = delivery && !given && `A real buyer would now get:\n${delivery}`;
  if (booking) {
    return withCalendar(sale, "CONFIRMED", [
      ...toBuyer(sale, ["Booked", `Your booking with ${pageTitle} is confirmed.`, given]),
      ...toSeller(sale, [
        "New booking",
        `${pageTitle} has a booking from ${buyerOf(sale)}.`,
        withheld,
      ]),
    ]);
  }
  return [
    ...toBuyer(sale, ["Receipt", `Thank you. ${pageTitle} has received your payment.`, given]),
    ...toSeller(sale, [
      "New payment",
      `${pageTitle} has a payment from ${buyerOf(sale)}.`,
      withheld,
    ]),
  ];
}

export function cancelledMails(
  sale: Sale,
  refund = "Your payment is being refunded in full.",
): Mail[] {
  const opening = `${sale.pageTitle} has cancelled your booking.`;
  return withCalendar(
    sale,
    "CANCELLED",
    toBuyer(sale, ["Cancelled", opening, sale.order && refund]),
  );
}

/** For a paid booking that is cancelled when there are no working keys to refund it with. */
export function refundByHandMails(sale: Sale): Mail[] {
  return [
    ...cancelledMails(
      sale,
      "Your payment has not been refunded yet. We have asked them to refund it.",
    ),
    ...toSeller(sale, [
      "Refund needed",
      `You cancelled a paid booking by ${buyerOf(sale)} while payments were not connected.`,
      `Refund it in your Razorpay dashboard: ${sale.order?.paymentId}`,
    ]),
  ];
}

export function tooLateMails(sale: Sale): Mail[] {
  const outcome = "arrived when the time was no longer free, so it is being refunded in full.";
  return [
    ...toBuyer(sale, ["Not booked", `Your payment to ${sale.pageTitle} ${outcome}`]),
    ...toSeller(sale, ["Late payment", `A payment from ${buyerOf(sale)} ${outcome}`]),
  ];
}

export function keysFailedMail(to: string): Mail {
  return {
    to,
    subject: "Your Razorpay keys have stopped working",
    text: "Razorpay no longer accepts the keys that you gave Fingerpost, so your paid blocks are hidden from visitors.\n\nTo show them again, enter new keys under Account, then Payments.",
  };
}
