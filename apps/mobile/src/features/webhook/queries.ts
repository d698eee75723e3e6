import type { Api } from "@fingerpost/contract/client";
import type { Webhook, WebhookChoices } from "@fingerpost/contract/routes/contacts";
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useApi } from "../../lib/api";

type TestOutcome = Awaited<ReturnType<Api["testWebhook"]>>;

export function useWebhook(id: string): UseQueryResult<Webhook | null> {
  const api = useApi();
  return useQuery({
    queryKey: ["webhook", id],
    queryFn: async () => (await api.getWebhook({ params: { id } })).webhook,
    meta: { persist: false },
  });
}

function useShowWebhook(id: string): (webhook: Webhook) => void {
  const client = useQueryClient();
  return (webhook) => client.setQueryData(["webhook", id], webhook);
}

export function useSaveWebhook(id: string): UseMutationResult<Webhook, Error, WebhookChoices> {
  const api = useApi();
  return useMutation({
    mutationFn: (body: WebhookChoices) => api.saveWebhook({ params: { id }, body }),
    onSuccess: useShowWebhook(id),
    // Quick flicks of the switch reach the server in order.
    scope: { id: `webhook ${id}` },
    meta: { inlineError: true },
  });
}

export function useReplaceSecret(id: string): UseMutationResult<Webhook, Error, void> {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.replaceWebhookSecret({ params: { id } }),
    onSuccess: useShowWebhook(id),
  });
}

export function useTestDelivery(id: string): UseMutationResult<TestOutcome, Error, void> {
  const api = useApi();
  return useMutation({ mutationFn: () => api.testWebhook({ params: { id } }) });
}
