import type { SettingsOf } from "../settings-shape";

export const planSettings = {};

export interface PlanServices {}

export function planServices(_settings: SettingsOf<typeof planSettings>): PlanServices {
  return {};
}
