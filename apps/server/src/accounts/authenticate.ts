import { ApiError } from "@fingerpost/contract/errors";
import { sessions, users } from "@fingerpost/database/schema/accounts";
import { MINUTE_MS } from "@fingerpost/rules/time";
import { eq, sql } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import { LRUCache } from "lru-cache";

import { type Context, perServer } from "../context";
import { acceptInvitations } from "../team/accept";
import { authFor } from "./auth";

export interface Caller {
  userId: string;
  email: string;
  sessionId: string;
  signedInAt: Date;
}

const verifiedTokens = perServer(
  () => new LRUCache<string, string>({ max: 10_000, ttl: 5 * MINUTE_MS }),
);

/** better-auth checks the signature and the expiry, and renews the session. That is slow, and keeps. */
async function sessionIdFor(context: Context, authorization: string): Promise<string | undefined> {
  const known = verifiedTokens(context).get(authorization);
  if (known) return known;
  const found = await authFor(context)
    .api.getSession({ headers: new Headers({ authorization }) })
    .catch((error: Error) => {
      // The database's own error tells an outage from a fault.
      throw error.cause ?? error;
    });
  if (found) verifiedTokens(context).set(authorization, found.session.id);
  return found?.session.id;
}

const callerQuery = perServer(({ db }) =>
  db
    .select({
      userId: users.id,
      email: users.email,
      sessionId: sessions.id,
      signedInAt: sessions.createdAt,
      mayBeInvited: users.mayBeInvited,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql.placeholder("sessionId")))
    .prepare("caller"),
);

/** Reads the session's row every time, so that ending a session holds at once on every server. */
export async function authenticate(context: Context, request: FastifyRequest): Promise<Caller> {
  const sessionId = await sessionIdFor(context, request.headers.authorization ?? "");
  const [found] = sessionId ? await callerQuery(context).execute({ sessionId }) : [];
  if (!found) throw new ApiError(401, "signed_out", "Sign in to continue");
  const { mayBeInvited, ...caller } = found;
  if (mayBeInvited) await acceptInvitations(context, caller);
  return caller;
}
