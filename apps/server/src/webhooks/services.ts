import { createWebhookSender, type WebhookSender } from "@fingerpost/providers/webhooks";

export interface WebhookServices {
  sendWebhook: WebhookSender;
}

export function webhookServices(): WebhookServices {
  return { sendWebhook: createWebhookSender() };
}
