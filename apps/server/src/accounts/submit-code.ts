import { ApiError } from "@fingerpost/contract/errors";
import type { CodeAnswer, SignInStep } from "@fingerpost/contract/routes/accounts";
import { users } from "@fingerpost/database/schema/accounts";
import { not } from "drizzle-orm";

import type { Context } from "../context";
import { notFound } from "../http/refusals";
import { confirmsPhone, openChallenge, redeemCode } from "./challenges";
import { linkIdentity } from "./identities";
import { replacePassword, storePassword } from "./passwords";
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
    await storePassword(transaction, user.id, passwordHash);
    return user;
  });
}

export async function submitCode(context: Context, answer: CodeAnswer): Promise<SignInStep> {
  const { email, phone: textedTo, intent } = await redeemCode(context, answer, not(confirmsPhone));
  if (intent.kind === "signUp") {
    return openSession(context, await createAccount(context, email, intent.passwordHash));
  }

  const user = await findUserByEmail(context.db, email);
  const phone = user && twoStepPhone(context, user);
  // The mailbox alone must not get past a second step that goes by text.
  if (phone && phone !== textedTo) return openChallenge(context, { email, phone, intent });

  if (intent.kind === "linkIdentity") {
    return openSession(context, await linkIdentity(context, email, intent));
  }
  if (!user) throw notFound("Account");
  if (intent.kind === "resetPassword") {
    await replacePassword(context, { userId: user.id, email }, intent.passwordHash);
  }
  return openSession(context, user);
}
