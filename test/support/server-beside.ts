import path from "node:path";

import { findFreePort } from "@fingerpost/dev/ports";

import { spawnServer } from "./processes";
import type { TestServer } from "./server";

/**
 * A server in a process of its own, on the database of `server`. It has its own stand-ins and its
 * own clock, and takes jobs too.
 */
export async function spawnServerBeside(server: TestServer) {
  const port = await findFreePort();
  return spawnServer(["--import", "tsx", path.join(import.meta.dirname, "server-process.ts")], {
    PORT: String(port),
    PUBLIC_URL: `http://localhost:${port}`,
    DATABASE_URL: server.databaseUrl,
  });
}
