import { randomInt, randomUUID } from "node:crypto";

import { ApiError } from "@fingerpost/contract/errors";
import type { User } from "@fingerpost/contract/routes/accounts";

import { type Handlers, perStore, type State } from "./core/state";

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

const challengesIn = perStore(() => new Map<string, { email: string; code: string }>());

export function lastCode(state: State) {
  return [...challengesIn(state).values()].at(-1)!.code;
}

function sendCode(state: State, email: string, challenge: string = randomUUID()) {
  challengesIn(state).set(challenge, { email, code: String(randomInt(100_000, 1_000_000)) });
  return { challenge, sentTo: email };
}

const findUser = (state: State, email: string) =>
  [...state.users.values()].find((user) => user.email === email);

export const handlers: Handlers = {
  getSignInOptions: () => ({ nonce: randomUUID(), clientIds: { google: {}, apple: {} } }),
  signUp: ({ state, body }) => sendCode(state, body.email),
  resetPassword: ({ state, body }) => sendCode(state, body.email),
  signIn({ state, body }) {
    // Here an identity token is just the address that it stands for.
    const user = findUser(state, "idToken" in body ? body.idToken : body.email);
    if (!user || ("password" in body && body.password !== PASSWORD)) {
      throw new ApiError(401, "wrong_credentials", "Wrong e-mail or password");
    }
    return user.twoStepEnabled ? sendCode(state, user.email) : openSession(state, user);
  },
  submitCode({ state, body }) {
    const { email, code } = challengesIn(state).get(body.challenge)!;
    if (body.code !== code) throw new ApiError(400, "wrong_code", "Wrong code.");
    return openSession(state, findUser(state, email) ?? addAccount(state, { email }).user);
  },
  resendCode({ state, body: { challenge } }) {
    sendCode(state, challengesIn(state).get(challenge)!.email, challenge);
  },
  signOut: ({ state, token }) => void state.sessions.delete(token),
  getAccount: ({ user }) => user,
  changeAccount: ({ user, body }) => Object.assign(user, body),
  deleteAccount: ({ state, user }) => void state.users.delete(user.id),
  getSecurity: () => ({ waysIn: ["email"], canText: false, phone: null, signedInLately: true }),
  changePassword() {},
};
