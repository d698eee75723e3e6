import type { PaymentProvider } from "@fingerpost/providers/payments/provider";
import { razorpay } from "@fingerpost/providers/payments/razorpay";

import type { SettingsOf } from "../settings-shape";

export const sellingSettings = {};

export interface SellingServices {
  payments: PaymentProvider;
}

export function sellingServices(_settings: SettingsOf<typeof sellingSettings>): SellingServices {
  return { payments: razorpay() };
}
