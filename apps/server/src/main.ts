import path from "node:path";

import { exitOnStartError, stopOnSignal } from "./process";
import { createServer } from "./server";
import { productionServices } from "./services";
import { readSettings } from "./settings";

const browserAppDirectory = path.join(import.meta.dirname, "../../mobile/dist/web");

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const services = { ...productionServices(settings), browserAppDirectory };
  const server = createServer({ settings, services });
  await server.start();
  stopOnSignal(() => {
    // Or a connection that is busy now would stay open after its answer, and hold up the end.
    server.app.server.keepAliveTimeout = 1;
    return server.stop();
  });
}

await serve().catch(exitOnStartError);
