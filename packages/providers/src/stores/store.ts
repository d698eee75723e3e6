import type { PaidPlanId } from "@fingerpost/rules/plans";
import { SECOND_MS } from "@fingerpost/rules/time";
import axios from "axios";

/** What a store says, just now, of one subscription. */
export interface StoreSubscription {
  /** Stays the same through renewals, and serves as a receipt when asking again. */
  id: string;
  plan: PaidPlanId;
  /** When what was paid for ends. Null when it has ended, was refunded or is not paid yet. */
  activeUntil: Date | null;
  /** The account that the app named when buying. */
  accountId?: string;
  /** An earlier subscription that this one took over from. */
  replaces?: string;
}

export interface Store {
  /** Gives null for a receipt that the store doesn't know, and rejects when it can't be asked. */
  check(receipt: string): Promise<StoreSubscription | null>;
}

export const storeHttp = axios.create({ timeout: 15 * SECOND_MS, proxy: false });
