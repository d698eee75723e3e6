import { productBlock } from "@fingerpost/rules/blocks/product";

import { defineKind } from "../block-kind";
import { FormText } from "../controlled-fields";

export const productKind = defineKind<"product">({
  name: "Product",
  icon: "shopping-bag",
  line: "Sell something, paid straight to you",
  schema: productBlock.schema,
  values: (config) => config,
  start: () => ({ name: "", amountMinor: 19900, currency: "INR" }),
  summary: () => "Product",
  Fields: ({ form }) => <FormText control={form.control} name="name" label="Name" />,
});
