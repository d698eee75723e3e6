import { createWebhookSender } from "@fingerpost/providers/webhooks";
import type { WebhookServices } from "@fingerpost/server/webhooks/services";

import type { StandIn, StandInOptions } from "./stand-in";

export type WebhookStandIn = StandIn<WebhookServices>;

/** The real sender, which here may also reach a receiver on the developer's own machine. */
export async function startWebhookStandIn(_options?: StandInOptions): Promise<WebhookStandIn> {
  const sendWebhook = createWebhookSender({ allowedAddresses: ["127.0.0.1", "::1"] });
  return { services: { sendWebhook } };
}
