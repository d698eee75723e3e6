import type { NewPage, PageSummary } from "@fingerpost/contract/routes/pages";
import type { Page } from "@fingerpost/rules/page";
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { useApi } from "../../lib/api";
import { useAccountSync } from "../../lib/edits/provider";

const PAGES_KEY = ["pages"];
const REFRESH_EVERY_MS = 15_000;

/** The account's pages, fetched again each time the screen that shows them comes back. */
export function usePages(): UseQueryResult<PageSummary[]> {
  const api = useApi();
  return useQuery({
    queryKey: PAGES_KEY,
    queryFn: async () => (await api.listPages()).pages,
    enabled: useIsFocused(),
    refetchInterval: REFRESH_EVERY_MS,
  });
}

export function useCreatePage(): UseMutationResult<Page, Error, NewPage> {
  const api = useApi();
  const client = useQueryClient();
  const account = useAccountSync();
  return useMutation({
    mutationFn: (body) => api.createPage({ body }),
    onSuccess: (page) => {
      account.open(page.id).sync.accept(page);
      void client.invalidateQueries({ queryKey: PAGES_KEY });
    },
    meta: { inlineError: true },
  });
}

/** Takes a deleted or left page off the list at once, ahead of the next fetch. */
export function useDropFromPages(): (pageId: string) => void {
  const client = useQueryClient();
  return (pageId) =>
    client.setQueryData<PageSummary[]>(PAGES_KEY, (pages) =>
      pages?.filter(({ id }) => id !== pageId),
    );
}
