import {
  APPLE_ISSUER,
  type AppleIdentity,
  appleIdentity,
} from "@fingerpost/providers/identity/apple";
import { GOOGLE_KEYS_URL, googleIdentity } from "@fingerpost/providers/identity/google";
import type { IdentityVerifier } from "@fingerpost/providers/identity/verifier";
import * as z from "zod";

import { allOrNone, privateKeySchema, type SettingsOf } from "../settings-shape";

export const accountSettings = {
  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  GOOGLE_ANDROID_CLIENT_ID: z.string().optional(),
  APPLE_SIGN_IN_BUNDLE_ID: z.string().optional(),
  APPLE_SIGN_IN_SERVICES_ID: z.string().optional(),
  APPLE_SIGN_IN_TEAM_ID: z.string().optional(),
  APPLE_SIGN_IN_KEY_ID: z.string().optional(),
  APPLE_SIGN_IN_KEY: privateKeySchema.optional(),
};
type AccountSettings = SettingsOf<typeof accountSettings>;

export interface AccountServices {
  identity: { google?: IdentityVerifier; apple?: AppleIdentity };
}

function google(settings: AccountSettings): IdentityVerifier | undefined {
  const clientIds = {
    web: settings.GOOGLE_WEB_CLIENT_ID,
    ios: settings.GOOGLE_IOS_CLIENT_ID,
    android: settings.GOOGLE_ANDROID_CLIENT_ID,
  };
  if (!Object.values(clientIds).some(Boolean)) return undefined;
  return googleIdentity({ clientIds, keysUrl: GOOGLE_KEYS_URL });
}

function apple(settings: AccountSettings): AppleIdentity | undefined {
  const { APPLE_SIGN_IN_BUNDLE_ID: ios, APPLE_SIGN_IN_SERVICES_ID: web } = settings;
  const given = allOrNone(settings, [
    web ? "APPLE_SIGN_IN_SERVICES_ID" : "APPLE_SIGN_IN_BUNDLE_ID",
    "APPLE_SIGN_IN_TEAM_ID",
    "APPLE_SIGN_IN_KEY_ID",
    "APPLE_SIGN_IN_KEY",
  ]);
  if (!given) return undefined;
  return appleIdentity({
    baseUrl: APPLE_ISSUER,
    clientIds: { ios, web, android: web },
    teamId: given.APPLE_SIGN_IN_TEAM_ID,
    keyId: given.APPLE_SIGN_IN_KEY_ID,
    privateKey: given.APPLE_SIGN_IN_KEY,
  });
}

export function accountServices(settings: AccountSettings): AccountServices {
  return { identity: { google: google(settings), apple: apple(settings) } };
}
