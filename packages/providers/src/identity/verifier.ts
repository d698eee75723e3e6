import type { ClientIds } from "@fingerpost/rules/accounts";
import { emailSchema } from "@fingerpost/rules/text";
import { createRemoteJWKSet, errors, type JWTPayload, jwtVerify } from "jose";
import * as z from "zod";

const CLOCK_TOLERANCE_SECONDS = 60;

export interface Identity {
  subject: string;
  clientId: string;
  /** Null when the token names no address, or one that the provider never confirmed. */
  email: string | null;
  /** Whether the provider knows that the address is still this person's. */
  vouchesForEmail: boolean;
}

export interface IdentityVerifier {
  clientIds: ClientIds;
  /** Null for a token that fails any check. Rejects when the provider's keys can't be fetched. */
  verify(idToken: string, expected: { nonce: string; now: Date }): Promise<Identity | null>;
}

interface Issuer {
  names: string[];
  keysUrl: string;
  clientIds: ClientIds;
  vouchesFor(email: string, claims: JWTPayload): boolean;
}

const claimsSchema = z.looseObject({
  sub: z.string().min(1),
  aud: z.string(),
  exp: z.number(),
  nonce: z.string(),
  email: emailSchema.nullable().catch(null),
  // Apple sends it as a boolean or as a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
});

const KEY_SET_FAILURES = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

export function identityVerifier(issuer: Issuer): IdentityVerifier {
  const keys = createRemoteJWKSet(new URL(issuer.keysUrl));
  return {
    clientIds: issuer.clientIds,
    async verify(idToken, { nonce, now }) {
      const token = await jwtVerify(idToken, keys, {
        algorithms: ["RS256"],
        issuer: issuer.names,
        audience: Object.values(issuer.clientIds).filter(Boolean),
        currentDate: now,
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      }).catch((error: unknown) => {
        if (error instanceof errors.JOSEError && !KEY_SET_FAILURES.includes(error.code))
          return null;
        throw error;
      });
      const claims = claimsSchema.safeParse(token?.payload).data;
      if (claims?.nonce !== nonce) return null;
      const email = claims.email_verified ? claims.email : null;
      const vouchesForEmail = email !== null && issuer.vouchesFor(email, claims);
      return { subject: claims.sub, clientId: claims.aud, email, vouchesForEmail };
    },
  };
}
