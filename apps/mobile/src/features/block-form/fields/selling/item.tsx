import type { ShownConfig } from "@fingerpost/rules/block-types";
import type { Currency } from "@fingerpost/rules/currencies";
import { formatAmount } from "@fingerpost/rules/money";
import type { Page } from "@fingerpost/rules/page";
import type { ReactNode } from "react";
import type { FieldPath } from "react-hook-form";
import type * as z from "zod";

import type { FieldsProps } from "../../block-kind";
import { FormPicture, FormText } from "../../controlled-fields";
import { PaymentsNotice, PriceFields } from "./money-fields";
import { currencyOf, withTypedAmounts } from "./typed-amounts";

/** What the forms of a product and a paid link share. */
export type ItemValues = {
  name: string;
  price: string;
  currency: Currency;
  imageUrl: string | null;
};

export function itemValues({
  name,
  amountMinor,
  currency,
  imageUrl = null,
}: ShownConfig<"product">): ItemValues {
  return { name, price: formatAmount({ amountMinor, currency }), currency, imageUrl };
}

export function newItem(page: Page): ItemValues {
  return { name: "", price: "", currency: currencyOf(page), imageUrl: null };
}

export function withTypedPrice<Values extends ItemValues, Config>(
  schema: z.ZodType<Config>,
): z.ZodType<Config, Values> {
  return withTypedAmounts(schema, (values: Values, read) => ({
    ...values,
    amountMinor: read(values.price, "Price", ["price"]),
  }));
}

/** `children` is the field for what the buyer gets. */
export function ItemFields<Values extends ItemValues>({
  form: { control },
  page,
  children,
}: FieldsProps<Values> & { children: ReactNode }): ReactNode {
  return (
    <>
      <PaymentsNotice page={page} />
      <FormText control={control} name={"name" as FieldPath<Values>} label="Name" />
      <PriceFields control={control} />
      {children}
      <FormPicture
        control={control}
        name={"imageUrl" as FieldPath<Values>}
        label="Image"
        shape="square"
      />
    </>
  );
}
