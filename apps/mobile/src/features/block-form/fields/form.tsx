import { formBlock } from "@fingerpost/rules/blocks/form";

import { defineKind } from "../block-kind";
import { FormText } from "../controlled-fields";

export const formKind = defineKind<"form">({
  name: "Form",
  icon: "clipboard-list",
  line: "Collect sign-ups and answers",
  schema: formBlock.schema,
  values: (config) => config,
  start: () => ({
    title: "",
    fields: [{ key: "email", label: "E-mail", kind: "email", required: true, options: [] }],
  }),
  summary: () => "Form",
  Fields: ({ form }) => <FormText control={form.control} name="title" label="Title" />,
});
