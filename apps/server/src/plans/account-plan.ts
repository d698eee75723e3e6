import type { Queries } from "@fingerpost/database/connection";
import { users } from "@fingerpost/database/schema/accounts";
import { planNotices, subscriptions } from "@fingerpost/database/schema/plans";
import { planRank } from "@fingerpost/rules/plans";
import { and, desc, eq, gt } from "drizzle-orm";

import type { Context } from "../context";
import { lockAccount, raiseVersion } from "../pages/versions";
import { downgrade } from "./downgrade";

/** Runs `change` with the account locked, then gives it the best plan that it has running. */
export function changeSubscriptions<Result>(
  context: Context,
  userId: string,
  change: (transaction: Queries) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction(async (transaction) => {
    const account = await lockAccount(transaction, userId);
    const result = await change(transaction);

    const running = await transaction
      .select()
      .from(subscriptions)
      .where(and(eq(subscriptions.userId, userId), gt(subscriptions.endsAt, context.now())))
      .orderBy(desc(subscriptions.endsAt));
    const [best] = running.sort((a, b) => planRank(b.plan) - planRank(a.plan));
    const { plan = "free", endsAt: planExpiresAt = null } = best ?? {};
    if (plan === account.plan && Number(planExpiresAt) === Number(account.planExpiresAt))
      return result;

    await transaction.update(users).set({ plan, planExpiresAt }).where(eq(users.id, userId));
    await raiseVersion(transaction, { ownerId: userId });
    if (plan !== account.plan)
      await transaction.delete(planNotices).where(eq(planNotices.userId, userId));
    if (planRank(plan) < planRank(account.plan))
      await downgrade(context, transaction, account, plan);
    return result;
  });
}
