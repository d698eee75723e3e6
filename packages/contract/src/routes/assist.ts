import { idSchema } from "@fingerpost/rules/ids";
import { paragraphSchema } from "@fingerpost/rules/text";
import * as z from "zod";

import { defineRoutes } from "../route";

export const promptSchema = paragraphSchema({ label: "Prompt", max: 1000 });

const suggestionRequestSchema = z.object({
  pageId: idSchema,
  kind: z.enum(["bio", "titles"], "Kind must be bio or titles"),
  prompt: promptSchema,
});
export type SuggestionRequest = z.output<typeof suggestionRequestSchema>;

export const assistRoutes = defineRoutes({
  suggest: {
    method: "POST",
    path: "/ai/suggest",
    summary: "Suggest bios or block titles to a member of a page on Premium",
    access: "account",
    body: suggestionRequestSchema,
    response: z.array(z.string()),
  },
});
