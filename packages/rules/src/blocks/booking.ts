import * as z from "zod";

import { titleSchema } from "../text";
import { instantSchema } from "../time";
import { defineBlock } from "./definition";

export const bookingBlock = defineBlock({
  schema: z.object({
    title: titleSchema,
    durationMinutes: z.int().positive(),
    slots: z.array(instantSchema),
    amountMinor: z.int().positive().nullish(),
    currency: z.string().nullish(),
  }),
  title: (config) => config.title,
  tappable: () => true,
  shown: (config) => config,
  takesPayment: (config) => Boolean(config.amountMinor),
});
