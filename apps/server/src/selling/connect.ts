import { ApiError } from "@fingerpost/contract/errors";
import type { PaymentSetup } from "@fingerpost/contract/routes/selling";
import { type PaymentAccountRow, paymentAccounts } from "@fingerpost/database/schema/selling";
import type { PaymentAccount, PaymentKeys } from "@fingerpost/rules/selling";
import { eq } from "drizzle-orm";

import type { Context } from "../context";
import { invalid } from "../http/refusals";
import { raiseVersion } from "../pages/versions";
import { seal } from "../secrets";
import { checkAccount, findPaymentAccount, KEY_PURPOSE, providerFailure } from "./accounts";
import { closeOpenOrders } from "./closing";
import { providerWebhookOf } from "./provider-webhook";

export async function paymentSetup(context: Context, userId: string): Promise<PaymentSetup | null> {
  const account = await findPaymentAccount(context, userId);
  if (!account) return null;
  const { keyId, status, problem } = account;
  return { keyId, status, problem, webhook: providerWebhookOf(context, userId) };
}

/** Closes open orders before the keys go, and again for any order that was made meanwhile. */
async function replaceAccount(
  context: Context,
  userId: string,
  next?: PaymentAccountRow,
): Promise<void> {
  const former = await findPaymentAccount(context, userId);
  await closeOpenOrders(context, { sellerId: userId });
  await context.db.transaction(async (transaction) => {
    await (next
      ? transaction
          .insert(paymentAccounts)
          .values(next)
          .onConflictDoUpdate({ target: paymentAccounts.userId, set: next })
      : transaction.delete(paymentAccounts).where(eq(paymentAccounts.userId, userId)));
    await raiseVersion(transaction, { ownerId: userId });
  });
  if (former) await closeOpenOrders(context, { sellerId: userId }, former);
}

/** Razorpay shows a secret only once, so a typing slip must not cost the seller keys that work. */
async function requireAccepted(context: Context, keys: PaymentKeys): Promise<void> {
  const failure = await context.services.payments.checkKeys(keys).catch(providerFailure);
  if (!failure) return;
  if (failure.kind === "unreachable") throw new ApiError(503, "provider_away", failure.message);
  throw invalid("keySecret", "Razorpay doesn't accept those keys, so your present ones were kept");
}

export async function connectPayments(
  context: Context,
  userId: string,
  { keyId, keySecret }: PaymentKeys,
): Promise<PaymentAccount> {
  const present = await findPaymentAccount(context, userId);
  if (present?.status === "active") await requireAccepted(context, { keyId, keySecret });
  const sealedSecret = seal(context, KEY_PURPOSE, keySecret);
  const account: PaymentAccountRow = {
    userId,
    keyId,
    sealedSecret,
    status: "unverified",
    problem: null,
  };
  await replaceAccount(context, userId, account);
  return { keyId, status: await checkAccount(context, account) };
}

export function disconnectPayments(context: Context, userId: string): Promise<void> {
  return replaceAccount(context, userId);
}
