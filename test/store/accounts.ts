import { randomUUID } from "node:crypto";

import type { User } from "@fingerpost/contract/routes/accounts";

import type { Handlers, State } from "./core/state";

export const PASSWORD = "a long test password";

export function openSession(state: State, user: User) {
  const token = randomUUID();
  state.sessions.set(token, user.id);
  return { token, user };
}

export function addAccount(state: State, fields: Partial<User> = {}) {
  const user: User = {
    id: randomUUID(),
    email: `owner${state.users.size + 1}@example.com`,
    authProvider: "email",
    twoStepEnabled: false,
    plan: "free",
    planExpiresAt: null,
    createdAt: new Date().toISOString(),
    ...fields,
  };
  state.users.set(user.id, user);
  return { ...openSession(state, user), email: user.email, password: PASSWORD };
}

export const handlers: Handlers = {
  getAccount: ({ user }) => user,
  signOut: ({ state, token }) => void state.sessions.delete(token),
};
