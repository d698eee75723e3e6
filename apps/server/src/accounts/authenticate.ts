import { ApiError } from "@fingerpost/contract/errors";
import type { FastifyRequest } from "fastify";

import type { Context } from "../context";
import { acceptInvitations } from "../team/accept";
import { authFor } from "./auth";

export interface Caller {
  userId: string;
  email: string;
  sessionId: string;
  signedInAt: Date;
}

export async function authenticate(context: Context, request: FastifyRequest): Promise<Caller> {
  const headers = new Headers({ authorization: request.headers.authorization ?? "" });
  const found = await authFor(context)
    .api.getSession({ headers })
    .catch((error: Error) => {
      // The database's own error tells an outage from a fault.
      throw error.cause ?? error;
    });
  if (!found) throw new ApiError(401, "signed_out", "Sign in to continue");
  const { user, session } = found;
  if (user.mayBeInvited) await acceptInvitations(context, user);
  return {
    userId: user.id,
    email: user.email,
    sessionId: session.id,
    signedInAt: session.createdAt,
  };
}
