import { planNotices } from "@fingerpost/database/schema/plans";
import { eq } from "drizzle-orm";

import type { Module } from "../module";
import { submitReceipt } from "./receipts";
import { checkSubscription, queueSubscriptionChecks } from "./renewals";

export const plansModule: Module = {
  jobs: [checkSubscription, queueSubscriptionChecks],
  routes({ on }, context) {
    on("submitReceipt", ({ caller, body }) => submitReceipt(context, caller.userId, body));
    on("getPlanNotice", async ({ caller }) => {
      const [notice = null] = await context.db
        .select({ title: planNotices.title, text: planNotices.text })
        .from(planNotices)
        .where(eq(planNotices.userId, caller.userId));
      return { notice };
    });
    on("dismissPlanNotice", async ({ caller }) => {
      await context.db.delete(planNotices).where(eq(planNotices.userId, caller.userId));
    });
  },
};
