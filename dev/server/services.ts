import type { Services } from "@fingerpost/server/services";

import { type AccountStandIn, startAccountStandIn } from "../stand-ins/accounts";
import { type AssistStandIn, startAssistStandIn } from "../stand-ins/assist";
import { type MailStandIn, startMailStandIn } from "../stand-ins/mail";
import { type PlanStandIn, startPlanStandIn } from "../stand-ins/plans";
import { type SellingStandIn, startSellingStandIn } from "../stand-ins/selling";
import { type VisitStandIn, startVisitStandIn } from "../stand-ins/visits";
import { type WebhookStandIn, startWebhookStandIn } from "../stand-ins/webhooks";
import type { StandInOptions } from "../stand-ins/stand-in";

export type StandIns = {
  accounts: AccountStandIn;
  assist: AssistStandIn;
  mail: MailStandIn;
  plans: PlanStandIn;
  selling: SellingStandIn;
  visits: VisitStandIn;
  webhooks: WebhookStandIn;
};

export async function startStandIns(options: StandInOptions): Promise<StandIns> {
  return {
    accounts: await startAccountStandIn(options),
    assist: await startAssistStandIn(options),
    mail: await startMailStandIn(options),
    plans: await startPlanStandIn(options),
    selling: await startSellingStandIn(options),
    visits: await startVisitStandIn(options),
    webhooks: await startWebhookStandIn(options),
  };
}

export function standInServices(standIns: StandIns, clock: () => Date): Services {
  return {
    clock,
    ...standIns.accounts.services,
    ...standIns.assist.services,
    ...standIns.mail.services,
    ...standIns.plans.services,
    ...standIns.selling.services,
    ...standIns.visits.services,
    ...standIns.webhooks.services,
  };
}
