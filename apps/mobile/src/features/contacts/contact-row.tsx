import { shortTime } from "@fingerpost/rules/arrival-times";
import { type Contact, contactSummary } from "@fingerpost/rules/contacts";
import { initialOf } from "@fingerpost/rules/text";
import { Avatar, Card, Row, Stack, Text } from "@fingerpost/ui";
import type { ReactNode } from "react";

import { serverNow } from "../../lib/server-clock";
import { WebhookPill } from "./webhook-pill";

interface Props {
  contact: Contact;
  timeZone: string;
  onPress(): void;
}

export function ContactRow({ contact, timeZone, onPress }: Props): ReactNode {
  const { name, rest } = contactSummary(contact);
  return (
    <Card padding="md" onPress={onPress} testID="contact">
      <Row gap="md">
        <Avatar initial={initialOf(name)} seed={name} />
        <Stack grow>
          <Row gap="sm" align="baseline">
            <Text variant="label" lines={1} grow>
              {name}
            </Text>
            <Text variant="caption" tone="muted">
              {shortTime(contact.createdAt, serverNow(), timeZone)}
            </Text>
          </Row>
          <Text variant="caption" tone="muted" lines={1}>
            {[contact.blockTitle, ...rest].join(" · ")}
          </Text>
          {contact.webhookStatus === "failed" && (
            <Row paddingY="xs">
              <WebhookPill contact={contact} />
            </Row>
          )}
        </Stack>
      </Row>
    </Card>
  );
}
