import * as z from "zod";

import { currencySchema } from "../currencies";
import { amountSchema, checkAmount } from "../money";
import { titleSchema } from "../text";
import { defineBlock } from "./definition";

const MAX_SUGGESTIONS = 6;

export const tipBlock = defineBlock({
  schema: z
    .object({
      title: titleSchema,
      currency: currencySchema,
      amountsMinor: z
        .array(amountSchema)
        .overwrite((amounts) => [...new Set(amounts)])
        .max(MAX_SUGGESTIONS, `Suggest up to ${MAX_SUGGESTIONS} amounts`),
    })
    .superRefine(({ amountsMinor, currency }, context) => {
      amountsMinor.forEach((amountMinor, index) =>
        checkAmount({ amountMinor, currency }, "Amount", ["amountsMinor", index], context),
      );
    }),
  title: (config) => config.title,
  tappable: () => true,
  shown: (config) => config,
  takesPayment: () => true,
});
