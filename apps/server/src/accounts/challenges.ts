import { randomInt, randomUUID } from "node:crypto";

import { ApiError } from "@fingerpost/contract/errors";
import type { Challenge, CodeAnswer } from "@fingerpost/contract/routes/accounts";
import type { Queries } from "@fingerpost/database/connection";
import { challenges } from "@fingerpost/database/schema/accounts";
import { CODE_DIGITS, CODE_MINUTES, CODE_TRIES } from "@fingerpost/rules/accounts";
import { countOf } from "@fingerpost/rules/text";
import { MINUTE_MS } from "@fingerpost/rules/time";
import { and, eq, type SQL, sql } from "drizzle-orm";

import type { Context } from "../context";
import { queueJob } from "../jobs/job";
import { keyedHash, seal } from "../secrets";
import { codesSent, wrongCodes } from "./limits";
import { sendCode } from "./send-code";

type ChallengeRow = typeof challenges.$inferSelect;
type Request = Pick<ChallengeRow, "email" | "phone" | "intent">;
type CodeColumns = Pick<ChallengeRow, "codeHash" | "tries" | "expiresAt">;

export const confirmsPhone = sql`(${challenges.intent}->>'kind' = 'confirmPhone')`;

/** By intent, so that a stranger who asks for resets can't keep the owner from signing in. */
function limitKey({ intent, email }: Request): string {
  return `${intent.kind} ${email}`;
}

function hashCode(context: Context, challengeId: string, code: string): string {
  return keyedHash(context, "codes", `${challengeId} ${code}`);
}

function closed(): ApiError {
  return new ApiError(400, "code_closed", "That code can no longer be used. Start again.");
}

async function queueCode(context: Context, db: Queries, challengeId: string): Promise<CodeColumns> {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0");
  const sealedCode = seal(context, "sent codes", code);
  await queueJob(db, sendCode, { challengeId, sealedCode }, { key: challengeId });
  return {
    codeHash: hashCode(context, challengeId, code),
    tries: 0,
    expiresAt: new Date(context.now().getTime() + CODE_MINUTES * MINUTE_MS),
  };
}

export async function openChallenge(context: Context, request: Request): Promise<Challenge> {
  await codesSent.spend(context, limitKey(request));
  const id = randomUUID();
  await context.db.transaction(async (transaction) => {
    const code = await queueCode(context, transaction, id);
    await transaction.insert(challenges).values({ ...request, ...code, id });
  });
  return {
    challenge: id,
    sentTo: request.phone ? `••• ${request.phone.slice(-3)}` : request.email,
  };
}

export async function resendCode(context: Context, id: string): Promise<void> {
  const [challenge] = await context.db.select().from(challenges).where(eq(challenges.id, id));
  if (!challenge) throw closed();
  await codesSent.spend(context, limitKey(challenge));
  await context.db.transaction(async (transaction) => {
    const code = await queueCode(context, transaction, id);
    await transaction.update(challenges).set(code).where(eq(challenges.id, id));
  });
}

/** Gives the challenge for its right code, once. `scope` says which challenges the caller takes. */
export async function redeemCode(
  context: Context,
  { challenge: id, code }: CodeAnswer,
  scope: SQL | undefined,
): Promise<ChallengeRow> {
  const { db } = context;
  // The try is counted before the code is looked at, so guesses sent together get no extra ones.
  const [challenge] = await db
    .update(challenges)
    .set({ tries: sql`${challenges.tries} + 1` })
    .where(and(eq(challenges.id, id), scope))
    .returning();
  if (!challenge) throw closed();
  if (challenge.expiresAt <= context.now()) {
    throw new ApiError(400, "code_expired", "That code has expired. Ask for a new one.");
  }
  const triesLeft = CODE_TRIES - challenge.tries;
  if (triesLeft < 0)
    throw new ApiError(429, "too_many_tries", "Too many tries. Ask for a new code.");

  const key = limitKey(challenge);
  await wrongCodes.spend(context, key);
  if (challenge.codeHash !== hashCode(context, id, code)) {
    const next = triesLeft ? `${countOf(triesLeft, "try", "tries")} left.` : "Ask for a new one.";
    throw new ApiError(400, "wrong_code", `Wrong code. ${next}`);
  }

  const { rowCount } = await db.delete(challenges).where(eq(challenges.id, id));
  if (!rowCount) throw closed();
  await wrongCodes.clear(context, key);
  // Each text costs the operator money, so those stay counted even when answered.
  if (!challenge.phone) await codesSent.clear(context, key);
  return challenge;
}
