import type { Page } from "@fingerpost/rules/page";
import { hasRight } from "@fingerpost/rules/rights";
import { initialOf } from "@fingerpost/rules/text";
import { shortUrl } from "@fingerpost/rules/urls";
import { Avatar, Group, Icon, IconButton, ListRow, Row, Text } from "@fingerpost/ui";
import type { ReactNode } from "react";

import { useUser } from "../../lib/session";
import { usePictureUri } from "../media/use-picture-uri";
import { useLinkSharing } from "../share/use-sharing";

function LiveLink({ page }: { page: Page }): ReactNode {
  const { copy, open } = useLinkSharing(page);
  const mayShare = hasRight(page, useUser().id, "manage");
  return (
    <Row paddingX="xs">
      <Row grow gap="sm" paddingX="md">
        <Icon name="globe" size="sm" tone="success" />
        <Text variant="caption" tone="muted" lines={1} selectable>
          {shortUrl(page.url)}
        </Text>
      </Row>
      {mayShare && <IconButton icon="copy" label="Copy link" onPress={copy} />}
      <IconButton icon="external-link" label="Open page" onPress={open} />
    </Row>
  );
}

export function ProfileCard({ page, onEdit }: { page: Page; onEdit(): void }): ReactNode {
  const photo = usePictureUri(page.avatarUrl);
  const bio = page.bio.replace(/\s+/g, " ") || "Add a bio";

  return (
    <Group>
      <ListRow
        title={page.title}
        subtitle={bio}
        leading={<Avatar uri={photo} initial={initialOf(page.title)} seed={page.id} />}
        trailing={
          <Row role="img" aria-label="Edit profile">
            <Icon name="pencil" tone="muted" />
          </Row>
        }
        onPress={onEdit}
      />
      {page.status === "published" && <LiveLink page={page} />}
    </Group>
  );
}
