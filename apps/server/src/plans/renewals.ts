import { subscriptions } from "@fingerpost/database/schema/plans";
import { and, eq, lte } from "drizzle-orm";

import type { Context } from "../context";
import { type Job, queueJob } from "../jobs/job";
import { changeSubscriptions } from "./account-plan";
import {
  CLOSE_CHECK_MS,
  isSubscription,
  recordAnswer,
  runningTerm,
  type SubscriptionRow,
} from "./subscriptions";

async function askAgain(context: Context, row: SubscriptionRow): Promise<void> {
  const answer = await context.services.stores[row.store]?.check(row.id).catch((error: unknown) => {
    context.log.warn({ err: error, store: row.store }, "A store could not be asked");
    return undefined;
  });
  await changeSubscriptions(context, row.userId, async (transaction) => {
    // A receipt sent meanwhile brought a newer answer.
    const isUnchanged = and(isSubscription(row), eq(subscriptions.endsAt, row.endsAt));
    if ((await transaction.$count(subscriptions, isUnchanged)) === 0) return;
    if (answer !== undefined) return recordAnswer(transaction, row, answer, context.now());
    // A store that can't be asked downgrades nobody.
    if (row.status === "running") {
      await transaction
        .update(subscriptions)
        .set(runningTerm(row.endsAt, context.now()))
        .where(isUnchanged);
    }
  });
}

export const checkSubscription: Job<Pick<SubscriptionRow, "store" | "id">> = {
  name: "check-subscription",
  maxAttempts: 1,
  async run(context, key) {
    const [row] = await context.db.select().from(subscriptions).where(isSubscription(key));
    if (row) await askAgain(context, row);
  },
};

export const queueSubscriptionChecks: Job = {
  name: "queue-subscription-checks",
  schedule: "* * * * *",
  async run({ db, now }) {
    const due = await db
      .update(subscriptions)
      .set({ checkAt: new Date(now().getTime() + CLOSE_CHECK_MS) })
      .where(lte(subscriptions.checkAt, now()))
      .returning({ store: subscriptions.store, id: subscriptions.id });
    for (const key of due) {
      // One queue for each store, so that a slow one can't hold up mail.
      await queueJob(db, checkSubscription, key, { queue: `store ${key.store}` });
    }
  },
};
