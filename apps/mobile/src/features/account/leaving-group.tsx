import { countOf } from "@fingerpost/rules/text";
import { confirm, Group, ListRow, Spinner, toast } from "@fingerpost/ui";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { useApi } from "../../lib/api";
import { countUnsentEdits } from "../../lib/edits/unsent";
import { endSession, useUser } from "../../lib/session";
import { useSignOut } from "../auth/use-sign-out";
import { STORES_HERE } from "../plan/stores";
import type { AfterSignIn } from "./use-recent-sign-in";

const DELETION = {
  title: "Delete your account?",
  message: `Your pages go at once, with their contacts and stats, for your team too. This can't be undone.\n\nIt doesn't end a subscription: cancel that in ${STORES_HERE}.`,
  confirmLabel: "Delete account",
  danger: true,
};

async function maySignOut(userId: string): Promise<boolean> {
  const unsent = await countUnsentEdits(userId);
  if (unsent === 0) return true;
  return confirm({
    title: `${countOf(unsent, "change hasn't", "changes haven't")} synced`,
    message: "Unsent changes wait on this device until you sign in here again.",
    confirmLabel: "Sign out anyway",
    cancelLabel: "Stay signed in",
    danger: true,
  });
}

/** Signing out keeps unsent edits and this device's choices. A deleted account has no use for them. */
async function eraseFromDevice(userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.includes(userId)));
}

export function LeavingGroup({ afterSignIn }: { afterSignIn: AfterSignIn }): ReactNode {
  const api = useApi();
  const userId = useUser().id;
  const signOut = useSignOut();
  const deletion = useMutation({
    mutationFn: () => api.deleteAccount(),
    async onSuccess() {
      await endSession();
      await eraseFromDevice(userId);
      toast("Your account was deleted");
    },
  });

  async function askToSignOut(): Promise<void> {
    if (await maySignOut(userId)) signOut();
  }

  async function askToDelete(): Promise<void> {
    if (await confirm(DELETION)) afterSignIn(deletion.mutate);
  }

  return (
    <Group>
      <ListRow icon="log-out" title="Sign out" trailing={null} onPress={askToSignOut} />
      <ListRow
        danger
        icon="trash-2"
        title="Delete account"
        disabled={deletion.isPending}
        trailing={deletion.isPending && <Spinner label="Deleting" />}
        onPress={askToDelete}
      />
    </Group>
  );
}
