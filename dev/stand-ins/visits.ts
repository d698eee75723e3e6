import { type VisitServices, visitServices } from "@fingerpost/server/visits/services";

import type { StandIn, StandInOptions } from "./stand-in";

export type VisitStandIn = StandIn<VisitServices>;

/** The real services, except that a headless browser counts as a person. */
export async function startVisitStandIn(_options: StandInOptions): Promise<VisitStandIn> {
  const real = visitServices({});
  return {
    services: { ...real, isBot: (agent) => real.isBot(agent.replace("HeadlessChrome", "Chrome")) },
  };
}
