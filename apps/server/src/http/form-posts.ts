import { notSentPage } from "@fingerpost/renderer/documents/not-sent";
import { idSchema } from "@fingerpost/rules/ids";
import type { FastifyInstance, FastifyRequest, RouteOptions } from "fastify";
import * as z from "zod";

import type { Context } from "../context";
import { sendDocument, sendPageAgain } from "../public-page/send";
import { refusalFor, sendError } from "./errors";

const FORM_TYPE = "application/x-www-form-urlencoded";

export const blockAddressSchema = z.object({ pageId: idSchema, blockId: idSchema });
const postSchema = blockAddressSchema.extend({ values: z.record(z.string(), z.string()) });

/** Whether a browser posted a block's form by itself, and so expects a page back. */
export function isFormPost(request: FastifyRequest): boolean {
  return request.headers["content-type"]?.startsWith(FORM_TYPE) ?? false;
}

/**
 * Lets a module's routes take a block's form as well as JSON. `toBody` keeps what was typed under
 * `values`. Gives the route options that answer a refusal with the page, the typing and the reason.
 */
export function acceptFormPosts(
  app: FastifyInstance,
  context: Context,
  toBody: (controls: URLSearchParams) => object,
): Pick<RouteOptions, "errorHandler"> {
  app.addContentTypeParser<string>(FORM_TYPE, { parseAs: "string" }, (_request, body, done) => {
    done(null, toBody(new URLSearchParams(body)));
  });
  return {
    async errorHandler(thrown, request, reply) {
      const post = isFormPost(request) && postSchema.safeParse(request.body).data;
      if (!post) return sendError(thrown, request, reply);
      const error = refusalFor(thrown, request);
      reply.code(error.status);
      if (error.status === 404) return sendDocument(reply, notSentPage(error.message));
      return sendPageAgain(context, reply, post.pageId, { ...post, error });
    },
  };
}
