import { ApiError } from "@fingerpost/contract/errors";
import type { SignInStep } from "@fingerpost/contract/routes/accounts";
import { users } from "@fingerpost/database/schema/accounts";

import type { Context } from "../context";
import { notFound } from "../http/refusals";
import { openChallenge, redeemCode } from "./challenges";
import { passwordTries } from "./limits";
import { setPassword } from "./passwords";
import { openSession, twoStepPhone } from "./sessions";
import { findUserByEmail, type UserRow } from "./users";

function createAccount(context: Context, email: string, passwordHash: string): Promise<UserRow> {
  return context.db.transaction(async (transaction) => {
    const [user] = await transaction
      .insert(users)
      .values({ email, createdAt: context.now() })
      .onConflictDoNothing()
      .returning();
    if (!user) throw new ApiError(409, "has_account", "This address has an account. Sign in.");
    await setPassword(transaction, { userId: user.id, email }, passwordHash);
    return user;
  });
}

export async function submitCode(
  context: Context,
  answer: { challenge: string; code: string },
): Promise<SignInStep> {
  const { email, phone: textedTo, intent } = await redeemCode(context, answer);
  if (intent.kind === "signUp") {
    return openSession(context, await createAccount(context, email, intent.passwordHash));
  }

  const user = await findUserByEmail(context.db, email);
  const phone = user && twoStepPhone(context, user);
  // The mailbox alone must not get past a second step that goes by text.
  if (phone && !textedTo) return openChallenge(context, { email, phone, intent });

  if (!user) throw notFound("Account");
  if (intent.kind === "resetPassword") {
    await context.db.transaction((transaction) =>
      setPassword(transaction, { userId: user.id, email }, intent.passwordHash),
    );
    await passwordTries.clear(context, email);
  }
  return openSession(context, user);
}
