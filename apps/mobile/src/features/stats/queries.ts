import type { BlockStats, PageStats, RecentMove } from "@fingerpost/contract/routes/stats";
import type { Range } from "@fingerpost/rules/stats/days";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { useApi } from "../../lib/api";

/** What Stats opens on, and what the Editor's rows and the preview's labels cover. */
export const USUAL_RANGE: Range = 30;

const LIVE_EVERY_MS = 3000;
/** For figures that only stand beside something else. */
export const GLANCE_EVERY_MS = 15_000;

interface Reading<Data> {
  select?: (stats: PageStats) => Data;
  refetchInterval?: number;
  enabled?: boolean;
}

export function usePageStats<Data = PageStats>(
  id: string,
  range: Range,
  { enabled = true, ...reading }: Reading<Data> = {},
): UseQueryResult<Data> {
  const api = useApi();
  return useQuery({
    queryKey: ["stats", id, range],
    queryFn: ({ signal }) => api.getStats({ params: { id }, query: { range }, signal }),
    enabled: useIsFocused() && enabled,
    refetchInterval: LIVE_EVERY_MS,
    ...reading,
  });
}

export function useBlockStats(
  id: string,
  blockId: string,
  range: Range,
): UseQueryResult<BlockStats> {
  const api = useApi();
  return useQuery({
    queryKey: ["stats", id, range, blockId],
    queryFn: ({ signal }) =>
      api.getBlockStats({ params: { id, blockId }, query: { range }, signal }),
    enabled: useIsFocused(),
    refetchInterval: LIVE_EVERY_MS,
  });
}

export function useRecentMoves(id: string, range: Range): RecentMove[] {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ["stats", id, range, "moves"],
    queryFn: ({ signal }) => api.listMoves({ params: { id }, query: { range }, signal }),
    enabled: useIsFocused(),
    refetchInterval: GLANCE_EVERY_MS,
  });
  return data?.moves ?? [];
}
