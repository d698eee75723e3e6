import * as z from "zod";

import { type Currency, currencySchema } from "../currencies";
import { amountSchema, checkAmount, type Money } from "../money";
import { titleSchema } from "../text";
import { instantSchema } from "../time";
import { defineBlock } from "./definition";
import { noteSchema } from "./product";

const MAX_SLOTS = 500;
const LENGTHS = "A booking lasts from 5 minutes to 24 hours";

/** Nothing for a free booking. */
export function bookingPrice(config: {
  amountMinor?: number | null;
  currency?: Currency | null;
}): Money | null {
  const { amountMinor, currency } = config;
  return amountMinor && currency ? { amountMinor, currency } : null;
}

export const bookingBlock = defineBlock({
  schema: z
    .object({
      title: titleSchema,
      durationMinutes: z
        .int(LENGTHS)
        .min(5, LENGTHS)
        .max(24 * 60, LENGTHS),
      slots: z
        .array(instantSchema)
        .overwrite((slots) => [...new Set(slots)].sort())
        .max(MAX_SLOTS, `A booking can offer up to ${MAX_SLOTS} times`),
      amountMinor: amountSchema.nullish(),
      currency: currencySchema.nullish(),
      note: noteSchema,
    })
    .superRefine(({ amountMinor, currency }, context) => {
      if (typeof amountMinor !== "number") return;
      if (currency) checkAmount({ amountMinor, currency }, "Price", ["amountMinor"], context);
      else context.addIssue({ code: "custom", path: ["currency"], message: "Choose a currency" });
    }),
  title: (config) => config.title,
  tappable: () => true,
  shown: ({ note: _note, ...config }) => config,
  takesPayment: (config) => bookingPrice(config) !== null,
});
