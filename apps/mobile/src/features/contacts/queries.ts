import type { ContactForm } from "@fingerpost/contract/routes/contacts";
import type { Contact } from "@fingerpost/rules/contacts";
import type { Page } from "@fingerpost/rules/page";
import { SECOND_MS } from "@fingerpost/rules/time";
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { useApi } from "../../lib/api";
import { shareCsv } from "../../lib/share-file";

const WATCH_DELIVERIES_MS = 5 * SECOND_MS;

// Other people's details are not left in the device's storage.
const meta = { persist: false };

type Loaded = InfiniteData<{ contacts: Contact[]; nextCursor: string | null }>;

function contactsIn(loaded: Loaded | undefined): Contact[] {
  return loaded?.pages.flatMap((page) => page.contacts) ?? [];
}

export function useContacts(pageId: string, blockId?: string): UseInfiniteQueryResult<Contact[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ["contacts", pageId, "list", blockId],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.listContacts({ params: { id: pageId }, query: { blockId, cursor }, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (last) => last.nextCursor,
    select: contactsIn,
    refetchInterval: ({ state }) =>
      contactsIn(state.data).some((contact) => contact.webhookPending) && WATCH_DELIVERIES_MS,
    subscribed: useIsFocused(),
    meta,
  });
}

export function useContactForms(pageId: string): ContactForm[] {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ["contacts", pageId, "forms"],
    queryFn: () => api.listContactForms({ params: { id: pageId } }),
    subscribed: useIsFocused(),
    meta,
  });
  return data?.forms ?? [];
}

export function useDeleteContact(
  { id, pageId }: Contact,
  onDeleted: () => void,
): UseMutationResult<void, Error, void> {
  const api = useApi();
  const client = useQueryClient();
  const without = (loaded: Loaded): Loaded => ({
    ...loaded,
    pages: loaded.pages.map((page) => ({
      ...page,
      contacts: page.contacts.filter((contact) => contact.id !== id),
    })),
  });
  return useMutation({
    mutationFn: () => api.deleteContact({ params: { id: pageId, contactId: id } }),
    async onSuccess() {
      const lists = { queryKey: ["contacts", pageId, "list"] };
      await client.cancelQueries(lists);
      client.setQueriesData<Loaded>(lists, (loaded) => loaded && without(loaded));
      onDeleted();
    },
  });
}

export function useExportContacts(
  { id, slug }: Page,
  blockId?: string,
): UseMutationResult<void, Error, void> {
  const api = useApi();
  return useMutation({
    async mutationFn() {
      const csv = await api.exportContacts({ params: { id }, query: { blockId } });
      await shareCsv(`${slug}-contacts.csv`, csv);
    },
  });
}
