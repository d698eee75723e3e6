import type { FastifyReply } from "fastify";
import { LRUCache } from "lru-cache";

import { type Context, perServer } from "../../context";
import { notFound } from "../../http/refusals";
import { cachedPage } from "../cache";
import { requireLivePage } from "../live-pages";
import { drawCard } from "./draw";
import { cardVersion, type Identity } from "./identity";

const MAX_CACHE_BYTES = 32 * 1024 * 1024;

const cards = perServer(
  (server) =>
    new LRUCache<string, Buffer, Identity>({
      maxSize: MAX_CACHE_BYTES,
      sizeCalculation: (card) => card.length,
      fetchMethod: (_version, _stale, { context: identity }) => drawCard(server, identity),
    }),
);

export async function serveCard(
  context: Context,
  slug: string,
  reply: FastifyReply,
): Promise<void> {
  const page = await cachedPage(context, await requireLivePage(context, slug));
  if (!page) throw notFound("Page");
  const card = await cards(context).forceFetch(cardVersion(page.identity), {
    context: page.identity,
  });
  return reply.type("image/jpeg").header("cache-control", "no-cache").send(card);
}
