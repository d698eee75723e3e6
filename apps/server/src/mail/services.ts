import type { SettingsOf } from "../settings-shape";

export const mailSettings = {};

export interface MailServices {}

export function mailServices(_settings: SettingsOf<typeof mailSettings>): MailServices {
  return {};
}
