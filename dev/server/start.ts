import cors from "@fastify/cors";
import { SERVER_TIME_HEADER } from "@fingerpost/contract/http";
import { createServer, type Server } from "@fingerpost/server/server";
import type { Services } from "@fingerpost/server/services";
import { readSettings, type Settings } from "@fingerpost/server/settings";

import { DEV_DATABASE_URL, ensureDatabase } from "./database";
import { type StandIns, standInServices, startStandIns } from "./services";

export interface DevOptions {
  port: number;
  /** Settings in place of the development ones, by their usual names. */
  environment?: Record<string, string | undefined>;
  /** Services in place of the stand-ins' own. */
  services?: Partial<Services>;
  /** Another server's stand-ins, which that server stops. */
  standIns?: StandIns;
  /** Where the browser app runs, when this server does not serve it. */
  appOrigins?: (string | RegExp)[];
  /** Adds more routes. */
  routes?: (app: Server["app"]) => void;
}

export interface DevServer extends Omit<Server, "start"> {
  url: string;
  standIns: StandIns;
}

export function devSettings({ port, environment }: DevOptions): Settings {
  return readSettings({
    DATABASE_URL: DEV_DATABASE_URL,
    PUBLIC_URL: `http://localhost:${port}`,
    HOST: "localhost",
    PORT: String(port),
    APP_SECRET: "a-secret-for-development-and-tests-only",
    TRUST_PROXY: "loopback",
    SMTP_URL: "smtp://127.0.0.1",
    MAIL_FROM: "Fingerpost <hello@fingerpost.example>",
    LOG_LEVEL: "warn",
    ...environment,
  });
}

/** The real server with stand-ins handed in, on a database that is made when missing. */
export async function startDevServer(options: DevOptions): Promise<DevServer> {
  const url = `http://localhost:${options.port}`;
  const settings = devSettings(options);
  await ensureDatabase(settings.DATABASE_URL);

  const clock = options.services?.clock ?? ((): Date => new Date());
  const standIns =
    options.standIns ?? (await startStandIns({ publicUrl: settings.PUBLIC_URL, clock }));
  const services = { ...standInServices(standIns, clock), ...options.services };
  const { start, ...server } = createServer({ settings, services });

  if (options.appOrigins) {
    server.app.register(cors, {
      origin: options.appOrigins,
      methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
      exposedHeaders: [SERVER_TIME_HEADER],
      maxAge: 7200,
    });
  }
  options.routes?.(server.app);
  for (const standIn of Object.values(standIns)) {
    server.app.register(async (scope) => standIn.routes?.(scope, server.context));
  }

  async function stop(): Promise<void> {
    await server.stop();
    if (!options.standIns) await Promise.all(Object.values(standIns).map((one) => one.stop?.()));
  }

  await start().catch(async (error: unknown) => {
    await stop();
    throw error;
  });
  return { ...server, url, standIns, stop };
}
