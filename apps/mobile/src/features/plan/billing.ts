import type { Receipt } from "@fingerpost/contract/routes/plans";

export interface Offer {
  /** The store's product id, which names the plan: `fingerpost.pro.monthly`. */
  productId: string;
  /** As the store writes it for this person, with its currency. */
  price: string;
  period: "month" | "year";
}

/** The device's store. An entry point that hands in none makes a build where plans can't be bought. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  /** Tells the store `accountId`, which ties the purchase to it. Gives null when the buyer backs out. */
  purchase(offer: Offer, accountId: string): Promise<Receipt | null>;
  /** The receipts of whoever is signed in to the store. */
  restore(accountId: string): Promise<Receipt[]>;
}
