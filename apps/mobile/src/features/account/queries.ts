import type { Security } from "@fingerpost/contract/routes/accounts";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useApi } from "../../lib/api";

export function useSecurity(): UseQueryResult<Security> {
  const api = useApi();
  return useQuery({ queryKey: ["security"], queryFn: () => api.getSecurity() });
}
