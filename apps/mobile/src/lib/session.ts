import type { User } from "@fingerpost/contract/routes/accounts";
import { createContext } from "react";
import { create } from "zustand";
import { useProvided } from "./provided";
import { eraseSession, readSession, type Session, writeSession } from "./stored-session";

const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

export const UserContext = createContext<User | null>(null);

export function useSession(): Session | null {
  return useSessionStore((state) => state.session);
}

/** The account, on the screens that need one. */
export function useUser(): User {
  return useProvided(UserContext, "The signed-in account");
}

/** That account's token, for as long as it is the one signed in. */
export function tokenOf(userId: string | undefined): string | null {
  const { session } = useSessionStore.getState();
  return session && session.user.id === userId ? session.token : null;
}

export async function restoreSession(): Promise<void> {
  useSessionStore.setState({ session: await readSession() });
}

export async function startSession({ token, user }: Session): Promise<void> {
  const session = { token, user };
  useSessionStore.setState({ session });
  await writeSession(session);
}

export async function updateUser(user: User): Promise<void> {
  const token = tokenOf(user.id);
  if (token) await startSession({ token, user });
}

export async function endSession(): Promise<void> {
  const { session } = useSessionStore.getState();
  useSessionStore.setState({ session: null });
  if (session) await eraseSession(session);
}
