import path from "node:path";

import fastifyStatic from "@fastify/static";
import { PREVIEW_SCRIPT } from "@fingerpost/renderer/preview/shell";
import type { FastifyReply } from "fastify";

import type { Module } from "../module";
import { hashSource } from "../public-page/policy";

const BASE = "/app";
const SERVICE_WORKER = "service-worker.js";

/** These folders' file names hold a hash of their content. */
const HASHED = /^(_expo|assets)\//;

/** Every build's start page has the same size, and some ways of deploying give it the same date. */
const ALWAYS_SENT = { etag: false, lastModified: false };

// The preview is a srcdoc frame, which inherits this policy.
function contentSecurityPolicy(publicUrl: string): string {
  return [
    "default-src 'none'",
    `script-src 'self' 'wasm-unsafe-eval' ${hashSource(PREVIEW_SCRIPT)}`,
    // React Native for Web writes its styles at run time.
    "style-src 'self' 'unsafe-inline'",
    `img-src 'self' ${publicUrl} data: blob:`,
    `font-src 'self' ${publicUrl} data:`,
    `connect-src 'self' ${publicUrl} data: blob:`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join("; ");
}

export const browserAppModule: Module = {
  async routes({ app }, { services: { browserAppDirectory }, settings }) {
    if (!browserAppDirectory) return;
    await app.register(fastifyStatic, {
      root: browserAppDirectory,
      serve: false,
      preCompressed: true,
    });

    const startPageHeaders = {
      "content-security-policy": contentSecurityPolicy(settings.PUBLIC_URL),
      "referrer-policy": "no-referrer",
    };
    const sendStartPage = (reply: FastifyReply): FastifyReply =>
      reply.headers(startPageHeaders).sendFile("index.html", ALWAYS_SENT);

    app.get("/", (_request, reply) => reply.redirect(BASE));
    app.get(BASE, (_request, reply) => sendStartPage(reply));
    app.get(`${BASE}/${SERVICE_WORKER}`, (_request, reply) =>
      reply.header("service-worker-allowed", BASE).sendFile(SERVICE_WORKER, ALWAYS_SENT),
    );
    app.get<{ Params: { "*": string } }>(`${BASE}/*`, ({ params: { "*": file } }, reply) => {
      // An address without an extension names a screen, which the app's own router finds.
      if (!path.extname(file) || file.includes(".html")) return sendStartPage(reply);
      return reply.sendFile(file, HASHED.test(file) ? { immutable: true, maxAge: "1y" } : {});
    });
  },
};
