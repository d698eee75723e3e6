import { HOUR_MS } from "@fingerpost/rules/time";
import { decodeJwt, generateKeyPair, SignJWT, UnsecuredJWT } from "jose";
import { describe, expect, test } from "vitest";

import { sharedServer } from "../support/shared-server";
import { databaseText, newAddress, signInSteps } from "../support/sign-in";

const server = await sharedServer();
const { api: visitor } = server;
const { finish, proofFrom, sessionOf } = signInSteps(server);

const REFUSED = { status: 401, code: "wrong_credentials" };

const signInWith = async (...proof: Parameters<typeof proofFrom>) =>
  visitor.signIn({ body: await proofFrom(...proof) });

describe.each(["google", "apple"] as const)("%s", (provider) => {
  test("makes an account, and knows its owner again without an address", async () => {
    const email = newAddress();
    const { user, api } = sessionOf(await signInWith(provider, email));
    expect(user).toMatchObject({ email, authProvider: provider });
    expect((await api.getSecurity()).waysIn).toEqual([provider]);
    expect(
      await signInWith(provider, email, { email: undefined, email_verified: undefined }),
    ).toMatchObject({ user });
  });

  test("joins the account that has the same address", async () => {
    const { email, user } = await server.signUp();
    expect(
      await signInWith(provider, email.toUpperCase(), { email_verified: "true" }),
    ).toMatchObject({ user });
  });

  test("signing in again refuses another identity, and makes no account for it", async () => {
    const [email, other] = [newAddress(), newAddress()];
    const { user } = sessionOf(await signInWith(provider, email));
    const again = async (address: string) =>
      visitor.signIn({ body: { ...(await proofFrom(provider, address)), userId: user.id } });
    await expect(again(other)).rejects.toMatchObject({ status: 403, code: "other_account" });
    expect(await databaseText(server)).not.toContain(other);
    expect(await again(email)).toMatchObject({ user });
  });

  test.each([
    ["another issuer", { iss: "https://issuer.example" }],
    ["another app", { aud: "someone-else" }],
    ["a past expiry", { exp: 1_700_000_000 }],
    ["no expiry", { exp: undefined }],
    ["another nonce", { nonce: "another" }],
    ["no nonce", { nonce: undefined }],
    ["no subject", { sub: undefined }],
  ])("refuses a token with %s", async (_fault, claims) => {
    await expect(signInWith(provider, newAddress(), claims)).rejects.toMatchObject(REFUSED);
  });

  test("refuses a token that the provider did not sign", async () => {
    const proof = await proofFrom(provider, newAddress());
    const claims = decodeJwt(proof.idToken);
    const { privateKey } = await generateKeyPair("RS256");
    const otherKeys = await new SignJWT(claims)
      .setProtectedHeader({ alg: "RS256" })
      .sign(privateKey);
    for (const idToken of [otherKeys, new UnsecuredJWT(claims).encode(), "", "a.b.c"]) {
      await expect(visitor.signIn({ body: { ...proof, idToken } })).rejects.toMatchObject(REFUSED);
    }
    expect(await visitor.signIn({ body: proof })).toHaveProperty("token");
  });

  test("a token works once, and is not stored", async () => {
    const body = await proofFrom(provider, newAddress());
    await visitor.signIn({ body });
    await expect(visitor.signIn({ body })).rejects.toMatchObject(REFUSED);
    expect(await databaseText(server)).not.toContain(body.idToken);
  });

  test("refuses a nonce that the server did not issue, or issued over an hour ago", async () => {
    const madeUp = {
      ...(await proofFrom(provider, newAddress(), { nonce: "mine" })),
      nonce: "mine",
    };
    await expect(visitor.signIn({ body: madeUp })).rejects.toMatchObject(REFUSED);
    const old = await proofFrom(provider, newAddress(), { exp: 9_000_000_000 });
    server.clock.advance(HOUR_MS);
    await expect(visitor.signIn({ body: old })).rejects.toMatchObject(REFUSED);
  });

  test.each([false, "false", undefined])(
    "gives no account for email_verified %j",
    async (email_verified) => {
      await expect(signInWith(provider, newAddress(), { email_verified })).rejects.toMatchObject({
        code: "unconfirmed_address",
      });
    },
  );

  test("an unconfirmed sign-up neither blocks it nor leaves a password", async () => {
    const body = { email: newAddress(), password: "the stranger's password" };
    await visitor.signUp({ body });
    expect(await signInWith(provider, body.email)).toHaveProperty("token");
    await expect(visitor.signIn({ body })).rejects.toMatchObject(REFUSED);
  });
});

test("one provider's token is no good as the other's", async () => {
  const proof = await proofFrom("google", newAddress(), { aud: "apple-ios" });
  await expect(visitor.signIn({ body: { ...proof, provider: "apple" } })).rejects.toMatchObject(
    REFUSED,
  );
});

test("an address that Google does not host is confirmed by mail, once", async () => {
  const { email, user } = await server.signUp();
  const signIn = () => signInWith("google", email, { hd: undefined });
  expect((await finish(await signIn())).user).toEqual(user);
  expect(await signIn()).toMatchObject({ user });
});

test("an account made through a provider can add a password", async () => {
  const login = { email: newAddress(), password: "a first password" };
  const { api, user } = sessionOf(await signInWith("google", login.email));
  await api.changePassword({ body: login });
  expect(await visitor.signIn({ body: login })).toMatchObject({ user });
});

test.each([
  ["web", `${server.url}/app/oauthredirect`],
  ["phone", "fingerpost://oauthredirect"],
])("Apple's posted answer goes on to the %s app and nowhere else", async (platform, app) => {
  const body = new URLSearchParams({ state: "s\r\n&x", id_token: "t", redirect_uri: "/elsewhere" });
  const response = await fetch(`${server.url}/auth/apple/${platform}`, {
    method: "POST",
    body,
    redirect: "manual",
  });
  expect(response.headers.get("location")).toBe(`${app}#state=s%0D%0A%26x&id_token=t`);
});
