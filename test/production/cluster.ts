import { execFile, execFileSync } from "node:child_process";
import { existsSync, readdirSync } from "node:fs";
import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { findFreePort } from "@fingerpost/dev/ports";
import pg from "pg";

import { uniqueName } from "../support/server";

/** Debian keeps the server's programs here, off the PATH. */
const DEBIAN_VERSIONS = "/usr/lib/postgresql";

export const POSTGRES_PROGRAMS = [
  ...(process.env.PATH ?? "").split(path.delimiter),
  ...(existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : []).map((version) =>
    path.join(DEBIAN_VERSIONS, version, "bin"),
  ),
].find((folder) => existsSync(path.join(folder, "initdb")));

const nobodysId = (flag: string) => Number(execFileSync("id", [flag, "nobody"]));

function run(program: string, args: string[]) {
  // PostgreSQL won't run as root.
  const user = process.getuid?.() === 0 ? { uid: nobodysId("-u"), gid: nobodysId("-g") } : {};
  return promisify(execFile)(path.join(POSTGRES_PROGRAMS!, program), args, { cwd: "/", ...user });
}

/** A PostgreSQL server of the test's own, which it is free to crash. */
export async function startCluster() {
  const folder = path.join(tmpdir(), `fingerpost-cluster-${uniqueName()}`);
  const port = await findFreePort();
  const settings = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=`;
  const start = () => run("pg_ctl", ["start", "-D", folder, "-l", `${folder}/log`, "-o", settings]);
  const crash = () => run("pg_ctl", ["stop", "-D", folder, "--mode=immediate"]);

  await run("initdb", [
    folder,
    "-U",
    "fingerpost",
    "-A",
    "trust",
    "-E",
    "UTF8",
    "--no-locale",
    "-N",
  ]);
  await start();
  const databaseUrl = `postgres://fingerpost@127.0.0.1:${port}/postgres`;
  return {
    databaseUrl,
    async query(statement: string) {
      const pool = new pg.Pool({ connectionString: databaseUrl });
      await pool.query(statement).finally(() => pool.end());
    },
    start,
    crash,
    async remove() {
      if (existsSync(path.join(folder, "postmaster.pid"))) await crash();
      await rm(folder, { recursive: true });
    },
  };
}
