import { textBlock } from "@fingerpost/rules/blocks/text";

import { defineKind } from "../block-kind";
import { FormText } from "../controlled-fields";

export const textKind = defineKind<"text">({
  name: "Text",
  icon: "text-align-start",
  line: "Write a note, opening hours or a story",
  schema: textBlock.schema,
  values: (config) => config,
  start: () => ({ body: "" }),
  unfinished: { body: "Your text" },
  summary: () => "Text",
  Fields: ({ form, isNew }) => (
    <FormText control={form.control} name="body" label="Text" multiline autoFocus={isNew} />
  ),
});
