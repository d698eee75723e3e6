import { notSentPage } from "@fingerpost/renderer/documents/not-sent";
import { idSchema } from "@fingerpost/rules/ids";
import { submissionFrom } from "@fingerpost/rules/posted-form";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import * as z from "zod";

import type { Context } from "../context";
import { refusalFor } from "../http/errors";
import { sendDocument, sendNotFound, sendPageAgain } from "../public-page/send";

const FORM_TYPE = "application/x-www-form-urlencoded";

const formSchema = z.object({ pageId: idSchema, blockId: idSchema });
const postSchema = formSchema.extend({ values: z.record(z.string(), z.string()) });

/** Whether a browser posted the form by itself, with scripts off, and so expects a page back. */
export function isFormPost(request: FastifyRequest): boolean {
  return request.headers["content-type"]?.startsWith(FORM_TYPE) ?? false;
}

/** A redirect, so that reloading the thank-you sends nothing again. */
export function redirectToThanks(
  reply: FastifyReply,
  { pageId, blockId }: z.output<typeof formSchema>,
): FastifyReply {
  return reply.redirect(`/submissions/${pageId}/${blockId}#${blockId}`, 303);
}

/** Shows the page again, with what was typed and what was wrong with it. */
export async function sendRefusedPost(
  context: Context,
  error: unknown,
  reply: FastifyReply,
): Promise<void> {
  const refusal = refusalFor(error, reply.request);
  const post = postSchema.safeParse(reply.request.body).data;
  if (!post) throw refusal;
  reply.code(refusal.status);
  if (refusal.code === "form_closed") await sendDocument(reply, notSentPage(refusal.message));
  else await sendPageAgain(context, reply, post.pageId, { ...post, error: refusal });
}

export function acceptFormPosts(app: FastifyInstance, context: Context): void {
  app.addContentTypeParser<string>(FORM_TYPE, { parseAs: "string" }, (_request, body, done) => {
    done(null, submissionFrom(new URLSearchParams(body)));
  });
  app.get("/submissions/:pageId/:blockId", async (request, reply) => {
    const form = formSchema.safeParse(request.params).data;
    if (!form) return sendNotFound(reply);
    return sendPageAgain(context, reply, form.pageId, { ...form, values: {}, done: true });
  });
}
