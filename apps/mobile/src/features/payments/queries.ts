import type { PaymentSetup } from "@fingerpost/contract/routes/selling";
import type { PaymentAccount, PaymentKeys } from "@fingerpost/rules/selling";
import { SECOND_MS } from "@fingerpost/rules/time";
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useApi } from "../../lib/api";

const WATCH_UNVERIFIED_MS = 10 * SECOND_MS;
const queryKey = ["payments"];

export function usePayments(): UseQueryResult<PaymentSetup | null> {
  const api = useApi();
  return useQuery({
    queryKey,
    queryFn: async () => (await api.getPayments()).account,
    refetchInterval: ({ state }) => state.data?.status === "unverified" && WATCH_UNVERIFIED_MS,
    meta: { persist: false },
  });
}

export function useConnectPayments(): UseMutationResult<PaymentAccount, Error, PaymentKeys> {
  const api = useApi();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body: PaymentKeys) => api.connectPayments({ body }),
    onSuccess: () => client.invalidateQueries({ queryKey }),
  });
}

export function useDisconnectPayments(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => api.disconnectPayments(),
    onSuccess: () => client.setQueryData(queryKey, null),
  });
}
