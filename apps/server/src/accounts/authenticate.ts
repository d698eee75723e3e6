import { ApiError } from "@fingerpost/contract/errors";
import type { FastifyRequest } from "fastify";

import type { Context } from "../context";

export interface Caller {
  userId: string;
  email: string;
  signedInAt: Date;
}

export async function authenticate(_context: Context, _request: FastifyRequest): Promise<Caller> {
  throw new ApiError(401, "signed_out", "Sign in to continue");
}
