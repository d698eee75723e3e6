import type { Page } from "@fingerpost/rules/page";
import { askOwner, featureRefusal, FEATURES, PLANS } from "@fingerpost/rules/plans";
import { Group, ListRow, Stack, Tappable, Text } from "@fingerpost/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { openLink } from "../../lib/open-link";
import { useUser } from "../../lib/session";
import { type Ranking, RankingCard } from "./ranking-card";

interface Props {
  page: Page;
  stats: { sources?: Ranking; countries?: Ranking };
}

/** Sources and countries, or the plan that shows them. */
export function Origins({ page, stats: { sources, countries } }: Props): ReactNode {
  const isOwner = useUser().id === page.ownerId;
  if (sources && countries) {
    return (
      <>
        <RankingCard title="Sources" ranking={sources} />
        <RankingCard
          title="Countries"
          ranking={countries}
          note={
            <Tappable role="link" onPress={() => void openLink("https://db-ip.com")}>
              <Stack paddingY="md">
                <Text variant="caption" tone="accent">
                  IP geolocation by DB-IP
                </Text>
              </Stack>
            </Tappable>
          }
        />
      </>
    );
  }

  const { name, from } = FEATURES.advancedInsights;
  const need = `${PLANS[from].name} shows where visitors come from.`;
  const reason = featureRefusal(page.plan, "advancedInsights");
  return (
    <Group>
      <ListRow
        icon="lock"
        title={name}
        subtitle={isOwner ? need : askOwner(need, page.ownerEmail)}
        onPress={
          isOwner ? () => router.navigate({ pathname: "/plan", params: { reason } }) : undefined
        }
      />
    </Group>
  );
}
