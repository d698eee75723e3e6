import type { KeyObject } from "node:crypto";

import type { ClientIds } from "@fingerpost/rules/accounts";
import { SECOND_MS } from "@fingerpost/rules/time";
import axios from "axios";
import { SignJWT } from "jose";
import * as z from "zod";

import { type IdentityVerifier, identityVerifier } from "./verifier";

export const APPLE_ISSUER = "https://appleid.apple.com";
const TIMEOUT_MS = 10 * SECOND_MS;

interface AppleGrant {
  clientId: string;
  refreshToken: string;
}

export interface AppleIdentity extends IdentityVerifier {
  exchangeCode(clientId: string, code: string): Promise<AppleGrant>;
  revoke(grant: AppleGrant): Promise<void>;
}

interface AppleOptions {
  baseUrl: string;
  clientIds: ClientIds;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

const tokensSchema = z.object({ refresh_token: z.string() });

export function appleIdentity({ baseUrl, clientIds, ...signer }: AppleOptions): AppleIdentity {
  const http = axios.create({ baseURL: baseUrl, timeout: TIMEOUT_MS, proxy: false });

  async function post(
    path: string,
    clientId: string,
    fields: Record<string, string>,
  ): Promise<unknown> {
    const secret = await new SignJWT({ iss: signer.teamId, sub: clientId, aud: APPLE_ISSUER })
      .setProtectedHeader({ alg: "ES256", kid: signer.keyId })
      .setIssuedAt()
      .setExpirationTime("5 minutes")
      .sign(signer.privateKey);
    const form = new URLSearchParams({ ...fields, client_id: clientId, client_secret: secret });
    return (await http.post(path, form)).data;
  }

  return {
    ...identityVerifier({
      names: [APPLE_ISSUER],
      keysUrl: `${baseUrl}/auth/keys`,
      clientIds,
      vouchesFor: () => true,
    }),
    async exchangeCode(clientId, code) {
      const tokens = await post("/auth/token", clientId, {
        code,
        grant_type: "authorization_code",
      });
      return { clientId, refreshToken: tokensSchema.parse(tokens).refresh_token };
    },
    async revoke({ clientId, refreshToken }) {
      await post("/auth/revoke", clientId, {
        token: refreshToken,
        token_type_hint: "refresh_token",
      });
    },
  };
}
