import { ApiError } from "@fingerpost/contract/errors";
import type { User } from "@fingerpost/contract/routes/accounts";
import type { Receipt } from "@fingerpost/contract/routes/plans";
import { users } from "@fingerpost/database/schema/accounts";
import { subscriptions } from "@fingerpost/database/schema/plans";
import type { StoreSubscription } from "@fingerpost/providers/stores/store";
import { idSchema } from "@fingerpost/rules/ids";
import { STORE_NAMES } from "@fingerpost/rules/plans";
import { HOUR_MS } from "@fingerpost/rules/time";
import { eq } from "drizzle-orm";

import { defineLimit } from "../http/account-limits";
import { loadUser } from "../accounts/users";
import type { Context } from "../context";
import { invalid } from "../http/refusals";
import { changeSubscriptions } from "./account-plan";
import { isSubscription, recordAnswer } from "./subscriptions";

const receiptsSent = defineLimit("receipts", 60, HOUR_MS);

function someoneElses(): ApiError {
  return new ApiError(409, "receipt_in_use", "That purchase belongs to another Fingerpost account");
}

async function askStore(
  { services, log }: Context,
  { store, receipt }: Receipt,
): Promise<StoreSubscription> {
  const name = STORE_NAMES[store];
  const adapter = services.stores[store];
  if (!adapter) throw invalid("store", `Plans can't be bought through ${name} here`);
  const answer = await adapter.check(receipt).catch((error: unknown) => {
    log.warn({ err: error, store }, "A store could not be asked");
    throw new ApiError(
      503,
      "store_unreachable",
      `Can't reach ${name}. Your purchase is safe: restore it in a while.`,
    );
  });
  if (!answer) throw invalid("receipt", `That purchase is not known to ${name}`);
  return answer;
}

/** A purchase made for an account that has since been deleted may go to a new one. */
async function namesAnotherAccount(
  { db }: Context,
  answer: StoreSubscription,
  userId: string,
): Promise<boolean> {
  const named = idSchema.safeParse(answer.accountId).data ?? userId;
  return named !== userId && (await db.$count(users, eq(users.id, named))) > 0;
}

export async function submitReceipt(
  context: Context,
  userId: string,
  receipt: Receipt,
): Promise<User> {
  await receiptsSent.spend(context, userId);
  const answer = await askStore(context, receipt);
  if (await namesAnotherAccount(context, answer, userId)) throw someoneElses();

  const now = context.now();
  const claim = { store: receipt.store, id: answer.id, userId, plan: answer.plan, endsAt: now };
  const isRunning = await changeSubscriptions(context, userId, async (transaction) => {
    await transaction.insert(subscriptions).values(claim).onConflictDoNothing();
    const [row] = await transaction.select().from(subscriptions).where(isSubscription(claim));
    if (row?.userId !== userId) throw someoneElses();
    if (row.status === "replaced") return false;
    await recordAnswer(transaction, row, answer, now);
    return answer.activeUntil !== null;
  });
  if (!isRunning) throw new ApiError(400, "subscription_ended", "That subscription is not active");
  return loadUser(context, userId);
}
