import type { Page } from "@fingerpost/rules/page";
import { initialOf } from "@fingerpost/rules/text";
import { Avatar, Pill, Row, Stack, Text, type Tone } from "@fingerpost/ui";
import type { ReactNode } from "react";

import { usePictureUri } from "../media/use-picture-uri";

export const STATUSES: Record<Page["status"], { label: string; tone: Tone }> = {
  draft: { label: "Draft", tone: "neutral" },
  published: { label: "Published", tone: "success" },
  unpublished: { label: "Unpublished", tone: "warning" },
};

/** A page's photo, title, slug and status on one line. */
export function PageIdentity({ page }: { page: Omit<Page, "blocks"> }): ReactNode {
  const uri = usePictureUri(page.avatarUrl);
  return (
    <Row gap="md">
      <Avatar uri={uri} initial={initialOf(page.title)} seed={page.id} />
      <Stack grow>
        <Text variant="label" align="start" lines={2}>
          {page.title}
        </Text>
        <Text variant="caption" tone="muted" lines={1}>
          {page.role === "editor" ? `/${page.slug} · Editor` : `/${page.slug}`}
        </Text>
      </Stack>
      <Pill dot {...STATUSES[page.status]} />
    </Row>
  );
}
