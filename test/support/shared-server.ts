import { afterAll, afterEach } from "vitest";

import { startTestServer } from "./server";

/** One server for all the tests of a file. Each test starts at the real time. */
export async function sharedServer(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  afterEach(server.clock.reset);
  afterAll(server.stop);
  return server;
}
