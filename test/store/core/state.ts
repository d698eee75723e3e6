import type { ParamsOf, ResponseOf, Route } from "@fingerpost/contract/route";
import type { User } from "@fingerpost/contract/routes/accounts";
import type { RouteName, routes } from "@fingerpost/contract/table";
import type { Block, Page } from "@fingerpost/rules/page";
import type { PageRight, Role } from "@fingerpost/rules/rights";
import type * as z from "zod";

export const STORE_URL = "https://fingerpost.example";

export interface StoredPage {
  page: Page;
  deleted: Block[];
  /** Roles by account id, beside the page's `ownerId`. */
  members: Map<string, Role>;
}

export interface State {
  users: Map<string, User>;
  /** Account ids by token. */
  sessions: Map<string, string>;
  pages: Map<string, StoredPage>;
}

type Request<R extends Route> = {
  state: State;
  params: ParamsOf<R>;
  query: z.output<R["query"]>;
  body: z.output<R["body"]>;
} & (R["access"] extends "public" ? unknown : { user: User; token: string }) &
  (R["access"] extends PageRight ? { page: Page } : unknown);

export type Handlers = {
  [Name in RouteName]?: (
    request: Request<(typeof routes)[Name]>,
  ) => ResponseOf<(typeof routes)[Name]> | Promise<ResponseOf<(typeof routes)[Name]>>;
};

/** A subject's own records, made once for each store. */
export function perStore<Value>(make: () => Value) {
  const made = new WeakMap<State, Value>();
  return (state: State) => made.get(state) ?? made.set(state, make()).get(state)!;
}

/** The page as that account gets it, if it may see it at all. */
export function pageFor(state: State, pageId: string, user: User): Page | undefined {
  const stored = state.pages.get(pageId);
  const role = stored?.page.ownerId === user.id ? "owner" : stored?.members.get(user.id);
  if (!stored || !role) return undefined;
  const { plan, planExpiresAt } = state.users.get(stored.page.ownerId)!;
  return { ...stored.page, role, plan, planExpiresAt, url: `${STORE_URL}/${stored.page.slug}` };
}
