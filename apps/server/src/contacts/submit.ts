import { createHash, randomUUID } from "node:crypto";

import { ApiError } from "@fingerpost/contract/errors";
import type { Submission } from "@fingerpost/contract/routes/contacts";
import type { Queries } from "@fingerpost/database/connection";
import { formVersions, submissions } from "@fingerpost/database/schema/contacts";
import { pages } from "@fingerpost/database/schema/pages";
import { checkedAnswers, emailAmong } from "@fingerpost/rules/answers";
import type { FormField } from "@fingerpost/rules/blocks/form";
import { hasFeature } from "@fingerpost/rules/plans";
import { eq } from "drizzle-orm";

import type { Context } from "../context";
import { findLiveBlock } from "../pages/live-block";
import { queueDelivery } from "../webhooks/deliveries";

function formClosed(): ApiError {
  return new ApiError(404, "form_closed", "This form is no longer taking responses.");
}

/** Keeps the page from being deleted until the transaction ends. */
async function holdPage(transaction: Queries, pageId: string): Promise<void> {
  const held = await transaction
    .select({ id: pages.id })
    .from(pages)
    .where(eq(pages.id, pageId))
    .for("key share");
  if (held.length === 0) throw formClosed();
}

async function recordVersion(db: Queries, blockId: string, fields: FormField[]): Promise<string> {
  const questions = fields.map(({ key, label, kind }) => ({ key, label, kind }));
  const hash = createHash("sha256").update(blockId).update(JSON.stringify(questions));
  const id = hash.digest("hex").slice(0, 32);
  await db.insert(formVersions).values({ id, blockId, questions }).onConflictDoNothing();
  return id;
}

/** Gives the submission's id. A program that filled in the honeypot gets one too, and is dropped. */
export async function submitForm(
  context: Context,
  submission: Submission,
  resendKey?: string,
): Promise<string> {
  const { id = randomUUID(), pageId, blockId } = submission;
  if (submission.remark) return id;

  const live = await findLiveBlock(context, blockId, ["form"]);
  if (live?.page.id !== pageId) throw formClosed();
  const { fields } = live.block.config;
  const values = checkedAnswers(fields, submission.values);
  const email = emailAmong(fields, values);

  await context.db.transaction(async (transaction) => {
    await holdPage(transaction, pageId);
    const formVersionId = await recordVersion(transaction, blockId, fields);
    const [added] = await transaction
      .insert(submissions)
      .values({
        id,
        pageId,
        blockId,
        formVersionId,
        values,
        email,
        resendKey,
        createdAt: context.now(),
      })
      .onConflictDoNothing()
      .returning({ contactId: submissions.id, pageId: submissions.pageId });
    if (added && hasFeature(live.page.plan, "webhooks")) await queueDelivery(transaction, added);
  });
  return id;
}
