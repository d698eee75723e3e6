import type { Page } from "@fingerpost/rules/page";
import { hasRight } from "@fingerpost/rules/rights";
import { Banner, Card, Group, type IconName, ListRow, Screen, Skeleton } from "@fingerpost/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { usePage } from "../../lib/edits/use-page";
import { goToPages } from "../../lib/go-back";
import { usePageId } from "../../lib/page-id";
import { QueryView } from "../../lib/query-view";
import { useUser } from "../../lib/session";
import { PageIdentity } from "../pages/page-identity";
import { LinkRows } from "./link-rows";
import { StatusRows } from "./status-rows";

const TOOLS: { path: string; icon: IconName; title: string; subtitle: string }[] = [
  { path: "sales", icon: "receipt", title: "Sales", subtitle: "Orders and bookings" },
  { path: "team", icon: "users", title: "Team", subtitle: "Who else works on this page" },
  {
    path: "webhook",
    icon: "webhook",
    title: "Webhook",
    subtitle: "Send form answers to your own tools",
  },
];

export function SettingsScreen(): ReactNode {
  const page = usePage(usePageId());
  return (
    <Screen title="Settings" onBack={goToPages}>
      <QueryView query={page} skeleton={<Skeleton shape="card" count={3} />}>
        {(loaded) => <PageSettings page={loaded} />}
      </QueryView>
    </Screen>
  );
}

function PageSettings({ page }: { page: Page }): ReactNode {
  const mayManage = hasRight(page, useUser().id, "manage");
  return (
    <>
      <Card>
        <PageIdentity page={page} />
      </Card>
      {mayManage ? (
        <>
          <LinkRows page={page} />
          <Group title="Tools">
            {TOOLS.map(({ path, ...row }) => (
              <ListRow
                key={path}
                {...row}
                onPress={() => router.push(`/pages/${page.id}/${path}`)}
              />
            ))}
          </Group>
        </>
      ) : (
        <Banner message="You can change this page's blocks and design, and read its stats and contacts. The rest is up to its owner." />
      )}
      <StatusRows page={page} />
    </>
  );
}
