import { generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import { googleIdentity } from "@fingerpost/providers/identity/google";
import { accountServices, accountSettings } from "@fingerpost/server/accounts/services";
import { afterAll, expect, test } from "vitest";

import { sharedServer } from "../support/shared-server";
import { newAddress, signInSteps } from "../support/sign-in";

const brokenKeys = createServer((_request, response) => response.writeHead(502).end());
await once(brokenKeys.listen(0, "127.0.0.1"), "listening");
afterAll(() => void brokenKeys.close());

const google = googleIdentity({
  clientIds: { ios: "google-ios", web: undefined },
  keysUrl: `http://127.0.0.1:${(brokenKeys.address() as AddressInfo).port}`,
});
const server = await sharedServer({ services: { identity: { google }, sms: undefined } });
const { proofFrom } = signInSteps(server);

test("a provider that is not set up is not offered, and says so when tried", async () => {
  const { clientIds } = await server.api.getSignInOptions();
  expect(clientIds).toEqual({ google: { ios: "google-ios" }, apple: {} });
  await expect(server.api.signIn({ body: await proofFrom("apple", newAddress()) })).rejects.toThrow(
    "Sign-in with Apple isn't set up here",
  );
});

test("a provider's outage is not blamed on the person", async () => {
  await expect(
    server.api.signIn({ body: await proofFrom("google", newAddress()) }),
  ).rejects.toMatchObject({
    status: 503,
    message: "Can't reach Google. Try again in a moment.",
  });
});

test("without an SMS service no number can be added", async () => {
  const { api } = await server.signUp();
  expect(await api.getSecurity()).toMatchObject({ canText: false });
  await expect(api.addPhone({ body: { phone: "+447700900123" } })).rejects.toMatchObject({
    code: "not_set_up",
  });
});

test("Apple's settings are taken whole or not at all", () => {
  expect(accountServices({}).identity).toEqual({});
  const some = {
    APPLE_SIGN_IN_SERVICES_ID: "web",
    APPLE_SIGN_IN_TEAM_ID: "T",
    APPLE_SIGN_IN_KEY_ID: "K",
  };
  expect(() => accountServices(some)).toThrow("also needs APPLE_SIGN_IN_KEY.");

  const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const oneLine = String(privateKey.export({ type: "pkcs8", format: "pem" })).replaceAll(
    "\n",
    "\\n",
  );
  const { apple } = accountServices({
    ...some,
    APPLE_SIGN_IN_KEY: accountSettings.APPLE_SIGN_IN_KEY.parse(oneLine),
  }).identity;
  expect(apple?.clientIds).toEqual({ web: "web", android: "web" });
});
