import { EmptyState, Screen } from "@fingerpost/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

export function NotFoundScreen(): ReactNode {
  return (
    <Screen centered>
      <EmptyState
        icon="search"
        title="Nothing this way"
        message="The link may be mistyped or out of date."
        action={{ label: "Go to your pages", onPress: () => router.replace("/") }}
      />
    </Screen>
  );
}
