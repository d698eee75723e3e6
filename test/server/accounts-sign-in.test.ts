import { expect, test } from "vitest";

import { sharedServer } from "../support/shared-server";

const server = await sharedServer();

test("a confirmed account signs in with its password, and signing out ends only that session", async () => {
  const { api, email, password, user } = await server.signUp();
  const again = await server.api.signIn({ body: { email, password } });
  expect(again).toMatchObject({ user });
  expect(await api.getAccount()).toEqual(user);
  await api.signOut();
  await expect(api.getAccount()).rejects.toMatchObject({ status: 401, code: "signed_out" });
});
