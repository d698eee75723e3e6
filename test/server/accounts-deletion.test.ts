import { expect, test } from "vitest";

import { makePage } from "../support/server";
import { sharedServer } from "../support/shared-server";
import { databaseText, newAddress, signInSteps } from "../support/sign-in";

const server = await sharedServer();
const { mail, accounts } = server.standIns;
const { proofFrom, sessionOf } = signInSteps(server);

test("deleting an account removes all that it owns, and leaves other people's pages", async () => {
  const [leaver, friend] = [await server.signUp({ plan: "pro" }), await server.signUp()];
  const own = await makePage(leaver.api, { blocks: ["A block of the leaver's"], published: true });
  await makePage(leaver.api);
  const shared = await makePage(friend.api, { blocks: ["A"] });
  await leaver.api.inviteMember({ params: own, body: { email: friend.email, role: "owner" } });
  await friend.api.inviteMember({ params: shared, body: { email: leaver.email, role: "owner" } });
  expect((await fetch(own.url)).status).toBe(200);

  await leaver.api.deleteAccount();

  await expect(leaver.api.getAccount()).rejects.toMatchObject({ code: "signed_out" });
  expect((await fetch(own.url)).status).toBe(404);
  expect((await friend.api.listPages()).pages.map(({ id }) => id)).toEqual([shared.id]);
  const text = await databaseText(server);
  for (const trace of [leaver.email, leaver.user.id, own.id, "A block of the leaver"]) {
    expect(text).not.toContain(trace);
  }
  const farewell = (await mail.sentTo(leaver.email)).find(({ subject }) =>
    subject.includes("deleted"),
  );
  expect(farewell?.text).toContain("cancel it in the App Store or Google Play");
});

test("the address can start afresh, but nobody can take over its link at once", async () => {
  const { api, email, user } = await server.signUp();
  const { slug } = await makePage(api, { blocks: ["A"], published: true });
  await api.deleteAccount();

  const again = await server.signUp({ email });
  expect(again.user.id).not.toBe(user.id);
  await expect(makePage(again.api, { slug })).rejects.toThrow("Slug in use");
});

test("Apple's token is kept sealed, and revoked with the account", async () => {
  const body = {
    ...(await proofFrom("apple", newAddress())),
    authorizationCode: "code-from-apple",
  };
  const { api } = sessionOf(await server.api.signIn({ body }));
  expect(await databaseText(server)).not.toContain("code-from-apple");
  expect(accounts.issuer.revokedCodes).toEqual([]);

  await api.deleteAccount();
  await expect.poll(() => accounts.issuer.revokedCodes).toEqual(["code-from-apple"]);
});

test("without a token from Apple, the owner is told to revoke by hand", async () => {
  const email = newAddress();
  const { api } = sessionOf(await server.api.signIn({ body: await proofFrom("apple", email) }));
  await api.deleteAccount();
  expect((await mail.sentTo(email))[0]?.text).toContain('under "Sign in with Apple"');
});
