import { ApiError } from "@fingerpost/contract/errors";
import { orders } from "@fingerpost/database/schema/selling";
import { and, eq, or } from "drizzle-orm";
import type { FastifyInstance } from "fastify";

import type { Context } from "../context";
import { unavailable } from "../http/refusals";
import { keyedHash } from "../secrets";
import { providerFailure } from "./accounts";
import { settleOrder } from "./settle";

/** Derived, so that it stays the same when the seller's keys change. */
export function providerWebhookOf(
  context: Context,
  sellerId: string,
): { url: string; secret: string } {
  return {
    url: `${context.settings.PUBLIC_URL}/payments/webhook/${sellerId}`,
    secret: keyedHash(context, "payment webhook", sellerId),
  };
}

/** A webhook only names an order to ask about: nothing else in it is believed. */
export function addProviderWebhook(app: FastifyInstance, context: Context): void {
  app.register(async (scope) => {
    // The signature is of the body's bytes.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser("*", { parseAs: "buffer" }, (_request, body, done) =>
      done(null, body),
    );

    scope.post<{ Params: { sellerId: string }; Body: Buffer | undefined }>(
      "/payments/webhook/:sellerId",
      async ({ params: { sellerId }, body = Buffer.of(), headers }) => {
        const { secret } = providerWebhookOf(context, sellerId);
        const event = context.services.payments.readWebhook(secret, body, headers);
        if (!event) throw new ApiError(400, "bad_signature", "The signature doesn't match");

        const { linkId = "", paymentId = "" } = event;
        const isNamed = or(eq(orders.providerOrderId, linkId), eq(orders.paymentId, paymentId));
        const [order] = await context.db
          .select()
          .from(orders)
          .where(and(eq(orders.sellerId, sellerId), isNamed));
        const failure = order && (await settleOrder(context, order).catch(providerFailure));
        if (failure?.kind === "unreachable") throw unavailable();
        return {};
      },
    );
  });
}
