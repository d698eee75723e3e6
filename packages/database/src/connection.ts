import { userInfo } from "node:os";

import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";

/** `$client` is the pool, for statements that Drizzle can't write. */
export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database, or a transaction on it. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;

const CONNECT_TIMEOUT_MS = 10_000;

// As in psql, an address without a user means the current one. pg would look only at $USER.
pg.defaults.user ||= userInfo().username;

export function connect(url: string, onLostConnection: (error: Error) => void): Database {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // An unheard error event, from an idle connection or a lent one, would end the process.
  pool.on("error", onLostConnection);
  pool.on("connect", (client) => client.on("error", onLostConnection));
  return drizzle({ client: pool, casing: "snake_case" });
}
