import { type Currency, DEFAULT_CURRENCY } from "@fingerpost/rules/currencies";
import { readAmount } from "@fingerpost/rules/money";
import type { Page } from "@fingerpost/rules/page";
import * as z from "zod";

type ReadAmount = (typed: string, label: string, path: PropertyKey[]) => number | undefined;

/** A block's schema, for a form in which amounts are text. It names every fault at once. */
export function withTypedAmounts<Values extends { currency: Currency }, Config>(
  schema: z.ZodType<Config>,
  toConfig: (values: Values, read: ReadAmount) => unknown,
): z.ZodType<Config, Values> {
  return z.transform((values: Values, { issues }) => {
    const refuse = (path: PropertyKey[], message: string): undefined =>
      void issues.push({ code: "custom", input: values, path, message });
    const config = toConfig(values, (typed, label, path) => {
      const amount = readAmount(typed, values.currency);
      return typeof amount === "number" ? amount : refuse(path, `${label} ${amount.problem}`);
    });
    const { data, error } = schema.safeParse(config);
    for (const { path, message } of error?.issues ?? []) {
      if (String(path[0]) in values) refuse(path, message);
    }
    return data ?? z.NEVER;
  });
}

/** A new block starts in the currency that the page already uses. */
export function currencyOf({ blocks }: Page): Currency {
  const [used] = blocks.flatMap(({ config }) => ("currency" in config && config.currency) || []);
  return used ?? DEFAULT_CURRENCY;
}
