import { Row, Screen } from "@fingerpost/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { usePage } from "../../lib/edits/use-page";
import { goBack } from "../../lib/go-back";
import { usePageId } from "../../lib/page-id";
import { QueryView } from "../../lib/query-view";
import { AsOf } from "./as-of";
import { PreviewSkeleton } from "./preview-pane";
import { PreviewStage } from "./preview-stage";
import { LayerSwitch, WidthSwitch } from "./switches";
import { usePreviewView } from "./use-preview-view";

export function PreviewScreen(): ReactNode {
  const pageId = usePageId();
  const query = usePage(pageId);
  const view = usePreviewView(pageId, query.data);
  return (
    <Screen
      title="Preview"
      width="full"
      scroll={false}
      onBack={() => goBack(`/pages/${pageId}`)}
      actions={<LayerSwitch view={view} />}
    >
      <QueryView query={query} skeleton={<PreviewSkeleton />}>
        {(page) => (
          <>
            <PreviewStage page={page} view={view} go={router.dismissTo} />
            <Row wrap justify="center" gap="sm" padding="sm">
              <WidthSwitch view={view} />
              <AsOf page={page} view={view} />
            </Row>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
