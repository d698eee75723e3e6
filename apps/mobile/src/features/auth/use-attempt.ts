import { useMutation } from "@tanstack/react-query";

import { useOnline } from "../../lib/online";
import { errorMessage } from "../../lib/show-error";

interface Attempt<Input> {
  start: (input: Input) => void;
  reset: () => void;
  isPending: boolean;
  isOffline: boolean;
  /** Why the last try failed, or why none can be made. */
  failure: string | undefined;
}

/** One step of signing in, run once at a time. */
export function useAttempt<Input>(run: (input: Input) => Promise<void>): Attempt<Input> {
  const isOffline = !useOnline();
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: run,
    meta: { inlineError: true },
  });
  const refusal = error ? errorMessage(error) : undefined;
  return {
    start(input) {
      if (!isPending && !isOffline) mutate(input);
    },
    reset,
    isPending,
    isOffline,
    failure: isOffline ? "Connect to sign in" : refusal,
  };
}
