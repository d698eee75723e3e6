import { readdirSync } from "node:fs";
import path from "node:path";

import { type Call, createApi } from "@fingerpost/contract/client";
import { ApiError, UNREACHABLE } from "@fingerpost/contract/errors";
import type { httpTransport } from "@fingerpost/contract/http";
import type { Route } from "@fingerpost/contract/route";
import { type RouteName, routes } from "@fingerpost/contract/table";
import { hasRight } from "@fingerpost/rules/rights";
import * as z from "zod";

import { addAccount } from "../accounts";
import { type Handlers, pageFor, type State, STORE_URL } from "./state";

const SUBJECTS_FOLDER = path.join(__dirname, "..");

/** Every file in test/store answers one subject's routes, through its export `handlers`. */
function subjectHandlers(): Handlers {
  const files = readdirSync(SUBJECTS_FOLDER).filter((file) => file.endsWith(".ts"));
  return Object.assign({}, ...files.map((file) => require(`${SUBJECTS_FOLDER}/${file}`).handlers));
}

function admit(state: State, { access }: Route, token: string, pageId = "") {
  if (access === "public") return {};
  const user = state.users.get(state.sessions.get(token) ?? "");
  if (!user) throw new ApiError(401, "signed_out", "Sign in to continue");
  if (access === "account" || access === "recentSignIn") return { user, token };

  const page = pageFor(state, pageId, user);
  if (!page) throw new ApiError(404, "not_found", "Page not found");
  if (!hasRight(page, user.id, access)) throw new ApiError(403, "forbidden", "Only an owner can");
  return { user, token, page };
}

function asRefusal(error: unknown) {
  if (!(error instanceof z.ZodError)) return error;
  const fields = error.issues.map((issue) => [issue.path.join("."), issue.message]);
  return new ApiError(400, "invalid", error.issues[0]!.message, Object.fromEntries(fields));
}

const overTheWire = (value: unknown) => value && JSON.parse(JSON.stringify(value));

/** The backend in memory, to stand behind the typed client. */
export function createStore() {
  const handlers = subjectHandlers();
  const state: State & { reachable: boolean } = {
    users: new Map(),
    sessions: new Map(),
    pages: new Map(),
    reachable: true,
  };
  const calls: ({ name: RouteName } & Call)[] = [];

  async function answer(name: RouteName, { params, query = {}, body }: Call, token: string) {
    if (!state.reachable) throw new ApiError(UNREACHABLE, "unreachable", "Can't reach Fingerpost.");
    calls.push({ name, params, query, body });
    const route: Route = routes[name];
    const handler = handlers[name];
    if (!handler) throw new Error(`No file in test/store answers ${name}`);
    const request = {
      ...admit(state, route, token, params?.id),
      state,
      params,
      query: route.query?.parse(query),
      body: route.body ? route.body.parse(overTheWire(body)) : body,
    };
    return overTheWire(await handler(request as never));
  }

  const createTransport: typeof httpTransport = (options) => (name, call) => {
    const token = options.getToken?.() ?? "";
    return answer(name, call, token).catch((error) => {
      if (error.status === 401 && routes[name].access !== "public") options.onUnauthorized?.(token);
      throw asRefusal(error);
    });
  };

  return Object.assign(state, {
    /** Assign to one to answer that route differently in a test. */
    handlers,
    calls,
    createTransport,
    signUp(fields?: Parameters<typeof addAccount>[1]) {
      const account = addAccount(state, fields);
      const transport = createTransport({ baseUrl: STORE_URL, getToken: () => account.token });
      return { ...account, api: createApi(transport) };
    },
  });
}

export type Store = ReturnType<typeof createStore>;
