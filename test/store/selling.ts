import type { PaymentAccount } from "@fingerpost/rules/selling";

import { type Handlers, perStore, type State, STORE_URL } from "./core/state";

const accountsOf = perStore(() => new Map<string, PaymentAccount | undefined>());

function keepAccount(state: State, userId: string, account?: PaymentAccount) {
  accountsOf(state).set(userId, account);
  for (const stored of state.pages.values()) {
    const { page } = stored;
    if (page.ownerId !== userId) continue;
    stored.page = {
      ...page,
      paymentsActive: account?.status === "active",
      version: page.version + 1,
    };
  }
}

/** Nobody buys from this store: a test that needs sales puts in its own lists. */
export const handlers: Handlers = {
  getPayments({ state, user }) {
    const account = accountsOf(state).get(user.id);
    const webhook = { url: `${STORE_URL}/payments/webhook/${user.id}`, secret: user.id };
    return { account: account ? { ...account, problem: null, webhook } : null };
  },
  connectPayments({ state, user, body: { keyId, keySecret } }) {
    const account = { keyId, status: keySecret === "wrong" ? "failed" : "active" } as const;
    keepAccount(state, user.id, account);
    return account;
  },
  disconnectPayments: ({ state, user }) => keepAccount(state, user.id),
  listOrders: () => ({ orders: [], nextCursor: null }),
  listBookings: () => ({ bookings: [], nextCursor: null }),
  getTakenTimes: () => ({ taken: [] }),
};
