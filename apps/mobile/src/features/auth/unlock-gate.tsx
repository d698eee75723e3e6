import { Button, EmptyState, Screen } from "@fingerpost/ui";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { useUser } from "../../lib/session";
import { unlock } from "./unlock";
import { useSignOut } from "./use-sign-out";

/** Holds back a stored session's screens until it is unlocked. */
export function UnlockGate({ children }: { children: ReactNode }): ReactNode {
  const userId = useUser().id;
  const signOut = useSignOut();
  const unlocked = useQuery({
    queryKey: ["unlocked"],
    queryFn: () => unlock(userId),
    staleTime: "static",
    networkMode: "always",
    meta: { persist: false },
  });

  if (unlocked.data) return children;
  return (
    <Screen centered width="narrow">
      {!unlocked.isPending && (
        <EmptyState
          icon="fingerprint-pattern"
          title="Fingerpost is locked"
          message="Unlock it with your face or fingerprint."
          action={{ label: "Unlock", onPress: () => void unlocked.refetch() }}
        >
          <Button variant="quiet" label="Sign in instead" onPress={signOut} />
        </EmptyState>
      )}
    </Screen>
  );
}
