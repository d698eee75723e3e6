import type { PageRight } from "@fingerpost/rules/rights";
import type * as z from "zod";

/**
 * Who may call: anyone, any account, an account that signed in within ten minutes, or a member
 * with that right on the page `:id`.
 */
export type Access = "public" | "account" | "recentSignIn" | PageRight;

export interface Route {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** Every `:name` in it is a UUID. */
  path: string;
  summary: string;
  access: Access;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is a multipart form with the field `file`. */
  upload?: true;
  /** Without one, the answer is 204. */
  response?: z.ZodType;
  /** The media type of a response that is text, not JSON. */
  produces?: string;
  /** The status of a success, where it is not 200 or 204. */
  status?: number;
}

export function defineRoutes<const Table extends Record<string, Route>>(table: Table): Table {
  return table;
}

export function successStatus(route: Pick<Route, "status" | "response">): number {
  return route.status ?? (route.response ? 200 : 204);
}

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

export type ParamsOf<R extends Route> = Record<ParamNames<R["path"]>, string>;
export type ResponseOf<R extends Route> = R extends { response: infer S } ? z.output<S> : void;

/** What a caller hands to a route. */
export type InputOf<R extends Route> = ([ParamNames<R["path"]>] extends [never]
  ? unknown
  : { params: ParamsOf<R> }) &
  (R extends { query: infer S } ? { query?: z.input<S> } : unknown) &
  (R extends { body: infer S } ? { body: z.input<S> } : unknown) &
  (R extends { upload: true } ? { body: FormData } : unknown);
