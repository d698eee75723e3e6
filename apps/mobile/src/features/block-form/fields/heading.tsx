import { headingBlock } from "@fingerpost/rules/blocks/heading";

import { AssistField } from "../../assist/assist-field";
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
  Fields: ({ form, page, isNew }) => (
    <>
      <FormText control={form.control} name="title" label="Title" autoFocus={isNew} />
      <AssistField control={form.control} name="title" kind="titles" page={page} />
    </>
  ),
});
