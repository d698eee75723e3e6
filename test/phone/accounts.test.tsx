import { isLockOn } from "@fingerpost/mobile/src/features/auth/unlock";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { authenticateAsync, isEnrolledAsync } from "expo-local-authentication";

import { lastCode, PASSWORD } from "../store/accounts";
import { createStore } from "../store/core/store";
import { launchApp, setOnline } from "./support/app";
import { device } from "./support/device";

jest.mock("expo-local-authentication", () => ({
  hasHardwareAsync: async () => true,
  isEnrolledAsync: jest.fn(async () => true),
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));

const PAGES = "Create your first page";

/** The last one, since a dialog's button can have the name of the row that opened it. */
const press = async (name: string) =>
  userEvent.press((await screen.findAllByRole("button", { name })).at(-1)!);
const fill = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const turnOn = async (name: string) =>
  fireEvent(await screen.findByLabelText(name), "valueChange", true);

async function submitLogin(action: string, email: string, password = PASSWORD) {
  await fill("E-mail address", email);
  await fill("Password", password);
  await press(action);
}

test("a sign-up goes on after the phone closed the app during the search for the code", async () => {
  const store = createStore();
  const app = await launchApp(store);
  await press("Start for free");
  await submitLogin("Create account", " Name@Example.com ");
  await screen.findByText(/we sent to name@example.com/);
  await app.unmountAsync();

  await launchApp(store);
  await press("Enter it");
  await fill("Code", lastCode(store));
  expect(await screen.findByText(PAGES)).toBeOnTheScreen();
});

test("Sign in tells offline from a wrong password, and then asks for the second step", async () => {
  const store = createStore();
  const { email } = store.signUp({ twoStepEnabled: true });
  await launchApp(store, { at: "/sign-in" });
  await screen.findByLabelText("Password");
  await setOnline(store, false);
  expect(await screen.findByText("Connect to sign in")).toBeOnTheScreen();

  await setOnline(store, true);
  await submitLogin("Sign in", email, "a wrong password");
  expect(await screen.findByText("Wrong e-mail or password")).toBeOnTheScreen();

  await submitLogin("Sign in", email);
  await fill("Code", "000000");
  expect(await screen.findByText("Wrong code.")).toBeOnTheScreen();
  await fill("Code", lastCode(store));
  expect(await screen.findByText(PAGES)).toBeOnTheScreen();
});

test("signing out with an unsent edit asks first", async () => {
  const store = createStore();
  const account = store.signUp();
  const params = await account.api.createPage({ body: { title: "Studio", slug: "studio" } });
  await account.api.addBlock({ params, body: { type: "heading", config: { title: "Shop" } } });
  const app = await launchApp(store, { account, at: `/pages/${params.id}` });
  const shown = await screen.findByLabelText("Show Shop");
  await setOnline(store, false);
  fireEvent(shown, "valueChange", false);
  await screen.findByText(/Hidden/);
  await app.unmountAsync();

  await launchApp(store, { at: "/account" });
  await press("Sign out");
  expect(await screen.findByText("1 change hasn't synced")).toBeOnTheScreen();
  await press("Sign out anyway");
  await screen.findByText("Start for free");
  expect(device.keychain.size).toBe(0);
});

test("a deleted account leaves nothing on the phone", async () => {
  const store = createStore();
  const account = store.signUp();
  await launchApp(store, { account, at: "/account" });
  await turnOn("Biometric unlock");
  await press("Delete account");
  await screen.findByText("Delete your account?");
  await press("Delete account");
  await screen.findByText("Your account was deleted");
  expect(store.users.size).toBe(0);
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain(account.user.id);
});

describe("biometric unlock", () => {
  async function restartLocked() {
    const store = createStore();
    const account = store.signUp();
    const app = await launchApp(store, { account, at: "/account" });
    await turnOn("Biometric unlock");
    await waitFor(async () => expect(await isLockOn(account.user.id)).toBe(true));
    await app.unmountAsync();

    store.calls.length = 0;
    jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: false, error: "user_cancel" });
    await launchApp(store);
    await screen.findByText("Fingerpost is locked");
    return { store, account };
  }

  test("keeps the stored session unused until it passes", async () => {
    const { store } = await restartLocked();
    expect(store.calls).toEqual([]);
    await press("Unlock");
    expect(await screen.findByText(PAGES)).toBeOnTheScreen();
  });

  test("falls back to signing in, which needs no fingerprint", async () => {
    const { store, account } = await restartLocked();
    jest.mocked(authenticateAsync).mockClear();
    await press("Sign in instead");
    await press("Sign in");
    await submitLogin("Sign in", account.email);
    expect(await screen.findByText(PAGES)).toBeOnTheScreen();
    expect(authenticateAsync).not.toHaveBeenCalled();
    expect(store.sessions.has(account.token)).toBe(false);
  });

  test("is not offered on a phone with no face or fingerprint set up", async () => {
    jest.mocked(isEnrolledAsync).mockResolvedValueOnce(false);
    const store = createStore();
    await launchApp(store, { account: store.signUp(), at: "/account" });
    await screen.findByText("You sign in with your password.");
    expect(screen.queryByText("Biometric unlock")).toBeNull();
  });
});
