import { type AccountServices, accountServices } from "./accounts/services";
import { type AssistServices, assistServices } from "./assist/services";
import { type MailServices, mailServices } from "./mail/services";
import { type PlanServices, planServices } from "./plans/services";
import { type SellingServices, sellingServices } from "./selling/services";
import { type VisitServices, visitServices } from "./visits/services";
import { type WebhookServices, webhookServices } from "./webhooks/services";
import type { Settings } from "./settings";

/** Everything outside the process and its database. A service that is not set up is absent. */
export interface Services
  extends
    AccountServices,
    AssistServices,
    MailServices,
    PlanServices,
    SellingServices,
    VisitServices,
    WebhookServices {
  clock: () => Date;
  /** The exported browser app, to serve under /app. */
  browserAppDirectory?: string;
}

export function productionServices(settings: Settings): Services {
  return {
    clock: () => new Date(),
    ...accountServices(settings),
    ...assistServices(settings),
    ...mailServices(settings),
    ...planServices(settings),
    ...sellingServices(),
    ...visitServices(settings),
    ...webhookServices(),
  };
}
