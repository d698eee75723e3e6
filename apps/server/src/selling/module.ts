import { acceptFormPosts, isFormPost } from "../http/form-posts";
import type { Module } from "../module";
import { limitPublicWrites } from "../visits/rate-limits";
import { visitorOf } from "../visits/visitor";
import { takenRanges } from "./availability";
import { createBooking } from "./bookings";
import { cancelBooking } from "./cancel-bookings";
import { connectPayments, disconnectPayments, paymentSetup } from "./connect";
import { listBookings, listOrders } from "./lists";
import { createOrder } from "./orders";
import { addProviderWebhook } from "./provider-webhook";
import { addReceipts } from "./receipts";
import { sweepOrders } from "./sweep";

/** A tip that the visitor typed wins over the suggestion that is ticked. */
function checkoutFrom(controls: URLSearchParams): object {
  const values = Object.fromEntries(controls);
  return { ...values, amount: values.amount?.trim() || values.suggested || "", values };
}

export const sellingModule: Module = {
  jobs: [sweepOrders],
  routes({ on, app }, context) {
    const fromThePage = acceptFormPosts(app, context, checkoutFrom);
    addReceipts(app, context);
    addProviderWebhook(app, context);

    on("getPayments", async ({ caller }) => ({
      account: await paymentSetup(context, caller.userId),
    }));
    on("connectPayments", ({ caller, body }) => connectPayments(context, caller.userId, body));
    on("disconnectPayments", ({ caller }) => disconnectPayments(context, caller.userId));
    on(
      "createOrder",
      async ({ body, request, reply }) => {
        limitPublicWrites(context, visitorOf(context, request, body.blockId));
        const order = await createOrder(context, body);
        return isFormPost(request) ? reply.redirect(order.payUrl, 303) : order;
      },
      fromThePage,
    );
    on(
      "createBooking",
      async ({ body, request, reply }) => {
        limitPublicWrites(context, visitorOf(context, request, body.blockId));
        const isForm = isFormPost(request);
        const booked = await createBooking(context, body, { mayResume: isForm });
        return isForm ? reply.redirect(booked.payUrl ?? booked.receiptUrl, 303) : booked;
      },
      fromThePage,
    );
    on("listOrders", ({ member, query }) => listOrders(context, member.pageId, query.cursor));
    on("listBookings", ({ member, query }) => listBookings(context, member.pageId, query));
    on("cancelBooking", ({ member, params }) =>
      cancelBooking(context, member.pageId, params.bookingId),
    );
    on("getTakenTimes", async ({ member }) => ({
      taken: (await takenRanges(context, member.pageId)).taken,
    }));
  },
};
