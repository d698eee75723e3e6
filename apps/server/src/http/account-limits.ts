import { ApiError } from "@fingerpost/contract/errors";
import { accountLimits } from "@fingerpost/database/schema/accounts";
import { SECOND_MS } from "@fingerpost/rules/time";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { getTableName } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

import { type Context, perServer } from "../context";
import { keyedHash } from "../secrets";

export interface Limit {
  /** Counts one use, and refuses with 429 when there is none left. */
  spend(context: Context, key: string): Promise<void>;
  clear(context: Context, key: string): Promise<void>;
}

/** Kept in PostgreSQL, so that it holds across processes. Keys are hashed: they are addresses. */
export function defineLimit(things: string, points: number, windowMs: number): Limit {
  const limiterFor = perServer(
    ({ db }) =>
      new RateLimiterPostgres({
        storeClient: db.$client,
        storeType: "pool",
        tableName: getTableName(accountLimits),
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: things,
        points,
        duration: windowMs / SECOND_MS,
      }),
  );
  return {
    async spend(context, key) {
      try {
        await limiterFor(context).consume(keyedHash(context, "limits", key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        const wait = formatDistanceStrict(error.msBeforeNext, 0, { roundingMethod: "ceil" });
        throw new ApiError(429, "too_many_tries", `Too many ${things}. Try again in ${wait}.`);
      }
    },
    async clear(context, key) {
      await limiterFor(context).delete(keyedHash(context, "limits", key));
    },
  };
}
