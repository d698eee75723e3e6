import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { useApi } from "../../lib/api";
import { SignInAgainSheet } from "./sign-in-again-sheet";

export type AfterSignIn = (action: () => void) => void;

/** Runs an action that needs a recent sign-in, first asking for one if the last is too old. */
export function useRecentSignIn(): { afterSignIn: AfterSignIn; prompt: ReactNode } {
  const api = useApi();
  const check = useMutation({
    mutationFn: (_action: () => void) => api.getSecurity(),
    onSuccess({ signedInLately }, action) {
      if (signedInLately) action();
    },
  });
  return {
    afterSignIn: check.mutate,
    prompt: check.isSuccess && !check.data.signedInLately && (
      <SignInAgainSheet
        waysIn={check.data.waysIn}
        onClose={check.reset}
        onSignedIn={() => {
          check.reset();
          check.variables();
        }}
      />
    ),
  };
}
