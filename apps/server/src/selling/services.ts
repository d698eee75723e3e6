import type { SettingsOf } from "../settings-shape";

export const sellingSettings = {};

export interface SellingServices {}

export function sellingServices(_settings: SettingsOf<typeof sellingSettings>): SellingServices {
  return {};
}
