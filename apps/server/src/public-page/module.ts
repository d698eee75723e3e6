import fastifyStatic from "@fastify/static";

import type { Module } from "../module";
import { serveCard } from "./card/serve";
import { FONT_FOLDER } from "./font-folder";
import type { SlugRoute } from "./live-pages";
import { addReportRoutes } from "./reports";
import { sendErrorPage, sendNotFound } from "./send";
import { servePage } from "./serve";

const ROBOTS = "User-agent: *\nDisallow: /app/\nDisallow: /report/\n";

export const publicPageModule: Module = {
  async routes({ app }, context) {
    app.setErrorHandler(sendErrorPage);
    await app.register(fastifyStatic, {
      root: FONT_FOLDER,
      prefix: "/fonts/",
      maxAge: "1y",
      immutable: true,
    });
    await addReportRoutes(app, context);

    app.get<SlugRoute>("/:slug", ({ params }, reply) =>
      servePage(context, params.slug.toLowerCase(), reply),
    );
    app.get<SlugRoute>("/cards/:slug.jpg", ({ params }, reply) =>
      serveCard(context, params.slug, reply),
    );
    app.get("/robots.txt", () => ROBOTS);
    app.get("/*", ({ headers }, reply) =>
      headers.accept?.includes("text/html") ? sendNotFound(reply) : reply.callNotFound(),
    );
  },
};
