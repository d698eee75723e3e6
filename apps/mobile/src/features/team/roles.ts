import type { Role } from "@fingerpost/rules/rights";

export const ROLE_WORDS: Record<Role, { name: string; can: string }> = {
  editor: { name: "Editor", can: "Changes blocks and design, and reads stats and contacts." },
  owner: {
    name: "Owner",
    can: "Edits, publishes and shares, and manages sales, the webhook and the team.",
  },
};
