import { tipBlock } from "@fingerpost/rules/blocks/tip";

import { defineKind } from "../block-kind";
import { FormText } from "../controlled-fields";

export const tipKind = defineKind<"tip">({
  name: "Tip",
  icon: "hand-coins",
  line: "Let people say thanks with money",
  schema: tipBlock.schema,
  values: (config) => config,
  start: () => ({ title: "", currency: "INR", amountsMinor: [5000, 10000, 20000] }),
  summary: () => "Tip",
  Fields: ({ form }) => <FormText control={form.control} name="title" label="Title" />,
});
