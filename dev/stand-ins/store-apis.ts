import type { KeyObject } from "node:crypto";

import formBody from "@fastify/formbody";
import type { StoreId } from "@fingerpost/rules/plans";
import type { FastifyInstance } from "fastify";
import { jwtVerify, SignJWT } from "jose";
import type pg from "pg";

import { changePurchases, findPurchases, type Purchase } from "./store-ledger";

export const APP_ID = "example.fingerpost";
const ACCESS_TOKEN = "play-access-token";

interface StoreOptions {
  pool: () => pg.Pool;
  clock: () => Date;
  /** The key that the store gave the operator. */
  key: { publicKey: KeyObject; privateKey: KeyObject };
}

type ByReceipt = { Params: { receipt: string } };

/** All that the buyer of this receipt has bought in its store, oldest first. */
async function historyOf(pool: pg.Pool, store: StoreId, receipt: string): Promise<Purchase[]> {
  const [purchase] = await findPurchases(pool, { store, receipt });
  return purchase ? findPurchases(pool, { store, accountId: purchase.accountId }) : [];
}

/** In the App Store, a change of plan continues the same subscription. */
export function addAppStoreApi(app: FastifyInstance, { pool, clock, key }: StoreOptions): void {
  const signed = (claims: Record<string, unknown>): Promise<string> =>
    new SignJWT(claims).setProtectedHeader({ alg: "ES256" }).sign(key.privateKey);

  app.get<ByReceipt>("/inApps/v1/subscriptions/:receipt", async ({ headers, params }, reply) => {
    const token = headers.authorization?.replace("Bearer ", "") ?? "";
    await jwtVerify(token, key.publicKey, {
      audience: "appstoreconnect-v1",
      requiredClaims: ["iss", "bid", "exp"],
    });
    const history = await historyOf(pool(), "apple", params.receipt);
    const latest = history.at(-1);
    if (!latest)
      return reply
        .code(404)
        .send({ errorCode: 4_040_010, errorMessage: "Transaction id not found." });

    const unlessRefunded = latest.expiresAt > clock().getTime() ? 1 : 2;
    const last = {
      originalTransactionId: history[0]?.receipt,
      status: latest.refunded ? 5 : unlessRefunded,
      signedTransactionInfo: await signed({
        productId: `fingerpost.${latest.plan}.monthly`,
        expiresDate: latest.expiresAt,
        appAccountToken: latest.accountId,
      }),
      signedRenewalInfo: await signed({ autoRenewStatus: 1 }),
    };
    return { environment: "Sandbox", bundleId: APP_ID, data: [{ lastTransactions: [last] }] };
  });
}

/** In Google Play, a change of plan makes a new subscription that names the one before. */
export function addGooglePlayApi(app: FastifyInstance, { pool, clock, key }: StoreOptions): void {
  const purchases = `/androidpublisher/v3/applications/${APP_ID}/purchases`;

  app.register(formBody);
  app.post<{ Body: { assertion: string } }>("/token", async ({ body }) => {
    await jwtVerify(body.assertion, key.publicKey, {
      requiredClaims: ["iss", "aud", "scope", "exp"],
    });
    return { access_token: ACCESS_TOKEN, token_type: "Bearer", expires_in: 3599 };
  });

  app.get<ByReceipt>(
    `${purchases}/subscriptionsv2/tokens/:receipt`,
    async ({ headers, params }, reply) => {
      const refuse = (code: number, message: string): unknown =>
        reply.code(code).send({ error: { code, message } });
      if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`)
        return refuse(401, "Invalid Credentials");
      const history = await historyOf(pool(), "google", params.receipt);
      const index = history.findIndex(({ receipt }) => receipt === params.receipt);
      const purchase = history[index];
      if (!purchase) return refuse(400, "Invalid Value");

      const isActive = !purchase.refunded && purchase.expiresAt > clock().getTime();
      return {
        subscriptionState: `SUBSCRIPTION_STATE_${isActive ? "ACTIVE" : "EXPIRED"}`,
        acknowledgementState: `ACKNOWLEDGEMENT_STATE_${purchase.acknowledged ? "ACKNOWLEDGED" : "PENDING"}`,
        lineItems: [
          { productId: `fingerpost.${purchase.plan}`, expiryTime: new Date(purchase.expiresAt) },
        ],
        linkedPurchaseToken: history[index - 1]?.receipt,
        externalAccountIdentifiers: { obfuscatedExternalAccountId: purchase.accountId },
      };
    },
  );

  app.post<ByReceipt>(
    `${purchases}/subscriptions/:product/tokens/:receipt(^\\d+)::acknowledge`,
    async ({ params }, reply) => {
      await changePurchases(pool(), { receipt: params.receipt }, { acknowledged: true });
      return reply.code(204).send();
    },
  );
}
