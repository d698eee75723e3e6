import type { Page } from "@fingerpost/rules/page";
import { hasRight } from "@fingerpost/rules/rights";
import { Button, IconButton, Row, Screen, useIsWide } from "@fingerpost/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { useSyncStatus } from "../../lib/edits/use-page";
import { goToPages } from "../../lib/go-back";
import { useOnline } from "../../lib/online";
import { useUser } from "../../lib/session";

import { STATUSES } from "../pages/page-identity";
import { History } from "./history";
import { SavingSpinner, SyncBanners } from "./sync-notices";
import { isLong, SearchButton } from "./search-button";
import type { Editor } from "./editor";
import { useIsCramped } from "./use-is-cramped";
import { usePublish } from "./use-publish";
import { describeSync } from "./wording";

function OwnerActions({ page }: { page: Page }): ReactNode {
  const isWide = useIsWide();
  const isOnline = useOnline();
  const { publish, isPublishing } = usePublish(page.id);
  const isLive = page.status === "published";
  const share = (): void => router.navigate(`/pages/${page.id}/share`);
  return (
    <Row gap="sm">
      {isWide && (
        <Button label="Share" icon="share" variant="secondary" size="sm" onPress={share} />
      )}
      {!isWide && isLive && <IconButton icon="share" label="Share" tone="accent" onPress={share} />}
      {!isLive && (
        <Button
          label="Publish"
          size="sm"
          loading={isPublishing}
          disabled={!isOnline}
          onPress={publish}
        />
      )}
    </Row>
  );
}

interface Props {
  page: Page;
  editor: Editor;
  banner: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** The header and its notices. They follow the queue without drawing the list again. */
export function EditorFrame({ page, editor, banner, footer, children }: Props): ReactNode {
  const status = useSyncStatus(page.id);
  const isWide = useIsWide();
  const isBrief = useIsCramped();
  const mayManage = hasRight(page, useUser().id, "manage");
  return (
    <Screen
      scroll={false}
      title={page.title}
      subtitle={`${STATUSES[page.status].label} · ${describeSync(status, { isBrief })}`}
      onBack={goToPages}
      actions={
        <>
          {status.activity === "saving" && <SavingSpinner />}
          {isWide && isLong(page) && (
            <>
              <IconButton
                icon="plus"
                label="Add a block"
                onPress={() => editor.startAdding("end")}
              />
              <SearchButton editor={editor} />
            </>
          )}
          <History pageId={page.id} />
          {mayManage && <OwnerActions page={page} />}
        </>
      }
      banner={
        <>
          <SyncBanners page={page} onReview={() => editor.open({ name: "unsaved" })} />
          {banner}
        </>
      }
      footer={footer}
    >
      {children}
    </Screen>
  );
}
