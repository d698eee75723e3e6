import { ApiError } from "@fingerpost/contract/errors";
import { MINUTE_MS } from "@fingerpost/rules/time";

import { type Context, perServer } from "../context";
import type { Visitor } from "./visitor";

const MAX_KEYS = 100_000;

/** Counts one use, and refuses with 429 when the visitor or their address has none left. */
type RateLimit = (context: Context, visitor: Visitor) => void;

/** One household has all the IPv6 addresses that share their first half. */
function networkOf(address: string): string {
  return address.includes(":") ? address.replace("::", ":0:0:0:").split(":", 4).join(":") : address;
}

/**
 * Limits for a minute, in each process's memory. One map that is emptied, not a timer for each key
 * as in rate-limiter-flexible, keeps a flood of new visitors from filling that memory.
 */
function perMinute(perVisitor: number, perAddress: number): RateLimit {
  const windowOf = perServer(() => ({ startedAt: 0, uses: new Map<string, number>() }));
  return (context, { key, address }) => {
    const window = windowOf(context);
    const now = context.now().getTime();
    if (Math.abs(now - window.startedAt) >= MINUTE_MS || window.uses.size >= MAX_KEYS) {
      window.startedAt = now;
      window.uses.clear();
    }
    const spend = (name: string): number => {
      const uses = (window.uses.get(name) ?? 0) + 1;
      window.uses.set(name, uses);
      return uses;
    };
    // A visitor who is refused uses up nothing of their neighbours' share.
    if (spend(key) > perVisitor || spend(networkOf(address)) > perAddress) {
      throw new ApiError(429, "too_many_tries", "Too many tries. Wait a minute and try again.");
    }
  };
}

export const limitEvents = perMinute(120, 10_000);

/** For forms, orders and bookings. */
export const limitPublicWrites = perMinute(60, 1000);
