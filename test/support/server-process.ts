import { startDevServer } from "@fingerpost/dev/server/start";
import { stopOnSignal } from "@fingerpost/server/process";

import { APP_BUILDS } from "./browser-app";

const { PORT, DATABASE_URL, PUBLIC_URL } = process.env;

const server = await startDevServer({
  port: Number(PORT),
  environment: { DATABASE_URL, PUBLIC_URL },
  services: { browserAppDirectory: APP_BUILDS.production },
});
stopOnSignal(server.stop);
