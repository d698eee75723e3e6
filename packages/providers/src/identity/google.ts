import type { ClientIds } from "@fingerpost/rules/accounts";

import { type IdentityVerifier, identityVerifier } from "./verifier";

export const GOOGLE_ISSUER = "https://accounts.google.com";
export const GOOGLE_KEYS_URL = "https://www.googleapis.com/oauth2/v3/certs";

export function googleIdentity(options: {
  clientIds: ClientIds;
  keysUrl: string;
}): IdentityVerifier {
  return identityVerifier({
    ...options,
    names: [GOOGLE_ISSUER, "accounts.google.com"],
    // Google hosts Gmail and Workspace addresses. Any other was checked once, and may have changed hands.
    vouchesFor: (email, { hd }) => email.endsWith("@gmail.com") || Boolean(hd),
  });
}
