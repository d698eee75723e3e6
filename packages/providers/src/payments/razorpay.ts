import { createHmac, timingSafeEqual } from "node:crypto";

import type { PaymentKeys } from "@fingerpost/rules/selling";
import { SECOND_MS } from "@fingerpost/rules/time";
import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";
import * as z from "zod";

import { PaymentError, type PaymentProvider } from "./provider";

const TIMEOUT_MS = 10 * SECOND_MS;

const newLinkSchema = z.object({ id: z.string(), short_url: z.url({ protocol: /^https?$/ }) });
const linkSchema = z.object({
  status: z.string(),
  amount_paid: z.int(),
  currency: z.string(),
  payments: z.array(z.object({ payment_id: z.string(), status: z.string() })).nullish(),
});
const paymentSchema = z.object({ status: z.string() });
const errorSchema = z.object({ error: z.object({ description: z.string() }) });
const entitySchema = z.object({ entity: z.object({ id: z.string() }) }).optional();
const eventSchema = z.object({
  payload: z.object({ payment_link: entitySchema, payment: entitySchema }),
});

function failure(response?: AxiosResponse): PaymentError {
  const reason = errorSchema.safeParse(response?.data).data?.error.description;
  if (!response || !reason || response.status === 429 || response.status >= 500) {
    return new PaymentError("unreachable", reason ?? "Razorpay could not be reached.");
  }
  // Wrong keys are documented both as 401 and as 400.
  const isKeys = response.status === 401 || /api (key|secret)|authentication failed/i.test(reason);
  return new PaymentError(isKeys ? "badKeys" : "refused", reason);
}

const readWebhook: PaymentProvider["readWebhook"] = (secret, body, headers) => {
  const expected = createHmac("sha256", secret).update(body).digest();
  const given = Buffer.from(String(headers["x-razorpay-signature"]), "hex");
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) return null;
  const payload = eventSchema.safeParse(JSON.parse(body.toString())).data?.payload;
  return { linkId: payload?.payment_link?.entity.id, paymentId: payload?.payment?.entity.id };
};

export function razorpay(baseURL = "https://api.razorpay.com/v1"): PaymentProvider {
  const http = axios.create({
    baseURL,
    timeout: TIMEOUT_MS,
    maxRedirects: 0,
    validateStatus: null,
  });

  async function call<Answer>(
    { keyId, keySecret }: PaymentKeys,
    schema: z.ZodType<Answer>,
    request: AxiosRequestConfig,
  ): Promise<Answer> {
    const auth = { username: keyId, password: keySecret };
    const response = await http.request({ ...request, auth }).catch(() => undefined);
    const answer = schema.safeParse(response?.data);
    if (response && response.status < 300 && answer.success) return answer.data;
    throw failure(response);
  }

  return {
    async checkKeys(keys) {
      await call(keys, z.object({}), { url: "/orders", params: { count: 1 } });
    },

    async createLink(keys, link) {
      const data = {
        amount: link.amountMinor,
        currency: link.currency,
        description: link.description,
        reference_id: link.reference,
        customer: { email: link.email },
        notify: { email: false, sms: false },
        reminder_enable: false,
        expire_by: Math.floor(link.expiresAt.getTime() / SECOND_MS),
        callback_url: link.returnUrl,
        callback_method: "get",
      };
      const made = await call(keys, newLinkSchema, { method: "POST", url: "/payment_links", data });
      return { id: made.id, url: made.short_url };
    },

    async readLink(keys, id) {
      const link = await call(keys, linkSchema, { url: `/payment_links/${id}` });
      const taken = link.payments?.find(({ status }) => ["captured", "refunded"].includes(status));
      if (!taken) {
        return { status: ["expired", "cancelled"].includes(link.status) ? "failed" : "created" };
      }
      // A link stays "paid" after a refund; only its payment tells.
      const payment = await call(keys, paymentSchema, { url: `/payments/${taken.payment_id}` });
      return {
        status: payment.status === "refunded" ? "refunded" : "paid",
        paymentId: taken.payment_id,
        amountMinor: link.amount_paid,
        currency: link.currency,
      };
    },

    async cancelLink(keys, id) {
      const request = { method: "POST", url: `/payment_links/${id}/cancel`, data: {} };
      await call(keys, z.object({}), request).catch((error: PaymentError) => {
        if (error.kind !== "refused") throw error;
      });
    },

    async refund(keys, paymentId, reference) {
      await call(keys, z.object({}), {
        method: "POST",
        url: `/payments/${paymentId}/refund`,
        headers: { "X-Refund-Idempotency": reference },
        data: {},
      });
    },

    readWebhook,
  };
}
