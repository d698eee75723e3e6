import { type User, userSchema } from "@fingerpost/contract/routes/accounts";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { onStorageChange } from "./other-tabs";
import { secretStorage } from "./secret-storage";

export type Session = { token: string; user: User };

const SESSION_KEY = "fingerpost.session";

// Keyed by account, so that a half-finished write can't pair one account with another's token.
const tokenKey = (userId: string): string => `${SESSION_KEY}.token.${userId}`;

export const queriesKey = (userId: string): string => `fingerpost.queries.${userId}`;

/** A session that can't be read is no session: the owner signs in again. */
export async function readSession(): Promise<Session | null> {
  try {
    const user = userSchema.parse(JSON.parse((await AsyncStorage.getItem(SESSION_KEY)) ?? "null"));
    const token = await secretStorage.getItem(tokenKey(user.id));
    return token ? { token, user } : null;
  } catch {
    return null;
  }
}

export async function writeSession({ token, user }: Session): Promise<void> {
  await secretStorage.setItem(tokenKey(user.id), token);
  await AsyncStorage.setItem(SESSION_KEY, JSON.stringify(user));
}

/** Removes what was fetched for the account too. Its unsent edits stay for its next sign-in. */
export async function eraseSession({ user }: Session): Promise<void> {
  await secretStorage.removeItem(tokenKey(user.id));
  const keys = await AsyncStorage.getAllKeys();
  const fetched = keys.filter((key) => key.startsWith(queriesKey(user.id)));
  await AsyncStorage.multiRemove([SESSION_KEY, ...fetched]);
}

export function onStoredSessionChange(listener: () => void): () => void {
  return onStorageChange((key) => {
    if (key === null || key.startsWith(SESSION_KEY)) listener();
  });
}
