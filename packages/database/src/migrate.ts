import { createRequire } from "node:module";
import path from "node:path";

import { drizzle } from "drizzle-orm/node-postgres";
import { migrate as runMigrations } from "drizzle-orm/node-postgres/migrator";

import type { Database } from "./connection";

// Found through the package's name, which still holds once this file is bundled into the server.
const manifest = createRequire(import.meta.url).resolve("@fingerpost/database/package.json");
const migrationsFolder = path.join(path.dirname(manifest), "migrations");

/** Brings the database up to date, then runs `alsoMigrate`. Servers that start together take turns. */
export async function migrate(db: Database, alsoMigrate?: () => Promise<void>): Promise<void> {
  const client = await db.$client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('fingerpost migrations'))");
    await runMigrations(drizzle({ client }), { migrationsFolder });
    await alsoMigrate?.();
  } finally {
    // Closing the connection frees the lock, whatever state a failure left it in.
    client.release(true);
  }
}
