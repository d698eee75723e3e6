import type { Api } from "@fingerpost/contract/client";
import type { Edit } from "@fingerpost/rules/edits";
import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";

export type Storage = Pick<
  AsyncStorageStatic,
  "getAllKeys" | "multiGet" | "multiSet" | "multiRemove"
>;

/** All that syncing needs from the device and from the signed-in account. */
export interface Device {
  api: Api;
  storage: Storage;
  /** What the account's storage keys start with. */
  prefixes: { edits: string; copies: string };
  /** The device's own clock and its best guess at the server's, in milliseconds. */
  clock(): { device: number; server: number };
  isSignedIn(): boolean;
  /** False too once the account has signed out. */
  isOnline(): boolean;
  /** Keeps other browser tabs from running work of the same name meanwhile. */
  exclusively(name: string, work: () => Promise<void>): Promise<void>;
  /** Sends ahead what an edit relies on. */
  beforeSending(pageId: string, edit: Edit): Promise<void>;
  warn(message: string): void;
}
