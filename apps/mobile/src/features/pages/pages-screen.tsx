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
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { useOnline } from "../../lib/online";
import { QueryView } from "../../lib/query-view";
import { serverNow } from "../../lib/server-clock";
import { useUser } from "../../lib/session";
import { PlanNotice } from "../plan/plan-notice";
import { NewPageSheet } from "./new-page-sheet";
import { PageList } from "./page-list";
import { usePages } from "./queries";

const MOST_IN_ONE_COLUMN = 4;

export function PagesScreen(): ReactNode {
  const user = useUser();
  const pages = usePages();
  const pull = useMutation({ mutationFn: () => pages.refetch() });
  const online = useOnline();
  const isWide = useIsWide();
  const [isCreating, setCreating] = useState(false);

  function startPage(): void {
    const owned = pages.data?.filter(({ ownerId }) => ownerId === user.id).length ?? 0;
    const reason = allowanceRefusal(planAt(user, serverNow()), "pages", owned);
    if (reason) router.push({ pathname: "/plan", params: { reason } });
    else setCreating(true);
  }

  const columns = isWide && (pages.data?.length ?? 0) > MOST_IN_ONE_COLUMN ? 2 : 1;
  const newPage = { label: "New page", icon: "plus", onPress: startPage } as const;
  // With no pages yet, the empty state holds the button.
  const newPageButton = !!pages.data?.length && <Button {...newPage} />;

  return (
    <Screen
      large
      title="Pages"
      width={columns > 1 ? "wide" : "regular"}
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
      refreshing={pull.isPending && online}
      onRefresh={() => pull.mutate()}
      footer={!isWide && newPageButton}
    >
      <PlanNotice />
      <QueryView query={pages} skeleton={<Skeleton shape="card" count={2} />}>
        {(list) =>
          list.length > 0 ? (
            <PageList pages={list} columns={columns} />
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
