/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { Design } from "@fingerpost/rules/design/choices";
import { formatMoney } from "@fingerpost/rules/money";
import type { Booking, Order } from "@fingerpost/rules/selling";
import { formatBookedTime } from "@fingerpost/rules/slots";
import { Fragment, type VNode } from "preact";

import { Notice } from "../parts/notice";
import { plainDocument } from "../plain-document";
import { safeHref } from "../safe-href";
import type { RenderedDocument } from "../scene";

const ASK_AGAIN_SECONDS = 5;

interface Receipt {
  name: string;
  pageTitle: string;
  buyerEmail: string;
  receiptUrl: string;
  order?: Omit<Order, "createdAt"> & {
    payUrl: string;
    paymentId: string | null;
    delivery: string | null;
  };
  booking?: Pick<Booking, "status"> & { slotStart: Date; slotEnd: Date; timeZone: string };
  /** What was bought, once the buyer may have it. */
  delivery: string | null;
  pageUrl?: string;
  design?: Design;
}

function standing({ order, booking, buyerEmail }: Receipt): [title: string, line: string] {
  switch (order?.status) {
    case "created":
      return [
        "Waiting for confirmation",
        "This page changes as soon as Razorpay confirms your payment, and you get an e-mail too.",
      ];
    case "failed":
      return [
        "Payment not completed",
        "If money left your account, Razorpay will either confirm the payment or return it.",
      ];
    case "refunded":
      return [
        "Refunded",
        `${order.blockType === "booking" ? "The booking is cancelled, and your" : "Your"} payment was given back. Banks can take a week to show it.`,
      ];
  }
  if (order?.refundDue) return ["Not booked", "Your payment is being refunded in full."];
  if (booking && booking.status !== "confirmed")
    return ["Booking cancelled", "This time is no longer kept for you."];
  return [booking ? "You’re booked" : "Payment received", `A copy is on its way to ${buyerEmail}.`];
}

function Facts({ name, pageTitle, order, booking }: Receipt): VNode {
  const facts = Object.entries({
    For: name,
    With: pageTitle,
    // The order's own copy of the time outlives the booking.
    When: booking
      ? formatBookedTime(booking, booking.timeZone)
      : order?.blockType === "booking" && order.delivery,
    Amount: order && formatMoney(order),
    Reference: order?.paymentId,
  }).filter(([, value]) => value);
  return (
    <dl class="facts">
      {facts.map(([term, value]) => (
        <Fragment key={term}>
          <dt>{term}</dt>
          <dd dir="auto">{value}</dd>
        </Fragment>
      ))}
    </dl>
  );
}

function NextStep({ order, booking, delivery, receiptUrl }: Receipt): VNode | null {
  if (order?.status === "created")
    return (
      <a class="button quiet" href={safeHref(order.payUrl)}>
        I haven’t paid yet
      </a>
    );
  if (booking?.status === "confirmed")
    return (
      <a class="button" href={`${receiptUrl}/booking.ics`}>
        Add to calendar
      </a>
    );
  if (!delivery || order?.blockType !== "paidLink") return null;
  return (
    <a class="button" href={safeHref(delivery)}>
      Open your link
    </a>
  );
}

export function receiptPage(receipt: Receipt): RenderedDocument {
  const { order, delivery, design, pageUrl } = receipt;
  const [title, line] = standing(receipt);
  return plainDocument({
    title,
    design,
    styles: ["documents/receipt"],
    refreshSeconds: order?.status === "created" ? ASK_AGAIN_SECONDS : undefined,
    children: (
      <>
        <p>{line}</p>
        {order?.isTest && (
          <Notice tone="info">Test order: no real money is paid, and nothing is delivered.</Notice>
        )}
        <Facts {...receipt} />
        {delivery && order?.blockType !== "paidLink" && <Notice tone="info">{delivery}</Notice>}
        <NextStep {...receipt} />
        {pageUrl && (
          <a class="button quiet" href={pageUrl}>
            Back to the page
          </a>
        )}
      </>
    ),
  });
}
