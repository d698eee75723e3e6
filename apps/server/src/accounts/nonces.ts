import { verifications } from "@fingerpost/database/schema/accounts";
import { HOUR_MS } from "@fingerpost/rules/time";

import type { Context } from "../context";
import { seal, unseal } from "../secrets";

/** A sealed expiry time, so that handing one out stores nothing. */
export function issueNonce(context: Context): string {
  return seal(context, "nonces", String(context.now().getTime() + HOUR_MS));
}

function expiryOf(context: Context, nonce: string): Date | null {
  try {
    return new Date(Number(unseal(context, "nonces", nonce)));
  } catch {
    return null;
  }
}

/** True once for each fresh nonce of ours, which is what stops an identity token being replayed. */
export async function spendNonce(context: Context, nonce: string): Promise<boolean> {
  const expiresAt = expiryOf(context, nonce);
  if (!expiresAt || expiresAt <= context.now()) return false;
  const { rowCount } = await context.db
    .insert(verifications)
    .values({ identifier: nonce, value: "spent", expiresAt })
    .onConflictDoNothing();
  return rowCount === 1;
}
