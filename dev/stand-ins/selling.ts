import { createHmac } from "node:crypto";

import formBody from "@fastify/formbody";
import { orders } from "@fingerpost/database/schema/selling";
import { razorpay } from "@fingerpost/providers/payments/razorpay";
import type { Currency } from "@fingerpost/rules/currencies";
import { formatMoney } from "@fingerpost/rules/money";
import type { Context } from "@fingerpost/server/context";
import { providerWebhookOf } from "@fingerpost/server/selling/provider-webhook";
import type { SellingServices } from "@fingerpost/server/selling/services";
import { eq } from "drizzle-orm";
import type { FastifyInstance, FastifyReply } from "fastify";

import { escaped, sendPage } from "./plain-page";
import { type Conditions, razorpayApi } from "./razorpay-api";
import { asPaid, type Link, openLedger, paymentOf } from "./razorpay-ledger";
import type { StandIn, StandInOptions } from "./stand-in";

const PAY_PAGES = "/dev/pay";

export interface SellingStandIn extends StandIn<SellingServices> {
  conditions: Conditions;
  linkAt(payUrl: string): Promise<Link>;
  /** Takes a payment, even on a closed link as a late bank does, and tells nobody. */
  capture(payUrl: string, changes?: Partial<Link>): Promise<Link>;
  /** Refunds as the seller would in the dashboard, and tells nobody. */
  refund(payUrl: string): Promise<Link>;
  /** Gives the status of the answer. */
  sendWebhook(payUrl: string, event: string, to?: { url: string; secret: string }): Promise<number>;
}

function sign(secret: string, text: string): string {
  return createHmac("sha256", secret).update(text).digest("hex");
}

function callbackOf(link: Link): string {
  const fields = {
    razorpay_payment_link_id: link.id,
    razorpay_payment_link_reference_id: link.reference_id,
    razorpay_payment_link_status: link.status,
    razorpay_payment_id: link.payments?.[0]?.payment_id ?? "",
  };
  const razorpay_signature = sign(link.key_secret, Object.values(fields).join("|"));
  return `${link.callback_url}?${new URLSearchParams({ ...fields, razorpay_signature })}`;
}

function sendPayPage(reply: FastifyReply, link: Link, notice = ""): FastifyReply {
  const price = formatMoney({ amountMinor: link.amount, currency: link.currency as Currency });
  const choice =
    link.status === "created"
      ? `<form method="post"><p>${notice}</p><p><button name="outcome" value="paid">Pay</button> <button name="outcome" value="failed">Fail</button></p></form>`
      : `<p>This link is ${link.status}.</p>`;
  const content = `<article><h2>${escaped(link.description)}</h2>${price}${choice}</article>`;
  return sendPage(
    reply,
    "Payment",
    `This page stands in for Razorpay's. No money moves.${content}`,
  );
}

/** A server on loopback that the real adapter talks to, and a pay page with an address that lasts. */
export async function startSellingStandIn({
  publicUrl,
  clock,
}: StandInOptions): Promise<SellingStandIn> {
  let host: { app: FastifyInstance; context: Context };
  const ledger = openLedger(() => host.context.db.$client, clock);
  const conditions = { isDown: false, revokedKeys: new Set<string>() };
  const api = razorpayApi(ledger, conditions, publicUrl + PAY_PAGES, clock);
  const apiUrl = await api.listen({ host: "127.0.0.1", port: 0 });

  async function linkAt(payUrl: string): Promise<Link> {
    const link = await ledger.find({ id: /plink_\w+/.exec(payUrl)?.[0] ?? "" });
    if (!link) throw Object.assign(new Error("No such payment link"), { statusCode: 404 });
    return link;
  }

  /** As if every seller had entered their webhook in the dashboard. */
  const sendWebhook: SellingStandIn["sendWebhook"] = async (payUrl, event, to) => {
    const { key_secret: _secret, ...entity } = await linkAt(payUrl);
    const [order] = await host.context.db
      .select()
      .from(orders)
      .where(eq(orders.id, entity.reference_id));
    const { url, secret } = to ?? providerWebhookOf(host.context, order?.sellerId ?? "");
    const payload = {
      payment: { entity: paymentOf(entity) },
      ...(event.startsWith("payment_link.") && { payment_link: { entity } }),
    };
    const body = JSON.stringify({
      entity: "event",
      event,
      contains: Object.keys(payload),
      payload,
    });
    const headers = {
      "content-type": "application/json",
      "x-razorpay-signature": sign(secret, body),
    };
    return (await host.app.inject({ method: "POST", url, headers, body })).statusCode;
  };

  return {
    services: { payments: razorpay(`${apiUrl}/v1`) },
    routes(app, context) {
      host ??= { app, context };
      app.addHook("onReady", ledger.create);
      app.register(formBody);
      app.get(`${PAY_PAGES}/:id`, async ({ url }, reply) => sendPayPage(reply, await linkAt(url)));
      app.post<{ Body?: { outcome?: string } }>(
        `${PAY_PAGES}/:id`,
        async ({ url, body }, reply) => {
          const link = await linkAt(url);
          if (link.status !== "created") return sendPayPage(reply, link);
          if (body?.outcome !== "paid") {
            await sendWebhook(url, "payment.failed");
            return sendPayPage(reply, link, "The payment failed. You can try again.");
          }
          const paid = await ledger.keep(asPaid(link));
          await sendWebhook(url, "payment_link.paid");
          return reply.redirect(callbackOf(paid), 303);
        },
      );
    },
    conditions,
    linkAt,
    capture: async (payUrl, changes) =>
      ledger.keep({ ...asPaid(await linkAt(payUrl)), ...changes }),
    refund: async (payUrl) => ledger.keep({ ...(await linkAt(payUrl)), refunded: true }),
    sendWebhook,
    stop: () => api.close(),
  };
}
