import { AboveTabBar, useIsWide } from "@fingerpost/ui";
import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { renderScene } from "../app-frame/scene";
import { renderBesidePreview } from "./beside-preview";
import { renderTabBar } from "./tab-bar";
import { usePageId } from "../../lib/page-id";
import { useWindowTitle } from "./use-window-title";

export function PageFrame(): ReactNode {
  const isWide = useIsWide();
  useWindowTitle(usePageId());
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
