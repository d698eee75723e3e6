import type { SellingServices } from "@fingerpost/server/selling/services";

import type { StandIn, StandInOptions } from "./stand-in";

export interface SellingStandIn extends StandIn<SellingServices> {}

export async function startSellingStandIn(_options: StandInOptions): Promise<SellingStandIn> {
  return { services: {} };
}
