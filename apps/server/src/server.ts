import type { AddressInfo } from "node:net";

import { connect } from "@fingerpost/database/connection";
import { migrate } from "@fingerpost/database/migrate";
import type { FastifyInstance } from "fastify";

import type { Context } from "./context";
import { createApp } from "./http/app";
import { createRouter } from "./http/router";
import { addServiceRoutes } from "./http/service-routes";
import { migrateJobs, startWorker } from "./jobs/worker";
import { modules } from "./modules";
import type { Settings } from "./settings";
import { databaseRefusal, StartError } from "./start-error";

export interface Server {
  app: FastifyInstance;
  context: Context;
  /** Migrates the database, listens and starts the jobs. Gives the port. */
  start(): Promise<number>;
  /** Finishes open requests and running jobs, then lets go of the database. */
  stop(): Promise<void>;
}

async function listen(app: FastifyInstance, { HOST, PORT }: Settings): Promise<number> {
  await app.listen({ host: HOST, port: PORT }).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== "EADDRINUSE") throw error;
    throw new StartError(`Port ${PORT} is taken. Stop what is using it, or set PORT.`);
  });
  return (app.server.address() as AddressInfo).port;
}

export function createServer({
  settings,
  services,
}: Pick<Context, "settings" | "services">): Server {
  const app = createApp(settings);
  const db = connect(settings.DATABASE_URL, ({ message }) =>
    app.log.warn({ reason: message }, "Lost a database connection"),
  );
  const context: Context = { settings, services, db, log: app.log, now: services.clock };
  let stopWorker: (() => Promise<void>) | undefined;

  return {
    app,
    context,
    async start() {
      await db.$client.query("select").catch((error: unknown) => {
        throw databaseRefusal(settings.DATABASE_URL, error);
      });
      await migrate(db, () => migrateJobs(context));
      addServiceRoutes(app, context);
      for (const module of modules) {
        app.register(async (scope) => module.routes?.(createRouter(scope, context), context));
      }
      const port = await listen(app, settings);
      stopWorker = await startWorker(
        context,
        modules.flatMap((module) => module.jobs ?? []),
      );
      return port;
    },
    async stop() {
      await Promise.all([app.close(), stopWorker?.()]);
      await db.$client.end();
    },
  };
}
