import { headingBlock } from "@fingerpost/rules/blocks/heading";

import { defineKind } from "../block-kind";
import { FormText } from "../controlled-fields";

export const headingKind = defineKind<"heading">({
  name: "Heading",
  icon: "heading",
  line: "Start a section of your page",
  schema: headingBlock.schema,
  values: (config) => config,
  start: () => ({ title: "" }),
  unfinished: { title: "Your heading" },
  summary: () => "Heading",
  Fields: ({ form, isNew }) => (
    <FormText control={form.control} name="title" label="Title" autoFocus={isNew} />
  ),
});
