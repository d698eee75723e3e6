import type { VisitServices } from "@fingerpost/server/visits/services";

import type { StandIn, StandInOptions } from "./stand-in";

export interface VisitStandIn extends StandIn<VisitServices> {}

export async function startVisitStandIn(_options: StandInOptions): Promise<VisitStandIn> {
  return { services: {} };
}
