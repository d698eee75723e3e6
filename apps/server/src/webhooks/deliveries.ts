import { randomUUID } from "node:crypto";

import type { Webhook } from "@fingerpost/contract/routes/contacts";
import type { Queries } from "@fingerpost/database/connection";
import { submissions, webhooks } from "@fingerpost/database/schema/contacts";
import type { DeliveryOutcome } from "@fingerpost/providers/webhooks";
import type { Contact } from "@fingerpost/rules/contacts";
import { and, eq } from "drizzle-orm";

import { findContacts } from "../contacts/list";
import type { Context } from "../context";
import { type Job, queueJob } from "../jobs/job";
import { findWebhook, requireWebhook } from "./endpoints";

const RETRY_DELAYS_SECONDS = [5, 30, 120];

interface Delivery {
  pageId: string;
  contactId: string;
  /** Counted here, not by the queue, which would also count a try that a restart cut short. */
  failures?: number;
}

function send(
  context: Context,
  { url, secret }: Webhook,
  type: "submission.created" | "submission.test",
  contact: Omit<Contact, "questions" | "webhookStatus" | "webhookPending">,
): Promise<DeliveryOutcome> {
  const { id, pageId, blockId, blockTitle, values, email, createdAt } = contact;
  const data = { id, pageId, blockId, blockTitle, values, email, createdAt };
  const event = { type, timestamp: createdAt, data };
  return context.services.sendWebhook({ url, secret, id, sentAt: context.now(), event });
}

/** A page's deliveries take turns, so that one slow receiver can't occupy every worker. */
function queueTry(db: Queries, delivery: Delivery, delaySeconds = 0): Promise<void> {
  return queueJob(db, deliverWebhook, delivery, {
    delaySeconds,
    key: `webhook:${delivery.contactId}`,
    queue: `webhooks:${delivery.pageId}`,
  });
}

async function settle(
  db: Queries,
  contactId: string,
  webhookStatus: Contact["webhookStatus"],
): Promise<void> {
  await db
    .update(submissions)
    .set({ webhookStatus, webhookPending: false })
    .where(eq(submissions.id, contactId));
}

export const deliverWebhook: Job<Delivery> = {
  name: "deliver-webhook",
  async run(context, { pageId, contactId, failures = 0 }) {
    const { db } = context;
    const [contact] = await findContacts(db, eq(submissions.id, contactId), 1);
    if (!contact?.webhookPending) return;
    const webhook = await findWebhook(context, pageId);
    if (!webhook?.active) return settle(db, contactId, "none");

    const { delivered } = await send(context, webhook, "submission.created", contact);
    if (delivered) return settle(db, contactId, "sent");
    const delaySeconds = RETRY_DELAYS_SECONDS[failures];
    if (delaySeconds === undefined) return settle(db, contactId, "failed");
    return queueTry(db, { pageId, contactId, failures: failures + 1 }, delaySeconds);
  },
};

/** Joins the submission's transaction, so that the two are stored together or not at all. */
export async function queueDelivery(transaction: Queries, delivery: Delivery): Promise<void> {
  const isOn = and(eq(webhooks.pageId, delivery.pageId), webhooks.active);
  if ((await transaction.$count(webhooks, isOn)) === 0) return;
  await transaction
    .update(submissions)
    .set({ webhookPending: true })
    .where(eq(submissions.id, delivery.contactId));
  await queueTry(transaction, delivery);
}

export async function sendTestDelivery(context: Context, pageId: string): Promise<DeliveryOutcome> {
  const email = "visitor@example.com";
  return send(context, await requireWebhook(context, pageId), "submission.test", {
    id: randomUUID(),
    pageId,
    blockId: randomUUID(),
    blockTitle: "Test delivery",
    values: { email },
    email,
    createdAt: context.now().toISOString(),
  });
}
