import { Banner, listPadding, Skeleton, Stack } from "@fingerpost/ui";
import { FlashList } from "@shopify/flash-list";
import { type UseInfiniteQueryResult, useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { QueryView } from "./query-view";
import { errorMessage } from "./show-error";

export const LIST_SKELETON = (
  <Stack paddingX="lg">
    <Skeleton shape="row" count={6} />
  </Stack>
);

interface Props<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  empty: ReactNode;
  children(item: Item): ReactNode;
}

function NextPage({ query }: Pick<Props<unknown>, "query">): ReactNode {
  if (!query.hasNextPage) return null;
  if (query.isPaused) return <Banner icon="wifi-off" message="Connect to see the rest." />;
  if (!query.isFetchNextPageError || query.isFetching) return <Skeleton shape="row" />;
  const action = { label: "Try again", onPress: () => void query.fetchNextPage() };
  return <Banner tone="danger" message={errorMessage(query.error)} action={action} />;
}

/** A screen's list of cards, which loads more at its end and refreshes when pulled. */
export function PagedList<Item extends { id: string }>({
  query,
  empty,
  children,
}: Props<Item>): ReactNode {
  const pull = useMutation({ mutationFn: () => query.refetch({ throwOnError: true }) });
  return (
    <QueryView query={query} skeleton={LIST_SKELETON}>
      {(items) =>
        items.length === 0 && !query.hasNextPage ? (
          empty
        ) : (
          <FlashList
            data={items}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <Stack paddingY="xs">{children(item)}</Stack>}
            contentContainerStyle={listPadding}
            // Otherwise a new item would arrive out of sight, above the first row.
            maintainVisibleContentPosition={{ disabled: true }}
            refreshing={pull.isPending && !query.isPaused}
            onRefresh={() => pull.mutate()}
            onEndReached={() => {
              if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
            }}
            ListFooterComponent={<NextPage query={query} />}
          />
        )
      }
    </QueryView>
  );
}
