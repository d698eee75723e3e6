import type { SettingsOf } from "../settings-shape";

export const accountSettings = {};

export interface AccountServices {}

export function accountServices(_settings: SettingsOf<typeof accountSettings>): AccountServices {
  return {};
}
