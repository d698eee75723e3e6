import { generateKeyPairSync, randomInt } from "node:crypto";

import type { Receipt } from "@fingerpost/contract/routes/plans";
import { appStore } from "@fingerpost/providers/stores/app-store";
import { googlePlay } from "@fingerpost/providers/stores/google-play";
import { PAID_PLAN_IDS, type PaidPlanId, STORE_IDS, type StoreId } from "@fingerpost/rules/plans";
import { DAY_MS } from "@fingerpost/rules/time";
import { authenticate } from "@fingerpost/server/accounts/authenticate";
import type { PlanServices } from "@fingerpost/server/plans/services";
import Fastify from "fastify";
import type pg from "pg";
import * as z from "zod";

import type { StandIn, StandInOptions } from "./stand-in";
import { addAppStoreApi, addGooglePlayApi, APP_ID } from "./store-apis";
import {
  changePurchases,
  createLedger,
  findPurchases,
  keepPurchase,
  type Purchase,
} from "./store-ledger";

const PERIOD_MS = 30 * DAY_MS;

const orderSchema = z.object({
  plan: z.enum(PAID_PLAN_IDS),
  store: z.enum(STORE_IDS).default("apple"),
});

export interface PlanStandIn extends StandIn<PlanServices> {
  /** While true, both stores answer 503. */
  isDown: boolean;
  buy(accountId: string, plan: PaidPlanId, store: StoreId): Promise<Receipt>;
  purchasesOf(accountId: string): Promise<Purchase[]>;
  /** Renews, expires or refunds all that an account has bought. */
  change(accountId: string, changes: Partial<Purchase>): Promise<void>;
}

/** The real adapters, pointed at both stores' server APIs on loopback. */
export async function startPlanStandIn({ clock }: StandInOptions): Promise<PlanStandIn> {
  let pool: pg.Pool;
  const appleKey = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const googleKey = generateKeyPairSync("rsa", { modulusLength: 2048 });

  const apis = Fastify();
  apis.addHook("onRequest", async (_request, reply) =>
    standIn.isDown ? reply.code(503).send() : undefined,
  );
  addAppStoreApi(apis, { pool: () => pool, clock, key: appleKey });
  addGooglePlayApi(apis, { pool: () => pool, clock, key: googleKey });
  const url = await apis.listen({ host: "127.0.0.1", port: 0 });

  const standIn: PlanStandIn = {
    isDown: false,
    services: {
      stores: {
        apple: appStore({
          baseUrls: [url],
          bundleId: APP_ID,
          issuerId: "ISSUER",
          keyId: "KEY",
          privateKey: appleKey.privateKey,
        }),
        google: googlePlay({
          apiUrl: url,
          tokenUrl: `${url}/token`,
          packageName: APP_ID,
          accountEmail: "billing@fingerpost.example",
          privateKey: googleKey.privateKey,
        }),
      },
    },
    async buy(accountId, plan, store) {
      const receipt = String(randomInt(2 ** 47));
      await keepPurchase(pool, {
        receipt,
        store,
        accountId,
        plan,
        expiresAt: clock().getTime() + PERIOD_MS,
      });
      return { store, receipt };
    },
    purchasesOf: (accountId) => findPurchases(pool, { accountId }),
    change: (accountId, changes) => changePurchases(pool, { accountId }, changes),
    routes(app, context) {
      pool ??= context.db.$client;
      app.addHook("onReady", () => createLedger(pool));
      app.post("/dev/store/purchase", async (request) => {
        const { userId } = await authenticate(context, request);
        const { plan, store } = orderSchema.parse(request.body);
        return standIn.buy(userId, plan, store);
      });
      app.get("/dev/store/purchases", async (request) => {
        const purchases = await standIn.purchasesOf((await authenticate(context, request)).userId);
        return purchases.map(({ store, receipt }) => ({ store, receipt }));
      });
    },
    stop: () => apis.close(),
  };
  return standIn;
}
