import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { connect } from "@fingerpost/database/connection";
import { migrate } from "@fingerpost/database/migrate";
import { databaseUrlFor, dropDatabase, ensureDatabase } from "@fingerpost/dev/server/database";
import { migrate as runMigrations } from "drizzle-orm/node-postgres/migrator";
import { expect, onTestFinished, test } from "vitest";

import { busyAccount } from "../support/busy-account";
import { uniqueName } from "../support/server";
import { sharedServer } from "../support/shared-server";

const FOLDER = path.join(import.meta.dirname, "../../packages/database/migrations");
const JOURNAL = "meta/_journal.json";
const SIZES = { pages: 2, links: 3, contacts: 2, orders: 1, members: 1, visitsADay: 1 };

/** Each after those that it refers to. */
const TABLES = `users logins sessions pages blocks memberships form_versions submissions
  payment_accounts bookings orders arrangements events totals`.split(/\s+/);

const journal = JSON.parse(await readFile(path.join(FOLDER, JOURNAL), "utf8"));
const server = await sharedServer();
await busyAccount(server, "Kiln", SIZES);

type Pool = ReturnType<typeof connect>["$client"];

async function rowsOf(pool: Pool, table: string) {
  return (await pool.query(`select jsonb_agg(${table}) as rows from ${table}`)).rows[0].rows;
}

async function databaseAfter(migrations: number) {
  const migrationsFolder = await mkdtemp(path.join(tmpdir(), "fingerpost-migrations-"));
  const entries = journal.entries.slice(0, migrations);
  await cp(FOLDER, migrationsFolder, { recursive: true });
  await writeFile(path.join(migrationsFolder, JOURNAL), JSON.stringify({ ...journal, entries }));

  const url = databaseUrlFor(`fingerpost_test_${uniqueName()}`);
  await ensureDatabase(url);
  const db = connect(url, () => {});
  onTestFinished(async () => {
    await db.$client.end();
    await Promise.all([dropDatabase(url), rm(migrationsFolder, { recursive: true })]);
  });
  await runMigrations(db, { migrationsFolder });
  return db;
}

test.each(journal.entries.slice(0, -1))("rows stored as of $tag migrate whole", async ({ idx }) => {
  const db = await databaseAfter(idx + 1);
  const stored = new Map<string, object[]>();
  for (const table of TABLES) {
    await db.$client.query(
      `insert into ${table} select * from jsonb_populate_recordset(null::${table}, $1)`,
      [JSON.stringify(await rowsOf(server.context.db.$client, table))],
    );
    stored.set(table, await rowsOf(db.$client, table));
  }

  await migrate(db);

  for (const [table, rows] of stored) expect(await rowsOf(db.$client, table)).toMatchObject(rows);
});
