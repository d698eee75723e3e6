import type { FastifyReply } from "fastify";

import type { Context } from "../context";
import { type CachedPage, cachedPage, type Encoding } from "./cache";
import { findLivePage, findNewSlug } from "./live-pages";
import { sendNotFound } from "./send";

function encodingFor(accepted = ""): Encoding {
  const offered = accepted.replace(/\b(br|gzip) ?; ?q=0(\.0*)? ?(,|$)/g, "");
  if (offered.includes("br")) return "br";
  return offered.includes("gzip") ? "gzip" : "identity";
}

function sendCachedPage(reply: FastifyReply, page: CachedPage): FastifyReply {
  const asked = reply.request.headers;
  reply.headers(page.headers);
  if (asked["if-none-match"]?.includes(page.etag)) return reply.code(304).send();
  const encoding = encodingFor(asked["accept-encoding"]);
  if (encoding !== "identity") reply.header("content-encoding", encoding);
  return reply.send(page.bodies[encoding]);
}

export async function servePage(
  context: Context,
  slug: string,
  reply: FastifyReply,
): Promise<void> {
  const live = await findLivePage(context, slug);
  const page = live && (await cachedPage(context, live));
  if (page) return sendCachedPage(reply, page);

  const newSlug = await findNewSlug(context, slug);
  if (!newSlug) return sendNotFound(reply);
  const { search } = new URL(reply.request.url, context.settings.PUBLIC_URL);
  return reply.header("cache-control", "no-store").redirect(`/${newSlug}${search}`);
}
