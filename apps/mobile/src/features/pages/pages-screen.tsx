import { allowanceRefusal, planAt } from "@fingerpost/rules/plans";
import {
  Button,
  EmptyState,
  IconButton,
  Mark,
  Row,
  Screen,
  Skeleton,
  useIsWide,
} from "@fingerpost/ui";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { QueryView } from "../../lib/query-view";
import { serverNow } from "../../lib/server-clock";
import { useUser } from "../../lib/session";
import { NewPageSheet } from "./new-page-sheet";
import { PageCards } from "./page-cards";
import { usePages } from "./queries";

export function PagesScreen(): ReactNode {
  const user = useUser();
  const pages = usePages();
  const isWide = useIsWide();
  const [isCreating, setCreating] = useState(false);

  function startPage(): void {
    const owned = pages.data?.filter(({ ownerId }) => ownerId === user.id).length ?? 0;
    const reason = allowanceRefusal(planAt(user, serverNow()), "pages", owned);
    if (reason) router.push({ pathname: "/plan", params: { reason } });
    else setCreating(true);
  }

  const newPage = { label: "New page", icon: "plus", onPress: startPage } as const;
  // With no pages yet, the empty state holds the button.
  const newPageButton = !!pages.data?.length && <Button {...newPage} />;

  return (
    <Screen
      large
      title="Pages"
      width={isWide ? "wide" : "regular"}
      leading={<Mark />}
      actions={
        <Row gap="sm">
          {isWide && newPageButton}
          <IconButton
            icon="circle-user-round"
            size="lg"
            label="Account"
            onPress={() => router.push("/account")}
          />
        </Row>
      }
      footer={!isWide && newPageButton}
    >
      <QueryView query={pages} skeleton={<Skeleton shape="card" count={2} />}>
        {(list) =>
          list.length > 0 ? (
            <PageCards pages={list} />
          ) : (
            <EmptyState
              icon="signpost"
              title="Create your first page"
              message="One short link for your bio, leading to everything you make, teach or sell."
              action={newPage}
            />
          )
        }
      </QueryView>
      {isCreating && <NewPageSheet onClose={() => setCreating(false)} />}
    </Screen>
  );
}
