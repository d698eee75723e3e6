import { randomBytes } from "node:crypto";

import type { Webhook, WebhookChoices } from "@fingerpost/contract/routes/contacts";
import { webhooks } from "@fingerpost/database/schema/contacts";
import { eq } from "drizzle-orm";

import type { Context } from "../context";
import { notFound } from "../http/refusals";
import { seal, unseal } from "../secrets";

const SECRET_BYTES = 24;
const PURPOSE = "webhook secret";

function newSealedSecret(context: Context): string {
  return seal(context, PURPOSE, `whsec_${randomBytes(SECRET_BYTES).toString("base64")}`);
}

export async function findWebhook(context: Context, pageId: string): Promise<Webhook | null> {
  const [row] = await context.db.select().from(webhooks).where(eq(webhooks.pageId, pageId));
  if (!row) return null;
  return { url: row.url, active: row.active, secret: unseal(context, PURPOSE, row.sealedSecret) };
}

export async function requireWebhook(context: Context, pageId: string): Promise<Webhook> {
  const webhook = await findWebhook(context, pageId);
  if (!webhook) throw notFound("Webhook");
  return webhook;
}

export async function saveWebhook(
  context: Context,
  pageId: string,
  choices: WebhookChoices,
): Promise<Webhook> {
  await context.db
    .insert(webhooks)
    .values({ ...choices, pageId, sealedSecret: newSealedSecret(context) })
    .onConflictDoUpdate({ target: webhooks.pageId, set: choices });
  return requireWebhook(context, pageId);
}

export async function replaceSecret(context: Context, pageId: string): Promise<Webhook> {
  await context.db
    .update(webhooks)
    .set({ sealedSecret: newSealedSecret(context) })
    .where(eq(webhooks.pageId, pageId));
  return requireWebhook(context, pageId);
}
