import type { AssistServices } from "@fingerpost/server/assist/services";

import type { StandIn, StandInOptions } from "./stand-in";

export interface AssistStandIn extends StandIn<AssistServices> {}

export async function startAssistStandIn(_options: StandInOptions): Promise<AssistStandIn> {
  return { services: {} };
}
