import type { KeyObject } from "node:crypto";

import { planOfProduct } from "@fingerpost/rules/plans";
import { decodeJwt, SignJWT } from "jose";
import * as z from "zod";

import { type Store, storeHttp, type StoreSubscription } from "./store";

/** Asked in this order. Apple's reviewers and TestFlight buy in the sandbox. */
export const APP_STORE_URLS = [
  "https://api.storekit.apple.com",
  "https://api.storekit-sandbox.apple.com",
];

const ACTIVE = 1;
const IN_GRACE_PERIOD = 4;

interface AppStoreOptions {
  baseUrls: string[];
  bundleId: string;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
}

// These come straight from Apple over TLS, never by way of a device, so the signature adds nothing.
function signed<Payload extends z.ZodObject>(payload: Payload): z.ZodType<z.output<Payload>> {
  return z.string().transform((token) => payload.parse(decodeJwt(token)));
}

const statusSchema = z.object({
  originalTransactionId: z.string(),
  status: z.int(),
  signedTransactionInfo: signed(
    z.object({
      productId: z.string(),
      expiresDate: z.number(),
      appAccountToken: z.string().optional(),
    }),
  ),
  signedRenewalInfo: signed(z.object({ gracePeriodExpiresDate: z.number().optional() })),
});

const statusesSchema = z.object({
  bundleId: z.string(),
  data: z.array(z.object({ lastTransactions: z.array(statusSchema) })),
});

function subscriptionOf(found: z.output<typeof statusSchema>): StoreSubscription | [] {
  const { status, signedTransactionInfo: transaction, signedRenewalInfo: renewal } = found;
  const plan = planOfProduct(transaction.productId);
  if (!plan) return [];
  const endsAt = Math.max(transaction.expiresDate, renewal.gracePeriodExpiresDate ?? 0);
  return {
    id: found.originalTransactionId,
    plan,
    activeUntil: status === ACTIVE || status === IN_GRACE_PERIOD ? new Date(endsAt) : null,
    accountId: transaction.appAccountToken?.toLowerCase(),
  };
}

/** The App Store Server API. A receipt is the id of any of the subscription's transactions. */
export function appStore({ baseUrls, bundleId, ...signer }: AppStoreOptions): Store {
  return {
    async check(transactionId) {
      if (!/^\d{1,30}$/.test(transactionId)) return null;
      const token = await new SignJWT({
        iss: signer.issuerId,
        aud: "appstoreconnect-v1",
        bid: bundleId,
      })
        .setProtectedHeader({ alg: "ES256", kid: signer.keyId, typ: "JWT" })
        .setIssuedAt()
        .setExpirationTime("5 minutes")
        .sign(signer.privateKey);

      for (const baseURL of baseUrls) {
        const { status, data } = await storeHttp.get(`/inApps/v1/subscriptions/${transactionId}`, {
          baseURL,
          headers: { Authorization: `Bearer ${token}` },
          validateStatus: (code) => [200, 400, 404].includes(code),
        });
        if (status !== 200) continue;
        const statuses = statusesSchema.parse(data);
        if (statuses.bundleId !== bundleId) return null;
        const all = statuses.data
          .flatMap((group) => group.lastTransactions)
          .flatMap(subscriptionOf);
        const named = all.find(({ id }) => id === transactionId);
        return named ?? all.find(({ activeUntil }) => activeUntil) ?? all[0] ?? null;
      }
      return null;
    },
  };
}
