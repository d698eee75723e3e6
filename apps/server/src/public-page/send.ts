import { notFoundPage } from "@fingerpost/renderer/documents/not-found";
import { troublePage } from "@fingerpost/renderer/documents/trouble";
import type { Attempt, RenderedDocument } from "@fingerpost/renderer/scene";
import type { FastifyReply, FastifyRequest } from "fastify";

import type { Context } from "../context";
import { refusalFor } from "../http/errors";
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

/** The error handler for routes that a browser opens. */
export function sendErrorPage(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { status, message } = refusalFor(error, request);
  sendDocument(reply.code(status), status === 404 ? NOT_FOUND : troublePage(message));
}
