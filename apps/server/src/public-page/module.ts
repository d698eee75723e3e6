import fastifyStatic from "@fastify/static";
import type { FastifyReply } from "fastify";

import type { Context } from "../context";
import type { Module } from "../module";
import { cachedPage } from "./cache";
import { FONT_FOLDER } from "./font-folder";
import { findLivePage, findNewSlug } from "./live-pages";
import { sendCachedPage, sendNotFound } from "./send";

async function servePage(context: Context, slug: string, reply: FastifyReply): Promise<void> {
  const live = await findLivePage(context, slug);
  const page = live && (await cachedPage(context, live));
  if (page) return sendCachedPage(reply, page);

  const newSlug = await findNewSlug(context, slug);
  if (!newSlug) return sendNotFound(reply);
  const { search } = new URL(reply.request.url, context.settings.PUBLIC_URL);
  return reply.header("cache-control", "no-store").redirect(`/${newSlug}${search}`);
}

export const publicPageModule: Module = {
  async routes({ app }, context) {
    await app.register(fastifyStatic, {
      root: FONT_FOLDER,
      prefix: "/fonts/",
      maxAge: "1y",
      immutable: true,
    });
    app.get<{ Params: { slug: string } }>("/:slug", ({ params }, reply) =>
      servePage(context, params.slug.toLowerCase(), reply),
    );
  },
};
