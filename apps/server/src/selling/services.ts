import type { PaymentProvider } from "@fingerpost/providers/payments/provider";
import { razorpay } from "@fingerpost/providers/payments/razorpay";

export interface SellingServices {
  payments: PaymentProvider;
}

export function sellingServices(): SellingServices {
  return { payments: razorpay() };
}
