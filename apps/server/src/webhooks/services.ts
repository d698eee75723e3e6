import type { SettingsOf } from "../settings-shape";

export const webhookSettings = {};

export interface WebhookServices {}

export function webhookServices(_settings: SettingsOf<typeof webhookSettings>): WebhookServices {
  return {};
}
