import { socialsBlock } from "@fingerpost/rules/blocks/socials";
import { NETWORKS } from "@fingerpost/rules/networks";

import { defineKind } from "../block-kind";
import { ProfileList } from "./socials/profile-list";

export const socialsKind = defineKind<"socials">({
  name: "Socials",
  icon: "at-sign",
  line: "A row of icons for your profiles",
  schema: socialsBlock.schema,
  values: (config) => config,
  start: () => ({ profiles: [] }),
  summary: ({ profiles }) => profiles.map(({ network }) => NETWORKS[network].name).join(", "),
  Fields: ProfileList,
});
