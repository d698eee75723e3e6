import { socialsBlock } from "@fingerpost/rules/blocks/socials";

import { defineKind } from "../block-kind";
import { FormText } from "../controlled-fields";

export const socialsKind = defineKind<"socials">({
  name: "Socials",
  icon: "at-sign",
  line: "A row of icons for your profiles",
  schema: socialsBlock.schema,
  values: (config) => config,
  start: () => ({ profiles: [{ network: "instagram", handle: "" }] }),
  summary: () => "Socials",
  Fields: ({ form }) => (
    <FormText control={form.control} name="profiles.0.handle" label="Instagram" />
  ),
});
