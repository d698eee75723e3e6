import { ApiError } from "@fingerpost/contract/errors";
import { driverError, isDatabaseBusy } from "@fingerpost/database/errors";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import * as z from "zod";

import { unavailable } from "./refusals";

// zod's own messages, unlike ours, don't say which field they mean.
const STOCK_MESSAGE = /^(Invalid|Too (big|small)|Unrecognized)/;
const MAX_FIELDS_NAMED = 50;

function fromIssues({ issues }: z.ZodError): ApiError {
  const fields = new Map<string, string>();
  for (const { path, message } of issues.slice(0, MAX_FIELDS_NAMED)) {
    const field = path.join(".") || "body";
    if (!fields.has(field)) {
      fields.set(field, STOCK_MESSAGE.test(message) ? `${field}: ${message}` : message);
    }
  }
  const [message = "Check the request"] = fields.values();
  return new ApiError(400, "invalid", message, Object.fromEntries(fields));
}

/** What to tell the caller about anything thrown. Faults of our own are logged, not shown. */
export function refusalFor(error: unknown, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof z.ZodError) return fromIssues(error);
  const { statusCode = 500, code, message } = error as FastifyError;
  if (code === "FST_ERR_CTP_BODY_TOO_LARGE") {
    const limit = request.routeOptions.bodyLimit.toLocaleString("en");
    return new ApiError(413, "too_large", `This request can have up to ${limit} bytes`);
  }
  if (statusCode < 500) return new ApiError(statusCode, "invalid", message);
  request.log.error({ err: driverError(error), route: request.routeOptions.url }, "Request failed");
  if (isDatabaseBusy(error)) return unavailable();
  return new ApiError(500, "server_fault", "Something went wrong on our side. Try again.");
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, fields } = refusalFor(error, request);
  reply.code(status).type("application/json").send({ error: { code, message, fields } });
}
