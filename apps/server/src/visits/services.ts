import type { SettingsOf } from "../settings-shape";

export const visitSettings = {};

export interface VisitServices {}

export function visitServices(_settings: SettingsOf<typeof visitSettings>): VisitServices {
  return {};
}
