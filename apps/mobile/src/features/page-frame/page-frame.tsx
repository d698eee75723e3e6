import { ApiError } from "@fingerpost/contract/errors";
import { AboveTabBar, EmptyState, Screen, useIsWide } from "@fingerpost/ui";
import { router } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import { type ReactNode, useState } from "react";

import { usePage } from "../../lib/edits/use-page";
import { usePageId } from "../../lib/page-id";
import { renderBesidePreview } from "./beside-preview";
import { renderTabBar } from "./tab-bar";
import { renderScene } from "../app-frame/scene";

export function PageFrame(): ReactNode {
  const isWide = useIsWide();
  if (useIsGone(usePageId())) return <PageGone />;
  return (
    <AboveTabBar value={!isWide}>
      <Tabs
        layout={renderBesidePreview}
        screenLayout={renderScene}
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false, tabBarPosition: isWide ? "left" : "bottom" }}
      />
    </AboveTabBar>
  );
}

/** Each new check clears the query's error while it runs, so the answer is remembered. */
function useIsGone(pageId: string): boolean {
  const { data, error } = usePage(pageId);
  const [goneId, setGoneId] = useState<string>();
  const isRefused = error instanceof ApiError && error.status === 404;
  if (isRefused && goneId !== pageId) setGoneId(pageId);
  return !data && goneId === pageId;
}

function PageGone(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="link-2-off"
        tone="neutral"
        title="This page isn't available"
        message="It was deleted, or this account is not on its team."
        action={{ label: "Go to your pages", onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
