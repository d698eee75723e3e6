import { tipBlock } from "@fingerpost/rules/blocks/tip";
import type { Currency } from "@fingerpost/rules/currencies";
import { formatAmount, formatMoney } from "@fingerpost/rules/money";
import { Row, Stack, Text } from "@fingerpost/ui";
import type { ReactNode } from "react";

import { defineKind, type FieldsProps } from "../block-kind";
import { FormText } from "../controlled-fields";
import { CurrencyField, PaymentsNotice } from "./selling/money-fields";
import { currencyOf, withTypedAmounts } from "./selling/typed-amounts";

const AMOUNT_FIELDS = 3;

type Values = { title: string; currency: Currency; amounts: string[] };

function padded(amounts: string[]): string[] {
  return Array.from(
    { length: Math.max(amounts.length, AMOUNT_FIELDS) },
    (_, index) => amounts[index] ?? "",
  );
}

function TipFields({ form: { control, getValues }, page }: FieldsProps<Values>): ReactNode {
  return (
    <>
      <PaymentsNotice page={page} />
      <FormText control={control} name="title" label="Title" />
      <CurrencyField control={control} />
      <Row gap="sm" align="start">
        {getValues("amounts").map((_, index) => (
          <Stack key={index} grow>
            <FormText
              control={control}
              name={`amounts.${index}`}
              label={`Amount ${index + 1}`}
              kind="decimal"
            />
          </Stack>
        ))}
      </Row>
      <Text variant="caption" tone="muted">
        These are suggestions. Visitors can also type an amount of their own.
      </Text>
    </>
  );
}

export const tipKind = defineKind<"tip", Values>({
  name: "Tip",
  icon: "hand-coins",
  line: "Let people say thanks with money",
  schema: withTypedAmounts(tipBlock.schema, (values: Values, read) => ({
    ...values,
    amountsMinor: values.amounts.flatMap((typed, index) =>
      typed.trim() ? read(typed, "Amount", ["amounts", index]) : [],
    ),
  })),
  values: ({ title, currency, amountsMinor }) => ({
    title,
    currency,
    amounts: padded(amountsMinor.map((amountMinor) => formatAmount({ amountMinor, currency }))),
  }),
  start(page) {
    const currency = currencyOf(page);
    return {
      title: "Support my work",
      currency,
      amounts: padded(currency === "INR" ? ["50", "100", "200"] : []),
    };
  },
  summary: ({ amountsMinor, currency }) =>
    amountsMinor.map((amountMinor) => formatMoney({ amountMinor, currency })).join(", ") ||
    "Any amount",
  Fields: TipFields,
});
