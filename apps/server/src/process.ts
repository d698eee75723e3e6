import { SECOND_MS } from "@fingerpost/rules/time";

import { StartError } from "./start-error";

const SHUTDOWN_LIMIT_MS = 25 * SECOND_MS;

export function exitOnStartError(error: unknown): never {
  if (!(error instanceof StartError)) throw error;
  console.error(error.message);
  process.exit(1);
}

/** Lets `stop` finish before the process ends. A repeated signal, as npm passes on, changes nothing. */
export function stopOnSignal(stop: () => Promise<unknown>): void {
  const signalled = new Promise((resolve) => {
    process.on("SIGINT", resolve).on("SIGTERM", resolve);
  });
  void signalled.then(async () => {
    setTimeout(() => process.exit(1), SHUTDOWN_LIMIT_MS);
    await stop();
    process.exit(0);
  });
}
