import type { Readable } from "node:stream";

import { SECOND_MS } from "@fingerpost/rules/time";
import axios, { type AxiosError } from "axios";
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from "request-filtering-agent";
import { Webhook } from "standardwebhooks";

interface Delivery {
  url: string;
  secret: string;
  /** The same on every try, so that a receiver can drop repeats. */
  id: string;
  sentAt: Date;
  event: { type: string; timestamp: string; data: unknown };
}

export interface DeliveryOutcome {
  delivered: boolean;
  /** For the page's owner. It holds nothing of the answer but its status. */
  message: string;
}

/** Tries one delivery, signed as Standard Webhooks describes. */
export type WebhookSender = (delivery: Delivery) => Promise<DeliveryOutcome>;

interface SenderOptions {
  /** Private addresses that may be reached all the same. */
  allowedAddresses?: string[];
  timeoutMs?: number;
}

function failureMessage({ code = "", message }: AxiosError): string {
  // The filtering agent's errors carry no code.
  if (message.includes("is not allowed")) return "That address is private. Use a public one.";
  if (code === "ERR_CANCELED") return "The receiver took too long to answer.";
  if (code === "ENOTFOUND") return "No server has that name. Check the address.";
  if (/CERT|TLS|SSL|EPROTO/.test(code)) return "The receiver's HTTPS isn't set up properly.";
  return "The receiver can't be reached.";
}

function outcomeOf(status: number): DeliveryOutcome {
  const advice = status >= 300 && status < 400 ? " Redirects aren't followed." : "";
  return { delivered: status < 300, message: `The receiver answered ${status}.${advice}` };
}

export function createWebhookSender(options: SenderOptions = {}): WebhookSender {
  const { allowedAddresses: allowIPAddressList, timeoutMs = 15 * SECOND_MS } = options;
  // The agents check the address that they connect to. A proxy or a redirect would get round them.
  const http = axios.create({
    httpAgent: new RequestFilteringHttpAgent({ allowIPAddressList }),
    httpsAgent: new RequestFilteringHttpsAgent({ allowIPAddressList }),
    proxy: false,
    maxRedirects: 0,
    responseType: "stream",
    decompress: false,
    validateStatus: null,
    headers: { "content-type": "application/json", "user-agent": "Fingerpost-Webhooks" },
  });

  return async ({ url, secret, id, sentAt, event }) => {
    const body = JSON.stringify(event);
    const headers = {
      "webhook-id": id,
      "webhook-timestamp": Math.floor(sentAt.getTime() / SECOND_MS),
      "webhook-signature": new Webhook(secret).sign(id, sentAt, body),
    };
    try {
      const signal = AbortSignal.timeout(timeoutMs);
      const { status, data } = await http.post<Readable>(url, body, { headers, signal });
      data.destroy();
      return outcomeOf(status);
    } catch (error) {
      return { delivered: false, message: failureMessage(error as AxiosError) };
    }
  };
}
