import { users } from "@fingerpost/database/schema/accounts";
import { type PaymentAccountRow, paymentAccounts } from "@fingerpost/database/schema/selling";
import { PaymentError } from "@fingerpost/providers/payments/provider";
import type { PaymentAccount, PaymentKeys } from "@fingerpost/rules/selling";
import { and, eq, ne } from "drizzle-orm";

import type { Context } from "../context";
import { queueMail } from "../mail/queue";
import { raiseVersion } from "../pages/versions";
import { unseal } from "../secrets";
import { keysFailedMail } from "./mails";

export const KEY_PURPOSE = "payment key";

export async function findPaymentAccount(
  { db }: Context,
  userId: string | null,
): Promise<PaymentAccountRow | undefined> {
  if (userId === null) return undefined;
  return (await db.select().from(paymentAccounts).where(eq(paymentAccounts.userId, userId)))[0];
}

/** Leaves alone an account whose keys have changed since it was read. */
function setStatus(
  { db }: Context,
  account: PaymentAccountRow,
  status: PaymentAccount["status"],
): Promise<void> {
  const { userId, sealedSecret } = account;
  return db.transaction(async (transaction) => {
    const [seller] = await transaction
      .update(paymentAccounts)
      .set({ status })
      .from(users)
      .where(
        and(
          eq(users.id, userId),
          eq(paymentAccounts.userId, userId),
          eq(paymentAccounts.sealedSecret, sealedSecret),
          ne(paymentAccounts.status, status),
        ),
      )
      .returning({ email: users.email });
    if (!seller) return;
    await raiseVersion(transaction, { ownerId: userId });
    if (account.status === "active") await queueMail(transaction, keysFailedMail(seller.email));
  });
}

/** Every call to the provider passes here, so its answer keeps the account's status true. */
export async function withKeys<Answer>(
  context: Context,
  account: PaymentAccountRow,
  call: (keys: PaymentKeys) => Promise<Answer>,
): Promise<Answer> {
  const keySecret = unseal(context, KEY_PURPOSE, account.sealedSecret);
  try {
    const answer = await call({ keyId: account.keyId, keySecret });
    if (account.status !== "active") await setStatus(context, account, "active");
    return answer;
  } catch (error) {
    if (providerFailure(error).kind === "badKeys") await setStatus(context, account, "failed");
    throw error;
  }
}

/** For a `catch`: gives the provider's failure, and throws any other on. */
export function providerFailure(error: unknown): PaymentError {
  if (error instanceof PaymentError) return error;
  throw error;
}

export function checkAccount(
  context: Context,
  account: PaymentAccountRow,
): Promise<PaymentAccount["status"]> {
  return withKeys(context, account, context.services.payments.checkKeys).then(
    () => "active",
    (error) => (providerFailure(error).kind === "badKeys" ? "failed" : account.status),
  );
}
