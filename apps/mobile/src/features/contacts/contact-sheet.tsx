import { fullTime } from "@fingerpost/rules/arrival-times";
import { answeredQuestions, type Contact, contactSummary } from "@fingerpost/rules/contacts";
import { Button, confirm, Sheet, Stack, Text, toast } from "@fingerpost/ui";
import type { ReactNode } from "react";

import { Facts } from "../../lib/facts";
import { useDeleteContact } from "./queries";
import { WebhookPill } from "./webhook-pill";

interface Props {
  contact: Contact;
  timeZone: string;
  mayDelete: boolean;
  onClose(): void;
}

export function ContactSheet({ contact, timeZone, mayDelete, onClose }: Props): ReactNode {
  const deleting = useDeleteContact(contact, () => {
    onClose();
    toast("Contact deleted");
  });

  async function askToDelete(): Promise<void> {
    const agreed = await confirm({
      title: "Delete this contact?",
      message: "Their answers are removed for good.",
      confirmLabel: "Delete",
      danger: true,
    });
    if (agreed) deleting.mutate();
  }

  return (
    <Sheet
      open
      title={contactSummary(contact).name}
      onRequestClose={onClose}
      footer={
        mayDelete && (
          <Button
            variant="danger"
            icon="trash-2"
            label="Delete contact"
            loading={deleting.isPending}
            onPress={() => void askToDelete()}
          />
        )
      }
    >
      <Stack gap="sm" align="start">
        <Text variant="caption" tone="muted">
          {contact.blockTitle} · {fullTime(contact.createdAt, timeZone)}
        </Text>
        <WebhookPill contact={contact} />
      </Stack>
      <Facts name="Answers" facts={answeredQuestions(contact)} />
    </Sheet>
  );
}
