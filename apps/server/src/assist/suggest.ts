import { ApiError } from "@fingerpost/contract/errors";
import type { SuggestionRequest } from "@fingerpost/contract/routes/assist";
import { pages } from "@fingerpost/database/schema/pages";
import { pageFieldsSchema } from "@fingerpost/rules/page";
import { titleSchema } from "@fingerpost/rules/text";
import { HOUR_MS } from "@fingerpost/rules/time";
import { eq } from "drizzle-orm";

import { defineLimit } from "../http/account-limits";
import type { Context } from "../context";
import type { Member } from "../http/guard";
import { requireFeature } from "../http/plan-limits";

const MAX_SUGGESTIONS = 5;
const promptsSent = defineLimit("suggestions", 60, HOUR_MS);

const KINDS = {
  bio: {
    task: "Write 3 different bios for a link-in-bio page, each under 160 characters.",
    schema: pageFieldsSchema.shape.bio,
  },
  titles: {
    task: "Write 5 different titles for one button on a link-in-bio page, each under 40 characters.",
    schema: titleSchema,
  },
};
const MANNER = "Follow the owner's prompt, in its language. Invent no facts. Use no Markdown.";

export async function suggest(
  context: Context,
  member: Member,
  { kind, prompt }: SuggestionRequest,
): Promise<string[]> {
  requireFeature(member, "assist");
  const { assistant } = context.services;
  if (!assistant) throw new ApiError(409, "not_set_up", "AI Assist is not set up on this server");
  await promptsSent.spend(context, member.ownerId);

  const [page] = await context.db
    .select({ title: pages.title, bio: pages.bio })
    .from(pages)
    .where(eq(pages.id, member.pageId));
  const { task, schema } = KINDS[kind];
  const offered = await assistant
    .suggest(`${task} ${MANNER}`, JSON.stringify({ page, prompt }))
    .catch((error: unknown) => {
      context.log.warn({ err: error }, "The model server gave no suggestions");
      return [];
    });

  // Only what the field would accept is offered.
  const usable = new Set(offered.flatMap((text) => schema.safeParse(text).data || []));
  if (usable.size === 0) throw new ApiError(502, "assist_failed", "Try again");
  return [...usable].slice(0, MAX_SUGGESTIONS);
}
