import type { Challenge, SignedIn } from "@fingerpost/contract/routes/accounts";
import { sessions } from "@fingerpost/database/schema/accounts";
import { eq } from "drizzle-orm";

import type { Context } from "../context";
import { authFor } from "./auth";
import { openChallenge } from "./challenges";
import { userFromRow, type UserRow } from "./users";

/** `headers` are those of the better-auth call that opened the session. */
export function signedIn(context: Context, user: UserRow, headers: Headers): SignedIn {
  const token = headers.get("set-auth-token");
  if (!token) throw new Error("better-auth gave no session token");
  return { token, user: userFromRow(user, context.now()) };
}

export async function openSession(context: Context, user: UserRow): Promise<SignedIn> {
  const { headers } = await authFor(context).api.signInProven({
    body: { userId: user.id },
    returnHeaders: true,
  });
  return signedIn(context, user, headers);
}

export async function closeSession({ db }: Context, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

/** The number that an account's two-step codes go to, or null when none goes by text. */
export function twoStepPhone({ services }: Context, user: UserRow): string | null {
  return user.twoStepEnabled && services.sms ? user.phone : null;
}

export function askSecondStep(context: Context, user: UserRow): Promise<Challenge> {
  const phone = twoStepPhone(context, user);
  return openChallenge(context, { email: user.email, phone, intent: { kind: "twoStep" } });
}
