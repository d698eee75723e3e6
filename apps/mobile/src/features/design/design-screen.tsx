import type { Page } from "@fingerpost/rules/page";
import { Screen, Skeleton, Stack, Text, useIsWide } from "@fingerpost/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { usePage, useSyncStatus } from "../../lib/edits/use-page";
import { goToPages } from "../../lib/go-back";
import { usePageId } from "../../lib/page-id";
import { QueryView } from "../../lib/query-view";
import { History } from "../editor/history";
import { SyncBanners } from "../editor/sync-notices";
import { describeSync } from "../editor/wording";
import { PhoneStudio } from "./phone-studio";
import { SECTIONS } from "./sections";
import { TrialBanner } from "./trial-banner";
import { useDesign } from "./use-design";

function Studio({ page }: { page: Page }): ReactNode {
  const designer = useDesign(page);
  const status = describeSync(useSyncStatus(page.id), { isBrief: false });
  const isWide = useIsWide();
  const isTrying = Object.keys(designer.tried).length > 0;
  return (
    <Screen
      title="Design"
      subtitle={status.replace(/^./, (first) => first.toUpperCase())}
      onBack={goToPages}
      scroll={isWide}
      actions={<History pageId={page.id} />}
      banner={<SyncBanners page={page} onReview={() => router.navigate(`/pages/${page.id}`)} />}
      footer={isWide && isTrying && <TrialBanner page={page} designer={designer} />}
    >
      {isWide ? (
        SECTIONS.map(({ name, Choices }) => (
          <Stack key={name} gap="md" paddingY="xs">
            <Text variant="heading" heading={2}>
              {name}
            </Text>
            <Choices designer={designer} />
          </Stack>
        ))
      ) : (
        <PhoneStudio page={page} designer={designer} />
      )}
    </Screen>
  );
}

export function DesignScreen(): ReactNode {
  const query = usePage(usePageId());
  if (query.data) return <Studio page={query.data} />;
  return (
    <Screen title="Design" onBack={goToPages}>
      <QueryView query={query} skeleton={<Skeleton shape="card" count={3} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
