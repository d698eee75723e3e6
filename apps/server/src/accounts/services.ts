import { createPrivateKey } from "node:crypto";

import {
  APPLE_ISSUER,
  type AppleIdentity,
  appleIdentity,
} from "@fingerpost/providers/identity/apple";
import { GOOGLE_KEYS_URL, googleIdentity } from "@fingerpost/providers/identity/google";
import type { IdentityVerifier } from "@fingerpost/providers/identity/verifier";
import * as z from "zod";

import type { SettingsOf } from "../settings-shape";
import { StartError } from "../start-error";

const privateKeySchema = z.string().transform((pem, check) => {
  try {
    return createPrivateKey(pem.replaceAll("\\n", "\n"));
  } catch {
    check.addIssue("must be the text of a private key file");
    return z.NEVER;
  }
});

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

function apple({
  APPLE_SIGN_IN_BUNDLE_ID: ios,
  APPLE_SIGN_IN_SERVICES_ID: web,
  APPLE_SIGN_IN_TEAM_ID: teamId,
  APPLE_SIGN_IN_KEY_ID: keyId,
  APPLE_SIGN_IN_KEY: privateKey,
}: AccountSettings): AppleIdentity | undefined {
  if (!ios && !web) return undefined;
  if (!teamId || !keyId || !privateKey) {
    throw new StartError(
      "Sign-in with Apple also needs APPLE_SIGN_IN_TEAM_ID, APPLE_SIGN_IN_KEY_ID and APPLE_SIGN_IN_KEY.",
    );
  }
  const clientIds = { ios, web, android: web };
  return appleIdentity({ baseUrl: APPLE_ISSUER, clientIds, teamId, keyId, privateKey });
}

export function accountServices(settings: AccountSettings): AccountServices {
  return { identity: { google: google(settings), apple: apple(settings) } };
}
