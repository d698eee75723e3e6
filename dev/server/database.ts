import { connect } from "@fingerpost/database/connection";
import { databaseRefusal } from "@fingerpost/server/start-error";
import pg from "pg";

const NO_SUCH_DATABASE = "3D000";

export const DEV_DATABASE_URL = process.env.DATABASE_URL || "postgres://localhost:5432/fingerpost";

/** The address of another database on the same server. */
export function databaseUrlFor(name: string, url = DEV_DATABASE_URL): string {
  if (!URL.canParse(url)) throw databaseRefusal(url, new Error("not an address"));
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

function quotedName(url: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
}

async function runOnce(url: string, statement: string): Promise<void> {
  const pool = connect(url, console.error).$client;
  await pool.query(statement).finally(() => pool.end());
}

async function administer(url: string, statement: string): Promise<void> {
  await runOnce(databaseUrlFor("postgres", url), statement).catch((error: unknown) => {
    throw databaseRefusal(url, error);
  });
}

export async function ensureDatabase(url: string): Promise<void> {
  await runOnce(url, "select").catch((error: NodeJS.ErrnoException) => {
    if (error.code !== NO_SUCH_DATABASE) throw databaseRefusal(url, error);
    return administer(url, `create database ${quotedName(url)} template template0 encoding 'UTF8'`);
  });
}

export function dropDatabase(url: string): Promise<void> {
  return administer(url, `drop database if exists ${quotedName(url)} with (force)`);
}
