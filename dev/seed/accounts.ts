import assert from "node:assert/strict";

import { type Api, createApi } from "@fingerpost/contract/client";
import { httpTransport } from "@fingerpost/contract/http";
import type { SignedIn } from "@fingerpost/contract/routes/accounts";
import type { Login } from "@fingerpost/rules/accounts";

import type { DevServer } from "../server/start";

export interface Account extends Login, SignedIn {
  api: Api;
}

/** Signs up through the API, with the code from the stand-in mailbox. */
export async function signUp({ url, standIns }: DevServer, login: Login): Promise<Account> {
  const visitor = createApi(httpTransport({ baseUrl: url }));
  const { challenge } = await visitor.signUp({ body: login });
  const code = await standIns.mail.lastCode(login.email);
  const session = await visitor.submitCode({ body: { challenge, code } });
  assert("token" in session);
  const api = createApi(httpTransport({ baseUrl: url, getToken: () => session.token }));
  return { ...login, ...session, api };
}
