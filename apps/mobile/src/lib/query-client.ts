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

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // What leaves the cache leaves storage too, and could no longer be opened offline.
        gcTime: Infinity,
        retry: (failures, error) =>
          failures < MAX_RETRIES && error instanceof ApiError && error.isPassing,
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
