import type { WebhookServices } from "@fingerpost/server/webhooks/services";

import type { StandIn, StandInOptions } from "./stand-in";

export interface WebhookStandIn extends StandIn<WebhookServices> {}

export async function startWebhookStandIn(_options: StandInOptions): Promise<WebhookStandIn> {
  return { services: {} };
}
