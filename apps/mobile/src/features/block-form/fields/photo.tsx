import { photoBlock } from "@fingerpost/rules/blocks/photo";

import { defineKind } from "../block-kind";
import { FormText } from "../controlled-fields";

export const photoKind = defineKind<"photo">({
  name: "Photo",
  icon: "image",
  line: "Show a picture from your library",
  schema: photoBlock.schema,
  values: (config) => config,
  start: () => ({ imageUrl: "", alt: "" }),
  summary: () => "Photo",
  Fields: ({ form }) => <FormText control={form.control} name="alt" label="Description" />,
});
