import type { Team } from "@fingerpost/contract/routes/team";
import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useApi } from "../../lib/api";

const TEAM_KEY = "team";

export function useTeam(pageId: string): UseQueryResult<Team> {
  const api = useApi();
  return useQuery({
    queryKey: [TEAM_KEY, pageId],
    queryFn: () => api.getTeam({ params: { id: pageId } }),
  });
}

/** The team is fetched again even after a refusal, which usually means that it had changed. */
export function useTeamChange<Input>(
  options: UseMutationOptions<unknown, Error, Input>,
): UseMutationResult<unknown, Error, Input> {
  const client = useQueryClient();
  return useMutation({
    ...options,
    onSettled: () => void client.invalidateQueries({ queryKey: [TEAM_KEY] }),
  });
}
