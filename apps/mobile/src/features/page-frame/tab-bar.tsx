import { TabBar } from "@fingerpost/ui";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { usePageId } from "../../lib/page-id";
import { TABS } from "./tabs";

function PageTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const id = usePageId();
  return (
    <TabBar
      tabs={TABS.map(({ route, label, icon }) => ({
        label,
        icon,
        selected: route === state.routes[state.index]?.name,
        onPress: () => navigation.navigate(route, { id }),
      }))}
    />
  );
}

export function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <PageTabBar {...props} />;
}
