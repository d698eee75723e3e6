import type { Contact } from "@fingerpost/rules/contacts";
import type { Page } from "@fingerpost/rules/page";
import { Banner, listPadding, Skeleton } from "@fingerpost/ui";
import { FlashList } from "@shopify/flash-list";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { errorMessage } from "../../lib/show-error";
import { ContactRow } from "./contact-row";
import { useRefreshContacts } from "./queries";

interface Props {
  page: Page;
  query: UseInfiniteQueryResult<Contact[]>;
  onOpen(contactId: string): void;
}

function OlderContacts({ query }: Pick<Props, "query">): ReactNode {
  if (!query.hasNextPage) return null;
  if (query.isPaused) return <Banner icon="wifi-off" message="Connect to see older contacts." />;
  if (!query.isFetchNextPageError || query.isFetching) return <Skeleton shape="row" />;
  const action = { label: "Try again", onPress: () => void query.fetchNextPage() };
  return <Banner tone="danger" message={errorMessage(query.error)} action={action} />;
}

export function ContactList({ page, query, onOpen }: Props): ReactNode {
  const refresh = useRefreshContacts(page.id);
  return (
    <FlashList
      data={query.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ContactRow contact={item} timeZone={page.timeZone} onPress={() => onOpen(item.id)} />
      )}
      contentContainerStyle={listPadding}
      // Otherwise a new contact would arrive out of sight, above the first row.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
      }}
      ListFooterComponent={<OlderContacts query={query} />}
    />
  );
}
