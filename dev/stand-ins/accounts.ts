import { appleIdentity } from "@fingerpost/providers/identity/apple";
import { googleIdentity } from "@fingerpost/providers/identity/google";
import type { AccountServices } from "@fingerpost/server/accounts/services";

import { type IdentityIssuer, startIdentityIssuer } from "./identity-issuer";
import { addIdentityPages } from "./identity-pages";
import type { StandIn, StandInOptions } from "./stand-in";

export interface AccountStandIn extends StandIn<AccountServices> {
  issuer: IdentityIssuer;
}

/** The real verifiers, pointed at an issuer of our own. */
export async function startAccountStandIn({ clock }: StandInOptions): Promise<AccountStandIn> {
  const issuer = await startIdentityIssuer(clock);
  const google = googleIdentity({
    keysUrl: `${issuer.url}/auth/keys`,
    clientIds: { web: "google-web", ios: "google-ios", android: "google-android" },
  });
  const apple = appleIdentity({
    baseUrl: issuer.url,
    clientIds: { web: "apple-web", ios: "apple-ios", android: "apple-web" },
    teamId: "TEAM",
    keyId: "KEY",
    privateKey: issuer.appleKey,
  });
  return {
    issuer,
    services: { identity: { google, apple } },
    routes: (app) => addIdentityPages(app, issuer),
    stop: issuer.stop,
  };
}
