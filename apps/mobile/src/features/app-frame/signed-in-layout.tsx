import { Redirect, usePathname } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";

import { useAccountRefresh } from "../../lib/account-query";
import { EditSyncProvider } from "../../lib/edits/provider";
import { UserContext, useSession } from "../../lib/session";
import { StoredQueries } from "../../lib/stored-queries";
import { UnlockGate } from "../auth/unlock-gate";
import { OfflineNotice } from "./offline-notice";
import { ScreenStack } from "./screen-stack";
import { setWantedAddress } from "./wanted-address";

function AccountScreens(): ReactNode {
  useAccountRefresh();
  return (
    <EditSyncProvider>
      <OfflineNotice>
        <ScreenStack />
      </OfflineNotice>
    </EditSyncProvider>
  );
}

export function SignedInLayout(): ReactNode {
  const session = useSession();
  const pathname = usePathname();
  // Only an address opened while signed out is kept: the screen that someone signed out from is
  // no place for the next person to start.
  const [wanted] = useState(session ? "/" : pathname);
  useEffect(() => setWantedAddress(wanted), [wanted]);

  if (!session) return <Redirect href="/welcome" />;
  return (
    <UserContext value={session.user}>
      <StoredQueries key={session.user.id} userId={session.user.id}>
        <UnlockGate>
          <AccountScreens />
        </UnlockGate>
      </StoredQueries>
    </UserContext>
  );
}
