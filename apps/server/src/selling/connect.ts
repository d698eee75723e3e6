import type { PaymentSetup } from "@fingerpost/contract/routes/selling";
import { type PaymentAccountRow, paymentAccounts } from "@fingerpost/database/schema/selling";
import type { PaymentAccount, PaymentKeys } from "@fingerpost/rules/selling";
import { eq } from "drizzle-orm";

import type { Context } from "../context";
import { raiseVersion } from "../pages/versions";
import { seal } from "../secrets";
import { checkAccount, findPaymentAccount, KEY_PURPOSE } from "./accounts";
import { closeOpenOrders } from "./closing";
import { providerWebhookOf } from "./provider-webhook";

export async function paymentSetup(context: Context, userId: string): Promise<PaymentSetup | null> {
  const account = await findPaymentAccount(context, userId);
  if (!account) return null;
  const { keyId, status, problem } = account;
  return { keyId, status, problem, webhook: providerWebhookOf(context, userId) };
}

export async function connectPayments(
  context: Context,
  userId: string,
  { keyId, keySecret }: PaymentKeys,
): Promise<PaymentAccount> {
  await closeOpenOrders(context, { sellerId: userId });
  const sealedSecret = seal(context, KEY_PURPOSE, keySecret);
  const account: PaymentAccountRow = {
    userId,
    keyId,
    sealedSecret,
    status: "unverified",
    problem: null,
  };
  await context.db.transaction(async (transaction) => {
    await transaction
      .insert(paymentAccounts)
      .values(account)
      .onConflictDoUpdate({ target: paymentAccounts.userId, set: account });
    await raiseVersion(transaction, { ownerId: userId });
  });
  return { keyId, status: await checkAccount(context, account) };
}

export async function disconnectPayments(context: Context, userId: string): Promise<void> {
  await closeOpenOrders(context, { sellerId: userId });
  await context.db.transaction(async (transaction) => {
    await transaction.delete(paymentAccounts).where(eq(paymentAccounts.userId, userId));
    await raiseVersion(transaction, { ownerId: userId });
  });
}
