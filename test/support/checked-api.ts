import assert from "node:assert/strict";

import { createApi } from "@fingerpost/contract/client";
import { httpTransport } from "@fingerpost/contract/http";
import type { Route } from "@fingerpost/contract/route";
import { routes } from "@fingerpost/contract/table";

/** The typed client, failing on any answer that has more or less in it than the contract says. */
export function checkedApi(baseUrl: string, token?: string, headers?: Record<string, string>) {
  const send = httpTransport({ baseUrl, getToken: () => token, headers });
  return createApi(async (name, call) => {
    const answer = await send(name, call);
    const { response }: Route = routes[name];
    if (response) assert.deepEqual(answer, response.parse(answer));
    return answer;
  });
}
