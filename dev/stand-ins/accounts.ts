import type { AccountServices } from "@fingerpost/server/accounts/services";

import type { StandIn, StandInOptions } from "./stand-in";

export interface AccountStandIn extends StandIn<AccountServices> {}

export async function startAccountStandIn(_options: StandInOptions): Promise<AccountStandIn> {
  return { services: {} };
}
