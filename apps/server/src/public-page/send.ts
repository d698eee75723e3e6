import { notFoundPage } from "@fingerpost/renderer/documents/not-found";
import type { Attempt, RenderedDocument } from "@fingerpost/renderer/scene";
import type { FastifyReply } from "fastify";

import type { Context } from "../context";
import type { CachedPage, Encoding } from "./cache";
import { documentHeaders } from "./policy";
import { renderLivePage } from "./render";

const NOT_FOUND = notFoundPage();

/** For a document meant for one visitor. Its address may be a secret, as a receipt's is. */
export function sendDocument(reply: FastifyReply, document: RenderedDocument): FastifyReply {
  return reply
    .headers({
      ...documentHeaders(document),
      "cache-control": "no-store",
      "referrer-policy": "no-referrer",
      "x-robots-tag": "noindex",
    })
    .send(document.html);
}

export function sendNotFound(reply: FastifyReply): FastifyReply {
  return sendDocument(reply.code(404), NOT_FOUND);
}

/** Answers a block's form post with the whole page, that block open and showing what came of it. */
export async function sendPageAgain(
  context: Context,
  reply: FastifyReply,
  pageId: string,
  attempt: Attempt,
): Promise<void> {
  const rendering = await renderLivePage(context, pageId, attempt);
  await (rendering ? sendDocument(reply, rendering.document) : sendNotFound(reply));
}

function encodingFor(accepted = ""): Encoding {
  const offered = accepted.replace(/\w+\s*;\s*q=0(\.0*)?\s*(,|$)/g, "");
  if (offered.includes("br")) return "br";
  return offered.includes("gzip") ? "gzip" : "identity";
}

export function sendCachedPage(reply: FastifyReply, page: CachedPage): FastifyReply {
  const asked = reply.request.headers;
  reply.headers(page.headers);
  if (asked["if-none-match"]?.includes(page.etag)) return reply.code(304).send();
  const encoding = encodingFor(asked["accept-encoding"]);
  if (encoding !== "identity") reply.header("content-encoding", encoding);
  return reply.send(page.bodies[encoding]);
}
