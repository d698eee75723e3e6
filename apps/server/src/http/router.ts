import { SERVER_TIME_HEADER } from "@fingerpost/contract/http";
import {
  type ParamsOf,
  type ResponseOf,
  type Route,
  successStatus,
} from "@fingerpost/contract/route";
import { type RouteName, routes } from "@fingerpost/contract/table";
import { idSchema } from "@fingerpost/rules/ids";
import type { PageRight } from "@fingerpost/rules/rights";
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from "fastify";
import type * as z from "zod";

import type { Caller } from "../accounts/authenticate";
import type { Context } from "../context";
import { type Admission, admit, type Member } from "./guard";
import { notFound } from "./refusals";

type Request<R extends Route> = {
  params: ParamsOf<R>;
  query: z.output<R["query"]>;
  body: z.output<R["body"]>;
  request: FastifyRequest;
  reply: FastifyReply;
} & (R["access"] extends "public" ? unknown : { caller: Caller }) &
  (R["access"] extends PageRight ? { member: Member } : unknown);

/** Gives the route's response. One that sends for itself, as a stream or a redirect, gives `reply`. */
type Handler<R extends Route> = (
  request: Request<R>,
) => ResponseOf<R> | FastifyReply | Promise<ResponseOf<R> | undefined>;

export interface Router {
  /** Serves a route of the contract, behind its guard and with its input checked. */
  on<Name extends RouteName>(
    name: Name,
    handler: Handler<(typeof routes)[Name]>,
    options?: Pick<RouteOptions, "bodyLimit" | "errorHandler" | "preValidation">,
  ): void;
  /** For what is no API call: pages, files and providers' callbacks. */
  app: FastifyInstance;
}

function checkedParams(request: FastifyRequest): Record<string, string> {
  const params: Record<string, string> = {};
  for (const [name, value] of Object.entries(request.params as object)) {
    const id = idSchema.safeParse(value);
    if (!id.success) throw notFound("Address");
    params[name] = id.data;
  }
  return params;
}

export function createRouter(app: FastifyInstance, context: Context): Router {
  app.decorateRequest("admission");

  return {
    app,
    on(name, handler, options) {
      const { access, ...route } = routes[name] as Route;
      app.route({
        ...options,
        method: route.method,
        url: route.path,
        ...(access !== "public" && {
          // Ahead of the body, so that a stranger's upload is never read.
          async onRequest(request, reply) {
            reply.header("cache-control", "no-store");
            const pageId = checkedParams(request).id;
            request.setDecorator("admission", await admit(context, request, access, pageId));
          },
          async onSend(_request, reply) {
            reply.header(SERVER_TIME_HEADER, context.now().getTime());
          },
          async onResponse(request, { statusCode, elapsedTime }) {
            request.log.info({ route: name, statusCode, ms: Math.round(elapsedTime) }, "Answered");
          },
        }),
        async handler(request, reply) {
          reply.code(successStatus(route));
          return handler({
            ...request.getDecorator<Admission | undefined>("admission"),
            params: checkedParams(request),
            query: route.query?.parse(request.query),
            body: route.body?.parse(request.body),
            request,
            reply,
          } as never);
        },
      });
    },
  };
}
