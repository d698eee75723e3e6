import { ApiError } from "@fingerpost/contract/errors";
import { MutationCache, QueryClient } from "@tanstack/react-query";
import { isPlanLimit, showError } from "./show-error";

declare module "@tanstack/react-query" {
  interface Register {
    /** `persist: false` keeps an answer out of the device's storage. */
    queryMeta: { persist?: boolean };
    /** `inlineError: true` says that the screen shows the failure itself. */
    mutationMeta: { inlineError?: boolean };
  }
}

const MAX_RETRIES = 2;

function mayPass(error: Error): boolean {
  return (
    error instanceof ApiError && (error.status === 0 || error.status === 429 || error.status >= 500)
  );
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // What leaves the cache leaves storage too, and could no longer be opened offline.
        gcTime: Infinity,
        retry: (failures, error) => failures < MAX_RETRIES && mayPass(error),
      },
      // Offline, an action fails and says so. Only edits wait, in their own queue.
      mutations: { networkMode: "always", gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, mutation) => {
        if (!mutation.meta?.inlineError || isPlanLimit(error)) showError(error);
      },
    }),
  });
}
