import { HOUR_MS } from "@fingerpost/rules/time";

import { defineLimit } from "../http/account-limits";
import { requireFeature } from "../http/plan-limits";
import type { Module } from "../module";
import { deliverWebhook, sendTestDelivery } from "./deliveries";
import { findWebhook, replaceSecret, saveWebhook } from "./endpoints";

const testDeliveries = defineLimit("test deliveries", 30, HOUR_MS);

export const webhooksModule: Module = {
  jobs: [deliverWebhook],
  routes({ on }, context) {
    on("getWebhook", async ({ member }) => ({
      webhook: await findWebhook(context, member.pageId),
    }));
    on("saveWebhook", ({ member, body }) => {
      requireFeature(member, "webhooks");
      return saveWebhook(context, member.pageId, body);
    });
    on("replaceWebhookSecret", ({ member }) => replaceSecret(context, member.pageId));
    on("testWebhook", async ({ member }) => {
      requireFeature(member, "webhooks");
      await testDeliveries.spend(context, member.ownerId);
      return sendTestDelivery(context, member.pageId);
    });
  },
};
