import * as z from "zod";

import { pictureUrlSchema } from "../media";
import { lineSchema } from "../text";
import { urlSchema } from "../urls";
import { defineBlock } from "./definition";

export const paidLinkBlock = defineBlock({
  schema: z.object({
    name: lineSchema({ label: "Name" }),
    amountMinor: z.int().positive(),
    currency: z.string(),
    imageUrl: pictureUrlSchema.nullish(),
    url: urlSchema,
  }),
  title: (config) => config.name,
  tappable: () => true,
  shown: ({ name, amountMinor, currency, imageUrl }) => ({ name, amountMinor, currency, imageUrl }),
  takesPayment: () => true,
  forSale: true,
});
