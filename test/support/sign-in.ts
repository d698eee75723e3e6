import assert from "node:assert/strict";

import type { SignInStep } from "@fingerpost/contract/routes/accounts";
import type { IdentityProvider } from "@fingerpost/rules/accounts";
import type { JWTPayload } from "jose";

import { checkedApi } from "./checked-api";
import { type TestServer, uniqueName } from "./server";

export const newAddress = (domain = "example.com") => `${uniqueName()}@${domain}`;

export const otherThan = (code: string) => (code === "000000" ? "000001" : "000000");

/** The steps of signing in, for tests that take them one at a time. */
export function signInSteps(server: TestServer) {
  /** Asserts that the step asks for a code, and gives the right answer. */
  async function answerTo(step: SignInStep) {
    assert("challenge" in step, "No code was asked for");
    return { challenge: step.challenge, code: await server.standIns.mail.lastCode(step.sentTo) };
  }

  /** Asserts that the step signed someone in. */
  function sessionOf(step: SignInStep) {
    assert("token" in step, "A code was asked for");
    return { ...step, api: checkedApi(server.url, step.token) };
  }

  return {
    answerTo,
    sessionOf,
    async finish(step: SignInStep) {
      return sessionOf(await server.api.submitCode({ body: await answerTo(step) }));
    },
    /** What the app sends after a provider's sign-in, where the provider hosts the address. */
    async proofFrom(provider: IdentityProvider, email: string, claims: JWTPayload = {}) {
      const { nonce, clientIds } = await server.api.getSignInOptions();
      const usual = { aud: clientIds[provider].ios, sub: `id-${email}`, hd: "example.com" };
      const idToken = await server.standIns.accounts.issuer.sign(provider, {
        ...usual,
        email,
        nonce,
        ...claims,
      });
      return { provider, idToken, nonce };
    },
  };
}

/** Every row of the product's tables, as someone who stole a backup would read them. */
export async function databaseText({ context: { db } }: TestServer): Promise<string> {
  const { rows } = await db.$client.query(
    "select schema_to_xml('public', false, false, '') as text",
  );
  return rows[0].text;
}
