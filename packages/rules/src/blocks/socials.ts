import * as z from "zod";

import { NETWORK_IDS } from "../networks";
import { lineSchema } from "../text";
import { defineBlock } from "./definition";

export const socialsBlock = defineBlock({
  schema: z.object({
    profiles: z.array(
      z.object({ network: z.enum(NETWORK_IDS), handle: lineSchema({ label: "Handle" }) }),
    ),
  }),
  title: (config) => (config.profiles.length === 1 ? "Social link" : "Social links"),
  tappable: () => true,
  shown: (config) => config,
});
