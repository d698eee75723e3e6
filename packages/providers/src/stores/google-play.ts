import type { KeyObject } from "node:crypto";

import { planOfProduct } from "@fingerpost/rules/plans";
import { SignJWT } from "jose";
import * as z from "zod";

import { type Store, storeHttp } from "./store";

export const GOOGLE_PLAY_URLS = {
  apiUrl: "https://androidpublisher.googleapis.com",
  tokenUrl: "https://oauth2.googleapis.com/token",
};

// A cancelled subscription runs to the end of what was paid for.
const GRANTING_STATES = ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"].map(
  (state) => `SUBSCRIPTION_STATE_${state}`,
);

type GooglePlayOptions = typeof GOOGLE_PLAY_URLS & {
  packageName: string;
  accountEmail: string;
  privateKey: KeyObject;
};

const accessSchema = z.object({ access_token: z.string() });

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() })),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
});

async function accessToken({
  tokenUrl,
  accountEmail,
  privateKey,
}: GooglePlayOptions): Promise<string> {
  const scope = "https://www.googleapis.com/auth/androidpublisher";
  const assertion = await new SignJWT({ iss: accountEmail, aud: tokenUrl, scope })
    .setProtectedHeader({ alg: "RS256", typ: "JWT" })
    .setIssuedAt()
    .setExpirationTime("5 minutes")
    .sign(privateKey);
  const form = new URLSearchParams({
    grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer",
    assertion,
  });
  return accessSchema.parse((await storeHttp.post(tokenUrl, form)).data).access_token;
}

/** The Google Play Developer API. A receipt is a purchase token. */
export function googlePlay(options: GooglePlayOptions): Store {
  const baseURL = `${options.apiUrl}/androidpublisher/v3/applications/${options.packageName}/purchases`;
  return {
    async check(token) {
      if (!/^\w[\w.-]*$/.test(token)) return null;
      const call = { baseURL, headers: { Authorization: `Bearer ${await accessToken(options)}` } };
      const { status, data } = await storeHttp.get(`/subscriptionsv2/tokens/${token}`, {
        ...call,
        validateStatus: (code) => [200, 400, 404, 410].includes(code),
      });
      if (status !== 200) return null;

      const purchase = purchaseSchema.parse(data);
      // During a deferred change of plan, the item still to come has no expiry yet.
      const item = purchase.lineItems.find(({ expiryTime }) => expiryTime) ?? purchase.lineItems[0];
      const plan = item && planOfProduct(item.productId);
      if (!plan) return null;
      const isGranting = GRANTING_STATES.includes(purchase.subscriptionState);
      // Google refunds a purchase that is not acknowledged within three days.
      if (isGranting && purchase.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING") {
        await storeHttp.post(
          `/subscriptions/${item.productId}/tokens/${token}:acknowledge`,
          {},
          call,
        );
      }
      return {
        id: token,
        plan,
        activeUntil: isGranting ? (item.expiryTime ?? null) : null,
        accountId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
        replaces: isGranting ? purchase.linkedPurchaseToken : undefined,
      };
    },
  };
}
