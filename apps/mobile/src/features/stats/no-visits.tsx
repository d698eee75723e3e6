import type { Page } from "@fingerpost/rules/page";
import { hasRight } from "@fingerpost/rules/rights";
import { Button, Card, IconTile, Row, Stack, Text } from "@fingerpost/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { useUser } from "../../lib/session";
import { useLinkSharing } from "../share/use-sharing";

export function NoVisits({ page }: { page: Page }): ReactNode {
  const { copy } = useLinkSharing(page);
  const isLive = page.status === "published";
  const mayManage = hasRight(page, useUser().id, "manage");
  const publishing = mayManage
    ? "Publish your page"
    : `Ask ${page.ownerEmail} to publish this page`;
  return (
    <Card>
      <Row gap="md" align="start">
        <IconTile name="chart-column" tone="accent" />
        <Stack grow gap="xs">
          <Text variant="heading" heading={2}>
            No visits yet
          </Text>
          <Text tone="muted">
            {isLive
              ? "Put this link in your bio. Visits show here within seconds."
              : `${publishing}, and its visits will show here.`}
          </Text>
          {isLive && (
            <Text variant="label" selectable>
              {page.url}
            </Text>
          )}
        </Stack>
      </Row>
      {mayManage && isLive && <Button label="Copy link" icon="copy" onPress={copy} />}
      {mayManage && !isLive && (
        <Button
          label="Open the editor"
          variant="secondary"
          onPress={() => router.navigate(`/pages/${page.id}`)}
        />
      )}
    </Card>
  );
}
