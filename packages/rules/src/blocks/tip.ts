import * as z from "zod";

import { titleSchema } from "../text";
import { defineBlock } from "./definition";

export const tipBlock = defineBlock({
  schema: z.object({
    title: titleSchema,
    currency: z.string(),
    amountsMinor: z.array(z.int().positive()),
  }),
  title: (config) => config.title,
  tappable: () => true,
  shown: (config) => config,
  takesPayment: () => true,
});
