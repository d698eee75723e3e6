import type { Page } from "@fingerpost/rules/page";
import { hasRight } from "@fingerpost/rules/rights";
import { Button, Card, EmptyState, Row, Screen, Skeleton, Stack, Text } from "@fingerpost/ui";
import { type ReactNode, useRef } from "react";
import type { View } from "react-native";

import { usePage } from "../../lib/edits/use-page";
import { goBack } from "../../lib/go-back";
import { usePageId } from "../../lib/page-id";
import { QueryView } from "../../lib/query-view";
import { useUser } from "../../lib/session";
import { withoutScheme } from "../pages/short-link";
import { NotLiveNotice } from "./not-live-notice";
import { QrCode } from "./qr-code";
import { hasShareSheet } from "./share-sheet";
import { useLinkSharing, useSaveCode } from "./use-sharing";

export function ShareScreen(): ReactNode {
  const pageId = usePageId();
  const userId = useUser().id;
  const query = usePage(pageId);
  return (
    <Screen
      title="Share"
      subtitle={query.data?.title}
      width="narrow"
      onBack={() => goBack(`/pages/${pageId}`)}
    >
      <QueryView query={query} skeleton={<Skeleton shape="chart" count={2} />}>
        {(page) =>
          hasRight(page, userId, "manage") ? (
            <WaysToShare page={page} />
          ) : (
            <EmptyState
              icon="lock"
              tone="neutral"
              title="Sharing is for owners"
              message="Ask the page's owner for its link or QR code."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function WaysToShare({ page }: { page: Page }): ReactNode {
  const code = useRef<View>(null);
  const sharing = useLinkSharing(page);
  const save = useSaveCode(page, code);
  return (
    <>
      {page.status !== "published" && <NotLiveNotice pageId={page.id} />}
      <Card>
        <Stack gap="xs">
          <Text variant="caption" tone="muted">
            Your link
          </Text>
          <Text selectable variant="heading">
            {withoutScheme(page.url)}
          </Text>
        </Stack>
        <Row gap="sm">
          <Button grow icon="copy" label="Copy link" onPress={sharing.copy} />
          <Button variant="secondary" icon="external-link" label="Open" onPress={sharing.open} />
        </Row>
        {hasShareSheet && (
          <Button variant="secondary" icon="share" label="Share link" onPress={sharing.send} />
        )}
      </Card>
      <Card gap="lg">
        <QrCode ref={code} url={page.url} />
        <Text variant="caption" tone="muted" align="center">
          For a counter, a flyer or a slide.
        </Text>
        <Button
          variant="secondary"
          icon="download"
          label="Save image"
          loading={save.isPending}
          onPress={save.mutate}
        />
      </Card>
    </>
  );
}
