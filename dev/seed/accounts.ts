import type { Api } from "@fingerpost/contract/client";
import type { User } from "@fingerpost/contract/routes/accounts";

import type { DevServer } from "../server/start";

export interface Login {
  email: string;
  password: string;
}

export interface Account extends Login {
  token: string;
  user: User;
  api: Api;
}

/** Signs up through the API, with the code from the stand-in mailbox. */
export async function signUp(_server: DevServer, _login: Login): Promise<Account> {
  throw new Error("The server has no sign-up route");
}
