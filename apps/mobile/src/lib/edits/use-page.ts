import type { Page } from "@fingerpost/rules/page";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useStore } from "zustand";

import type { PageSync } from "./page-sync";
import { useAccountSync } from "./provider";
import type { SyncStatus } from "./sync-status";

const CHECK_EVERY_MS = 2500;

type PageQuery = Pick<UseQueryResult, "error" | "fetchStatus" | "refetch"> & {
  data: Page | undefined;
};

export function usePageSync(pageId: string): PageSync {
  return useAccountSync().open(pageId).sync;
}

/** The server's last copy of the page with the queued edits applied, kept up with others' changes. */
export function usePage(pageId: string): PageQuery {
  const { sync, loaded } = useAccountSync().open(pageId);
  const data = useStore(sync.store, (state) => state.page);
  const { error, fetchStatus, refetch } = useQuery({
    queryKey: ["page-check", pageId],
    queryFn: () => loaded.then(sync.refresh).then(() => null),
    refetchInterval: CHECK_EVERY_MS,
    // With the page on screen, a check that finds nothing new draws nothing.
    notifyOnChangeProps: data ? [] : ["error", "fetchStatus"],
    meta: { persist: false },
  });
  return { data, error, fetchStatus, refetch };
}

export function useSyncStatus(pageId: string): SyncStatus {
  return useStore(usePageSync(pageId).store, (state) => state.status);
}
