import { openApiDocument } from "@fingerpost/contract/openapi";
import type { FastifyInstance } from "fastify";

import { type Context, perServer } from "../context";
import { unavailable } from "./refusals";

const apiDocument = perServer(({ settings }) =>
  JSON.stringify(openApiDocument(settings.PUBLIC_URL)),
);

export function addServiceRoutes(app: FastifyInstance, context: Context): void {
  app.get("/health", async () => {
    await context.db.$client.query("select").catch(() => {
      throw unavailable();
    });
    return { status: "ok" };
  });
  app.get("/openapi.json", (_request, reply) =>
    reply.type("application/json").send(apiDocument(context)),
  );
}
