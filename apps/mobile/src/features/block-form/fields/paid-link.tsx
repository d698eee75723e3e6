import { paidLinkBlock } from "@fingerpost/rules/blocks/paid-link";

import { defineKind } from "../block-kind";
import { FormText } from "../controlled-fields";

export const paidLinkKind = defineKind<"paidLink">({
  name: "Paid link",
  icon: "lock-keyhole",
  line: "Sell access to a private address",
  schema: paidLinkBlock.schema,
  values: (config) => config,
  start: () => ({ name: "", amountMinor: 19900, currency: "INR", url: "" }),
  summary: () => "Paid link",
  Fields: ({ form }) => <FormText control={form.control} name="name" label="Name" />,
});
