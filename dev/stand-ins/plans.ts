import type { PlanServices } from "@fingerpost/server/plans/services";

import type { StandIn, StandInOptions } from "./stand-in";

export interface PlanStandIn extends StandIn<PlanServices> {}

export async function startPlanStandIn(_options: StandInOptions): Promise<PlanStandIn> {
  return { services: {} };
}
