import { createHmac } from "node:crypto";

import { visitors } from "@fingerpost/database/schema/visits";
import { MINUTE_MS } from "@fingerpost/rules/time";
import { inArray, isNull, lte, or } from "drizzle-orm";
import type { FastifyRequest } from "fastify";

import { type Context, perServer } from "../context";
import type { Job } from "../jobs/job";
import { keyFor } from "../secrets";

const REPEAT_WINDOW_MS = 30 * MINUTE_MS;

export interface Visitor {
  /** 128 bits in hex. The same person has another on every page. */
  key: string;
  address: string;
  userAgent: string;
}

const hashKey = perServer((context) => keyFor(context, "visitors"));

export function visitorOf(context: Context, request: FastifyRequest, pageId: string): Visitor {
  const { "user-agent": userAgent = "", "accept-language": language = "" } = request.headers;
  // A socket that has already closed has no address.
  const address = (request.ip ?? "").replace(/^::ffff:/, "");
  const key = createHmac("sha256", hashKey(context))
    .update(`${pageId}\n${address}\n${userAgent}\n${language}`)
    .digest()
    .toString("hex", 0, 16);
  return { key, address, userAgent };
}

/** A view counted at this time or before no longer makes another a repeat. */
export function repeatCutoff(now: Date): Date {
  return new Date(now.getTime() - REPEAT_WINDOW_MS);
}

export const clearVisitors: Job = {
  name: "clear-visitors",
  schedule: "* * * * *",
  async run({ db, now }) {
    const expired = db
      .select({ key: visitors.key })
      .from(visitors)
      .where(or(isNull(visitors.viewedAt), lte(visitors.viewedAt, repeatCutoff(now()))))
      // Waiting for a row that is being counted could deadlock with that batch.
      .for("update", { skipLocked: true });
    await db.delete(visitors).where(inArray(visitors.key, expired));
  },
};
