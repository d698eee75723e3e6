import type { Database } from "@fingerpost/database/connection";
import type { FastifyBaseLogger } from "fastify";

import type { Services } from "./services";
import type { Settings } from "./settings";

/** What one running server hands to all of its parts. */
export interface Context {
  settings: Settings;
  services: Services;
  db: Database;
  log: FastifyBaseLogger;
  now: () => Date;
}

/** Makes something once for each server, such as a cache or a prepared query, on first use. */
export function perServer<Value>(make: (context: Context) => Value): (context: Context) => Value {
  const made = new WeakMap<Context, Value>();
  return (context) => {
    const value = made.get(context) ?? make(context);
    made.set(context, value);
    return value;
  };
}
