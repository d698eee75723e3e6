import { requireMember } from "../http/guard";
import type { Module } from "../module";
import { suggest } from "./suggest";

export const assistModule: Module = {
  routes({ on }, context) {
    on("suggest", async ({ caller, body }) =>
      suggest(context, await requireMember(context, caller, body.pageId, "edit"), body),
    );
  },
};
