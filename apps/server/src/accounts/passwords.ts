import { ApiError } from "@fingerpost/contract/errors";
import type { Challenge, SignInStep } from "@fingerpost/contract/routes/accounts";
import type { Queries } from "@fingerpost/database/connection";
import { challenges, logins, sessions, users } from "@fingerpost/database/schema/accounts";
import type { Login } from "@fingerpost/rules/accounts";
import { isAPIError } from "better-auth/api";
import { and, eq, ne } from "drizzle-orm";

import type { Context } from "../context";
import { queueMail } from "../mail/queue";
import { authFor } from "./auth";
import { openChallenge } from "./challenges";
import { hashInTurn, inHashingTurn } from "./hashing";
import { mailsFromNetwork, passwordTries } from "./limits";
import { askSecondStep, signedIn } from "./sessions";
import { loadUserRow } from "./users";

function wrongCredentials(): ApiError {
  return new ApiError(401, "wrong_credentials", "Wrong e-mail or password");
}

/** Waits for a change of password that is under way. */
async function storedHash(db: Queries, email: string): Promise<string | null | undefined> {
  const [login] = await db
    .select({ password: logins.password })
    .from(logins)
    .innerJoin(users, eq(users.id, logins.userId))
    .where(and(eq(users.email, email), eq(logins.providerId, "credential")))
    .for("share", { of: logins });
  return login?.password;
}

export async function signInWithPassword(
  context: Context,
  { email, password }: Login,
  ip: string,
): Promise<SignInStep> {
  const { db } = context;
  const hash = await storedHash(db, email);
  // Counted inside the turn, so that right passwords sent together don't use up the tries.
  const { headers, response } = await inHashingTurn(ip, async () => {
    await passwordTries.spend(context, email);
    const opened = await authFor(context).api.signInEmail({
      body: { email, password },
      returnHeaders: true,
    });
    await passwordTries.clear(context, email);
    return opened;
  }).catch((error: unknown) => {
    throw isAPIError(error) && error.statusCode < 500 ? wrongCredentials() : error;
  });

  const user = await loadUserRow(db, response.user.id);
  let step: SignInStep = signedIn(context, user, headers);
  if (user.twoStepEnabled) {
    await db.delete(sessions).where(eq(sessions.token, response.token));
    step = await askSecondStep(context, user);
  }
  // A reset made while the old password was being checked could not end this sign-in itself.
  if ((await storedHash(db, email)) !== hash) throw wrongCredentials();
  return step;
}

/** The password waits with its challenge, and takes effect only with that challenge's code. */
export async function proposePassword(
  context: Context,
  kind: "signUp" | "resetPassword",
  { email, password }: Login,
  ip: string,
): Promise<Challenge> {
  await mailsFromNetwork.spend(context, ip);
  const intent = { kind, passwordHash: await hashInTurn(ip, password) };
  return openChallenge(context, { email, phone: null, intent });
}

export async function storePassword(db: Queries, userId: string, hash: string): Promise<void> {
  await db
    .insert(logins)
    .values({ userId, providerId: "credential", accountId: userId, password: hash })
    .onConflictDoUpdate({ target: [logins.providerId, logins.accountId], set: { password: hash } });
}

/** Ends whatever the last password opened: sessions but `sessionId`, and codes that are waiting. */
export async function replacePassword(
  context: Context,
  { userId, email, sessionId }: { userId: string; email: string; sessionId?: string },
  hash: string,
): Promise<void> {
  await context.db.transaction(async (transaction) => {
    await storePassword(transaction, userId, hash);
    await transaction
      .delete(sessions)
      .where(and(eq(sessions.userId, userId), sessionId ? ne(sessions.id, sessionId) : undefined));
    await transaction.delete(challenges).where(eq(challenges.email, email));
    await queueMail(transaction, {
      to: email,
      subject: "Your Fingerpost password was changed",
      text: 'Your password was changed, and your other devices were signed out.\n\nIf this wasn\'t you, choose "Forgot password?" on the Sign in screen now.',
    });
  });
  await passwordTries.clear(context, email);
}
