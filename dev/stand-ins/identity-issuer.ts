import { generateKeyPairSync, type KeyObject } from "node:crypto";

import formBody from "@fastify/formbody";
import { APPLE_ISSUER } from "@fingerpost/providers/identity/apple";
import { GOOGLE_ISSUER } from "@fingerpost/providers/identity/google";
import type { IdentityProvider } from "@fingerpost/rules/accounts";
import Fastify from "fastify";
import { exportJWK, generateKeyPair, type JWTPayload, jwtVerify, SignJWT } from "jose";

const ISSUERS = { google: GOOGLE_ISSUER, apple: APPLE_ISSUER };
const TOKEN_SECONDS = 600;

export interface IdentityIssuer {
  url: string;
  /** The key that Apple would have given the operator. */
  appleKey: KeyObject;
  /** The authorization codes whose tokens have been revoked. */
  revokedCodes: string[];
  /** A token as the provider would sign it, but for what `claims` says. */
  sign(provider: IdentityProvider, claims: JWTPayload): Promise<string>;
  stop(): Promise<void>;
}

type AppleForm = {
  Body: { client_id: string; client_secret: string; code: string; token: string };
};

/** The server-to-server side of Google and Apple, on loopback: a key set, and Apple's tokens. */
export async function startIdentityIssuer(clock: () => Date): Promise<IdentityIssuer> {
  // An RSA key is slow to make, and most runs never need one.
  let made: ReturnType<typeof generateKeyPair> | undefined;
  const signingKeys = (): ReturnType<typeof generateKeyPair> => (made ??= generateKeyPair("RS256"));
  const operator = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const revokedCodes: string[] = [];

  async function checkClient({ client_id, client_secret }: AppleForm["Body"]): Promise<void> {
    await jwtVerify(client_secret, operator.publicKey, {
      audience: APPLE_ISSUER,
      subject: client_id,
    });
  }

  const app = Fastify().register(formBody);
  app.get("/auth/keys", async () => ({ keys: [await exportJWK((await signingKeys()).publicKey)] }));
  app.post<AppleForm>("/auth/token", async ({ body }) => {
    await checkClient(body);
    return { refresh_token: `refresh:${body.code}` };
  });
  app.post<AppleForm>("/auth/revoke", async ({ body }) => {
    await checkClient(body);
    revokedCodes.push(body.token.slice("refresh:".length));
    return "";
  });

  return {
    url: await app.listen({ host: "127.0.0.1", port: 0 }),
    appleKey: operator.privateKey,
    revokedCodes,
    async sign(provider, claims) {
      const iat = Math.floor(clock().getTime() / 1000);
      const usual = { iss: ISSUERS[provider], iat, exp: iat + TOKEN_SECONDS, email_verified: true };
      return new SignJWT({ ...usual, ...claims })
        .setProtectedHeader({ alg: "RS256" })
        .sign((await signingKeys()).privateKey);
    },
    stop: () => app.close(),
  };
}
