import { Row, Skeleton, Stack } from "@fingerpost/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { usePage } from "../../lib/edits/use-page";
import { AsOf } from "./as-of";
import { PreviewStage } from "./preview-stage";
import { LayerSwitch, WidthSwitch } from "./switches";
import { usePreviewView } from "./use-preview-view";

export function PreviewSkeleton(): ReactNode {
  return (
    <Stack padding="lg">
      <Skeleton shape="row" count={6} />
    </Stack>
  );
}

/** The preview that stays beside Editor and Design, which say it themselves when loading fails. */
export function PreviewPane({ pageId }: { pageId: string }): ReactNode {
  const page = usePage(pageId).data;
  const view = usePreviewView(pageId, page);
  if (!page) return <PreviewSkeleton />;
  return (
    <Stack grow gap="sm" paddingY="lg">
      <Row justify="between" paddingX="lg">
        <LayerSwitch view={view} />
        <WidthSwitch view={view} />
      </Row>
      <PreviewStage page={page} view={view} go={router.navigate} />
      <Row justify="center">
        <AsOf page={page} view={view} />
      </Row>
    </Stack>
  );
}
