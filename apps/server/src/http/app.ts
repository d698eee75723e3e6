import { MAX_BODY_BYTES } from "@fingerpost/rules/limits";
import { MINUTE_MS } from "@fingerpost/rules/time";
import Fastify, { type FastifyInstance, LogController } from "fastify";

import type { Settings } from "../settings";
import { sendError } from "./errors";
import { notFound } from "./refusals";

const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;

export function createApp(settings: Settings): FastifyInstance {
  const app = Fastify({
    logger: {
      level: settings.LOG_LEVEL,
      // Libraries hang requests, keys and rows on their errors, so only these fields are kept.
      serializers: {
        err: ({ name, message, code, stack = "" }) => ({ type: name, message, code, stack }),
      },
    },
    // Fastify's own request lines hold the visitor's address.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUST_PROXY.length > 0 && settings.TRUST_PROXY,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { ignoreTrailingSlash: true },
    frameworkErrors: sendError,
  });

  const isHttps = settings.PUBLIC_URL.startsWith("https:");
  app.addHook("onRequest", ({ headers }, reply, done) => {
    reply.header("x-content-type-options", "nosniff");
    if (isHttps) reply.header("strict-transport-security", "max-age=31536000");
    // Many clients label even an empty body as JSON, which Fastify would refuse.
    const hasBody = headers["transfer-encoding"] || Number(headers["content-length"]) > 0;
    if (headers["content-type"] && !hasBody) headers["content-type"] = undefined;
    done();
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound("Address"), request, reply));
  return app;
}
