import { createWebhookSender, type WebhookSender } from "@fingerpost/providers/webhooks";

import type { SettingsOf } from "../settings-shape";

export const webhookSettings = {};

export interface WebhookServices {
  sendWebhook: WebhookSender;
}

export function webhookServices(_settings?: SettingsOf<typeof webhookSettings>): WebhookServices {
  return { sendWebhook: createWebhookSender() };
}
