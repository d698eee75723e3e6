import type { Api } from "@fingerpost/contract/client";
import { toast } from "@fingerpost/ui";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { createContext, type ReactNode, useEffect, useMemo } from "react";

import { uploadPicturesOf } from "../../features/media/upload-pictures";
import { useApi } from "../api";
import { onStorageChange } from "../other-tabs";
import { useProvided } from "../provided";
import { serverNow } from "../server-clock";
import { tokenOf, useUser } from "../session";
import { queriesKey } from "../stored-session";
import { AccountSync } from "./account-sync";
import type { Device } from "./device";
import { exclusively } from "./exclusively";
import { editsPrefix } from "./unsent";

const SyncContext = createContext<AccountSync | null>(null);

function thisDevice(api: Api, userId: string): Device {
  const isSignedIn = (): boolean => tokenOf(userId) !== null;
  return {
    api,
    storage: AsyncStorage,
    prefixes: { edits: editsPrefix(userId), copies: `${queriesKey(userId)}.page-v1.` },
    clock: () => ({ device: Date.now(), server: serverNow().getTime() }),
    isSignedIn,
    isOnline: () => isSignedIn() && onlineManager.isOnline(),
    exclusively,
    beforeSending: (pageId, edit) => uploadPicturesOf(api, pageId, edit),
    warn: (message) => toast(message, { tone: "danger" }),
  };
}

/** Keeps the signed-in account's edits flowing to the server. */
export function EditSyncProvider({ children }: { children: ReactNode }): ReactNode {
  const api = useApi();
  const userId = useUser().id;
  const sync = useMemo(() => new AccountSync(thisDevice(api, userId)), [api, userId]);

  useEffect(() => onStorageChange((key) => sync.noteChangedKey(key ?? "")), [sync]);
  useEffect(() => {
    void sync.resume();
    return onlineManager.subscribe(() => void sync.resume());
  }, [sync]);

  return <SyncContext value={sync}>{children}</SyncContext>;
}

export function useAccountSync(): AccountSync {
  return useProvided(SyncContext, "The edit queue");
}
