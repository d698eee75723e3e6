import { ApiError } from "@fingerpost/contract/errors";
import type { Challenge, CodeAnswer, Security, User } from "@fingerpost/contract/routes/accounts";
import { challenges, logins, users } from "@fingerpost/database/schema/accounts";
import { MINUTE_MS } from "@fingerpost/rules/time";
import { and, eq } from "drizzle-orm";

import type { Context } from "../context";
import type { Caller } from "./authenticate";
import { confirmsPhone, openChallenge, redeemCode } from "./challenges";
import { loadUser, loadUserRow } from "./users";

/** Leaves a few of the guard's ten minutes for filling in a form. */
const LATELY_MS = 7 * MINUTE_MS;

export async function loadSecurity(
  { db, services, now }: Context,
  { userId, signedInAt }: Caller,
): Promise<Security> {
  const { phone } = await loadUserRow(db, userId);
  const ways = await db
    .selectDistinct({ providerId: logins.providerId })
    .from(logins)
    .where(eq(logins.userId, userId))
    .orderBy(logins.providerId);
  return {
    waysIn: ways.map(({ providerId }) => (providerId === "credential" ? "email" : providerId)),
    canText: Boolean(services.sms),
    phone,
    signedInLately: now().getTime() - signedInAt.getTime() < LATELY_MS,
  };
}

export async function setTwoStep(
  context: Context,
  userId: string,
  twoStepEnabled: boolean,
): Promise<User> {
  await context.db.update(users).set({ twoStepEnabled }).where(eq(users.id, userId));
  return loadUser(context, userId);
}

export async function setPhone(
  { db }: Context,
  userId: string,
  phone: string | null,
): Promise<void> {
  await db.update(users).set({ phone }).where(eq(users.id, userId));
}

export async function proposePhone(
  context: Context,
  { email }: Caller,
  phone: string,
): Promise<Challenge> {
  if (!context.services.sms) {
    throw new ApiError(400, "not_set_up", "Text messages aren't set up here");
  }
  return openChallenge(context, { email, phone, intent: { kind: "confirmPhone" } });
}

export async function confirmPhone(
  context: Context,
  caller: Caller,
  answer: CodeAnswer,
): Promise<void> {
  const own = and(confirmsPhone, eq(challenges.email, caller.email));
  const { phone } = await redeemCode(context, answer, own);
  await setPhone(context, caller.userId, phone);
}
