import * as z from "zod";

import { currencySchema } from "../currencies";
import { MAX_TEXT_CHARACTERS } from "../limits";
import { pictureUrlSchema } from "../media";
import { amountSchema, checkAmount } from "../money";
import { lineSchema, paragraphSchema } from "../text";
import { defineBlock } from "./definition";

/** The public part of a product or a paid link. */
export const itemSchema = z
  .object({
    name: lineSchema({ label: "Name" }),
    amountMinor: amountSchema,
    currency: currencySchema,
    imageUrl: pictureUrlSchema.nullish(),
  })
  .superRefine((price, context) => checkAmount(price, "Price", ["amountMinor"], context));
type Item = z.output<typeof itemSchema>;

export function shownItem({ name, amountMinor, currency, imageUrl }: Item): Item {
  return { name, amountMinor, currency, imageUrl };
}

/** For the buyer alone, once they have paid or booked. */
export const noteSchema = paragraphSchema({
  label: "Note",
  max: MAX_TEXT_CHARACTERS,
  mayBeEmpty: true,
}).nullish();

export const productBlock = defineBlock({
  schema: itemSchema.safeExtend({
    note: noteSchema,
  }),
  title: (config) => config.name,
  tappable: () => true,
  shown: shownItem,
  takesPayment: () => true,
  forSale: true,
});
