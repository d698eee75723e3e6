import { APP_STORE_URLS, appStore } from "@fingerpost/providers/stores/app-store";
import { GOOGLE_PLAY_URLS, googlePlay } from "@fingerpost/providers/stores/google-play";
import type { Store } from "@fingerpost/providers/stores/store";
import type { StoreId } from "@fingerpost/rules/plans";
import * as z from "zod";

import { allOrNone, privateKeySchema, type SettingsOf } from "../settings-shape";

export const planSettings = {
  APP_STORE_BUNDLE_ID: z.string().optional(),
  APP_STORE_ISSUER_ID: z.string().optional(),
  APP_STORE_KEY_ID: z.string().optional(),
  APP_STORE_KEY: privateKeySchema.optional(),
  GOOGLE_PLAY_PACKAGE: z.string().optional(),
  GOOGLE_PLAY_ACCOUNT: z.email().optional(),
  GOOGLE_PLAY_KEY: privateKeySchema.optional(),
};

export interface PlanServices {
  stores: Partial<Record<StoreId, Store>>;
}

export function planServices(settings: SettingsOf<typeof planSettings>): PlanServices {
  const apple = allOrNone(settings, [
    "APP_STORE_BUNDLE_ID",
    "APP_STORE_ISSUER_ID",
    "APP_STORE_KEY_ID",
    "APP_STORE_KEY",
  ]);
  const google = allOrNone(settings, [
    "GOOGLE_PLAY_PACKAGE",
    "GOOGLE_PLAY_ACCOUNT",
    "GOOGLE_PLAY_KEY",
  ]);
  return {
    stores: {
      apple:
        apple &&
        appStore({
          baseUrls: APP_STORE_URLS,
          bundleId: apple.APP_STORE_BUNDLE_ID,
          issuerId: apple.APP_STORE_ISSUER_ID,
          keyId: apple.APP_STORE_KEY_ID,
          privateKey: apple.APP_STORE_KEY,
        }),
      google:
        google &&
        googlePlay({
          ...GOOGLE_PLAY_URLS,
          packageName: google.GOOGLE_PLAY_PACKAGE,
          accountEmail: google.GOOGLE_PLAY_ACCOUNT,
          privateKey: google.GOOGLE_PLAY_KEY,
        }),
    },
  };
}
