// With scripts off a post has no id, since one cached page serves everyone. The same answers from the
// same visitor are then a resend until their browser fetches the thank-you, and a new contact after.

import type { Submission } from "@fingerpost/contract/routes/contacts";
import type { Queries } from "@fingerpost/database/connection";
import { submissions } from "@fingerpost/database/schema/contacts";
import { and, eq, isNotNull, lte, type SQL } from "drizzle-orm";

import type { Context } from "../context";
import type { Job } from "../jobs/job";
import { keyedHash } from "../secrets";
import { repeatCutoff, type Visitor } from "../visits/visitor";

export function resendKeyOf(context: Context, visitor: Visitor, post: Submission): string {
  return keyedHash(context, "resends", JSON.stringify([visitor.key, post.blockId, post.values]));
}

async function forget(db: Queries, condition: SQL | undefined): Promise<void> {
  await db.update(submissions).set({ resendKey: null }).where(condition);
}

export function noteThanked({ db }: Context, resendKey: string): Promise<void> {
  return forget(db, eq(submissions.resendKey, resendKey));
}

/** A key is made from the visitor's hash, so it is kept no longer than that is. */
export const clearResendKeys: Job = {
  name: "clear-resend-keys",
  schedule: "* * * * *",
  run: ({ db, now }) =>
    forget(
      db,
      and(isNotNull(submissions.resendKey), lte(submissions.createdAt, repeatCutoff(now()))),
    ),
};
