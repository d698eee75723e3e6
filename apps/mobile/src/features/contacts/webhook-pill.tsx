import type { Contact } from "@fingerpost/rules/contacts";
import { Pill } from "@fingerpost/ui";
import type { ReactNode } from "react";

export function WebhookPill({ contact }: { contact: Contact }): ReactNode {
  if (contact.webhookPending) return <Pill dot label="Webhook sending" />;
  if (contact.webhookStatus === "sent") return <Pill dot tone="success" label="Webhook sent" />;
  return contact.webhookStatus === "failed" && <Pill dot tone="danger" label="Webhook failed" />;
}
