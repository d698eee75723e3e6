import type { MailServices } from "@fingerpost/server/mail/services";

import type { StandIn, StandInOptions } from "./stand-in";

export interface MailStandIn extends StandIn<MailServices> {}

export async function startMailStandIn(_options: StandInOptions): Promise<MailStandIn> {
  return { services: {} };
}
