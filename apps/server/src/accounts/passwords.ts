import { ApiError } from "@fingerpost/contract/errors";
import type { Challenge, SignInStep } from "@fingerpost/contract/routes/accounts";
import type { Queries } from "@fingerpost/database/connection";
import { challenges, logins, sessions } from "@fingerpost/database/schema/accounts";
import type { Login } from "@fingerpost/rules/accounts";
import { isAPIError } from "better-auth/api";
import { and, eq, ne } from "drizzle-orm";

import type { Context } from "../context";
import { authFor } from "./auth";
import { openChallenge } from "./challenges";
import { hashInTurn, inHashingTurn } from "./hashing";
import { passwordTries } from "./limits";
import { askSecondStep, signedIn } from "./sessions";
import { loadUserRow } from "./users";

/** Counted inside the turn, so that right passwords sent together don't use up the tries. */
function tryPassword<Result>(
  context: Context,
  email: string,
  check: () => Promise<Result>,
): Promise<Result> {
  return inHashingTurn(async () => {
    await passwordTries.spend(context, email);
    const result = await check();
    await passwordTries.clear(context, email);
    return result;
  });
}

export async function signInWithPassword(context: Context, login: Login): Promise<SignInStep> {
  const { headers, response } = await tryPassword(context, login.email, () =>
    authFor(context).api.signInEmail({ body: login, returnHeaders: true }),
  ).catch((error: unknown) => {
    if (!isAPIError(error) || error.statusCode >= 500) throw error;
    throw new ApiError(401, "wrong_credentials", "Wrong e-mail or password");
  });
  const user = await loadUserRow(context.db, response.user.id);
  if (!user.twoStepEnabled) return signedIn(context, user, headers);
  await context.db.delete(sessions).where(eq(sessions.token, response.token));
  return askSecondStep(context, user);
}

/** The password waits with its challenge, and takes effect only with that challenge's code. */
export async function proposePassword(
  context: Context,
  kind: "signUp" | "resetPassword",
  { email, password }: Login,
): Promise<Challenge> {
  const intent = { kind, passwordHash: await hashInTurn(password) };
  return openChallenge(context, { email, phone: null, intent });
}

/** Also ends whatever the last password opened: sessions, and sign-ins that wait for a code. */
export async function setPassword(
  transaction: Queries,
  { userId, email, sessionId }: { userId: string; email: string; sessionId?: string },
  password: string,
): Promise<void> {
  await transaction
    .insert(logins)
    .values({ userId, providerId: "credential", accountId: userId, password })
    .onConflictDoUpdate({ target: [logins.providerId, logins.accountId], set: { password } });
  await transaction
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), sessionId ? ne(sessions.id, sessionId) : undefined));
  await transaction.delete(challenges).where(eq(challenges.email, email));
}
