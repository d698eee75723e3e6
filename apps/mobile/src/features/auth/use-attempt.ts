import { ApiError, UNREACHABLE } from "@fingerpost/contract/errors";
import { onlineManager, useMutation } from "@tanstack/react-query";

import { errorMessage } from "../../lib/show-error";

interface Attempt<Input> {
  start: (input: Input) => void;
  reset: () => void;
  isPending: boolean;
  failure: string | undefined;
}

/** One step of signing in, run once at a time, with its failure in words for the form to show. */
export function useAttempt<Input>(run: (input: Input) => Promise<void>): Attempt<Input> {
  const { mutate, reset, isPending, error } = useMutation({
    async mutationFn(input: Input) {
      if (!onlineManager.isOnline())
        throw new ApiError(UNREACHABLE, "offline", "Connect to sign in");
      await run(input);
    },
    meta: { inlineError: true },
  });
  return {
    start(input) {
      if (!isPending) mutate(input);
    },
    reset,
    isPending,
    failure: error ? errorMessage(error) : undefined,
  };
}
