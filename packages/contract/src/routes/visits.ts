import { idSchema } from "@fingerpost/rules/ids";
import { NETWORK_IDS } from "@fingerpost/rules/networks";
import * as z from "zod";

import { defineRoutes } from "../route";

export const MAX_EVENT_BYTES = 4000;

const eventSchema = z.object({
  pageId: idSchema,
  kind: z.enum(["view", "tap", "seen"], "Kind must be view, tap or seen"),
  blockId: idSchema.nullish(),
  /** Which icon of a socials block was tapped. */
  network: z.enum(NETWORK_IDS).nullish(),
  referrer: z.string().nullish(),
  utmSource: z.string().nullish(),
  /** The order that the visitor was served. Without it, the present one. */
  arrangement: z
    .string()
    .regex(/^[\w-]{1,40}$/, "That is not an arrangement of this page")
    .nullish(),
  /** How many blocks, from the top, have come on screen. */
  depth: z.int().min(0).nullish(),
});
export type VisitEvent = z.output<typeof eventSchema>;

export const visitRoutes = defineRoutes({
  countEvent: {
    method: "POST",
    path: "/events",
    summary: "Count a view, a tap, or how far down a visitor got",
    access: "public",
    body: eventSchema,
  },
});
