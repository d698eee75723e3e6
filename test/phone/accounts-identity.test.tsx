import { applePrompt } from "@fingerpost/mobile/src/features/auth/identity/apple";
import { googlePrompt } from "@fingerpost/mobile/src/features/auth/identity/google";
import { screen, userEvent } from "@testing-library/react-native";
import { signInAsync } from "expo-apple-authentication";
import { exchangeCodeAsync } from "expo-auth-session";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";

import { STORE_URL } from "../store/core/state";
import { createStore } from "../store/core/store";
import { launchApp } from "./support/app";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-apple-authentication", () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock("expo-auth-session", () => ({
  ...jest.requireActual("expo-auth-session"),
  exchangeCodeAsync: jest.fn(),
  // As in a release build.
  makeRedirectUri: ({ native, scheme, path }: Record<string, string>) =>
    native ?? `${scheme}://${path}`,
}));
jest.mock("expo-crypto", () => {
  const { createHash, randomFillSync, randomUUID } = require("node:crypto");
  return {
    ...jest.requireActual("expo-crypto"),
    randomUUID,
    getRandomValues: randomFillSync,
    digestStringAsync: async (_: string, text: string) =>
      createHash("sha256").update(text).digest("base64"),
  };
});

const EMAIL = "name@example.com";
const CLIENT_IDS = { ios: "client-ios", android: "client-android" };

async function launchSignIn(apple: object = CLIENT_IDS) {
  const store = createStore();
  store.signUp({ email: EMAIL });
  store.handlers.getSignInOptions = () => ({
    nonce: "once",
    clientIds: { google: CLIENT_IDS, apple },
  });
  const identity = { google: googlePrompt(), apple: applePrompt(STORE_URL) };
  await launchApp(store, { at: "/sign-in", services: { identity } });
  return () => store.calls.find(({ name }) => name === "signIn")?.body;
}

const providerButton = (name: string) =>
  screen.findByRole("button", { name: `Continue with ${name}`, disabled: false });

/** Has the system's browser come back with these, and gives what it was asked. */
function browserAnswers(answer: Record<string, string>) {
  const asked: Record<string, string> = {};
  jest.mocked(openAuthSessionAsync).mockImplementation(async (address, back) => {
    Object.assign(asked, Object.fromEntries(new URL(address).searchParams), { back });
    return {
      type: "success",
      url: `${back}#${new URLSearchParams({ state: asked.state!, ...answer })}`,
    };
  });
  return asked;
}

test("Google's code is traded for the token, with this platform's client id and our nonce", async () => {
  const asked = browserAnswers({ code: "the-code" });
  jest.mocked(exchangeCodeAsync).mockResolvedValue({ idToken: EMAIL } as never);
  const sent = await launchSignIn();
  await userEvent.press(await providerButton("Google"));

  await screen.findByText("Create your first page");
  expect(asked).toMatchObject({
    client_id: `client-${Platform.OS}`,
    nonce: "once",
    code_challenge_method: "S256",
  });
  expect(jest.mocked(exchangeCodeAsync).mock.lastCall?.[0]).toMatchObject({
    code: "the-code",
    extraParams: { code_verifier: expect.stringMatching(/^\w{43,}$/) },
  });
  expect(sent()).toEqual({ provider: "google", idToken: EMAIL, nonce: "once" });
});

test("Apple signs in by the system's sheet on iOS, and by its page on Android", async () => {
  const asked = browserAnswers({ id_token: EMAIL, code: "from-android" });
  jest.mocked(signInAsync).mockImplementation(async (options) => {
    Object.assign(asked, options);
    return { identityToken: EMAIL, authorizationCode: "from-ios" } as never;
  });
  const sent = await launchSignIn();
  await userEvent.press(await providerButton("Apple"));

  await screen.findByText("Create your first page");
  const viaServer = {
    redirect_uri: `${STORE_URL}/auth/apple/phone`,
    back: "fingerpost://oauthredirect",
  };
  expect(asked).toMatchObject({ nonce: "once", ...(Platform.OS === "android" && viaServer) });
  expect(sent()).toMatchObject({ provider: "apple", authorizationCode: `from-${Platform.OS}` });
});

test("backing out is no failure, but an answer to someone else's request is", async () => {
  browserAnswers({ error: "user_cancelled_authorize" });
  jest.mocked(signInAsync).mockRejectedValue({ code: "ERR_REQUEST_CANCELED" });
  const sent = await launchSignIn();
  await userEvent.press(await providerButton("Apple"));
  const google = await providerButton("Google");
  expect(screen.queryByText(/Try again/)).toBeNull();

  browserAnswers({ code: "the-code", state: "another request's" });
  await userEvent.press(google);
  expect(
    await screen.findByText("Sign-in with Google didn't finish. Try again."),
  ).toBeOnTheScreen();
  expect(sent()).toBeUndefined();
});

test("a provider that is set up only for browsers has no button", async () => {
  await launchSignIn({ web: "client-web" });
  await providerButton("Google");
  expect(screen.queryByText("Continue with Apple")).toBeNull();
});
