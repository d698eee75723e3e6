import * as z from "zod";

import { handleRefusal, readHandle } from "../handles";
import { MAX_URL_CHARACTERS } from "../limits";
import { NETWORK_IDS } from "../networks";
import { lineSchema } from "../text";
import { defineBlock } from "./definition";

export const MAX_PROFILES = 30;

const profileSchema = z
  .object({
    network: z.enum(NETWORK_IDS, `Network must be one of ${NETWORK_IDS.join(", ")}`),
    handle: lineSchema({ label: "Handle", max: MAX_URL_CHARACTERS }),
  })
  .check(({ value: profile, issues }) => {
    const handle = readHandle(profile.network, profile.handle);
    if (handle) profile.handle = handle;
    else
      issues.push({
        code: "custom",
        input: profile,
        path: ["handle"],
        message: handleRefusal(profile),
      });
  });

export const socialsBlock = defineBlock({
  schema: z.object({
    profiles: z
      .array(profileSchema)
      .min(1, "Add at least one network")
      .max(MAX_PROFILES, `A block holds up to ${MAX_PROFILES} profiles`),
  }),
  title: (config) => (config.profiles.length === 1 ? "Social link" : "Social links"),
  tappable: () => true,
  shown: (config) => config,
});
