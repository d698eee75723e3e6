import type { SettingsOf } from "../settings-shape";

export const assistSettings = {};

export interface AssistServices {}

export function assistServices(_settings: SettingsOf<typeof assistSettings>): AssistServices {
  return {};
}
