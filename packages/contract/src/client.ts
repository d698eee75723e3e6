import type { InputOf, ResponseOf, Route } from "./route";
import { type RouteName, routes } from "./table";

interface CallOptions {
  signal?: AbortSignal;
  /** Told the share of an upload that has gone, from 0 to 1. */
  onProgress?: (share: number) => void;
}

export interface Call extends CallOptions {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

/** Carries a call to whatever answers it, and rejects with an `ApiError`. */
export type Transport = (name: RouteName, call: Call) => Promise<unknown>;

type Method<R extends Route> =
  object extends InputOf<R>
    ? (call?: InputOf<R> & CallOptions) => Promise<ResponseOf<R>>
    : (call: InputOf<R> & CallOptions) => Promise<ResponseOf<R>>;

export type Api = { [Name in RouteName]: Method<(typeof routes)[Name]> };

export function createApi(transport: Transport): Api {
  const names = Object.keys(routes) as RouteName[];
  return Object.fromEntries(
    names.map((name) => [name, (call: Call = {}) => transport(name, call)]),
  ) as Record<RouteName, unknown> as Api;
}
