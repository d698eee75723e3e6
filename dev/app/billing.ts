import type { Receipt } from "@fingerpost/contract/routes/plans";
import type { Billing } from "@fingerpost/mobile/src/features/plan/billing";
import { tokenOf } from "@fingerpost/mobile/src/lib/session";
import { planOfProduct, PLANS } from "@fingerpost/rules/plans";
import { confirm } from "@fingerpost/ui";
import axios, { type AxiosInstance } from "axios";

/** Buys from the stand-in store, with a dialog in place of the store's own sheet. */
export function standInBilling(apiUrl: string): Billing {
  const storeFor = (accountId: string): AxiosInstance =>
    axios.create({
      baseURL: `${apiUrl}/dev/store`,
      headers: { Authorization: `Bearer ${tokenOf(accountId)}` },
    });

  return {
    getOffers: async () => [
      { productId: "fingerpost.starter.monthly", price: "₹149", period: "month" },
      { productId: "fingerpost.pro.monthly", price: "₹399", period: "month" },
      { productId: "fingerpost.premium.monthly", price: "₹799", period: "month" },
    ],
    async purchase({ productId, price, period }, accountId) {
      const plan = planOfProduct(productId) ?? "free";
      const agreed = await confirm({
        title: "Development store",
        message: `${PLANS[plan].name} for ${price} a ${period}. No money is taken.`,
        confirmLabel: "Subscribe",
      });
      return agreed ? (await storeFor(accountId).post<Receipt>("/purchase", { plan })).data : null;
    },
    restore: async (accountId) => (await storeFor(accountId).get<Receipt[]>("/purchases")).data,
  };
}
