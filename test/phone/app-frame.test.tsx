import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";

import { createStore } from "../store/core/store";
import { currentPath, launchApp, setOnline } from "./support/app";
import { device } from "./support/device";

const OFFLINE = "Offline – changes will sync";

async function everythingStored() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test("a session survives a restart, with its token in the keychain alone", async () => {
  const store = createStore();
  const owner = store.signUp();
  const app = await launchApp(store, { account: owner });
  await screen.findByText("Create your first page");
  await app.unmountAsync();

  await launchApp(store);
  expect(await screen.findByText("Create your first page")).toBeOnTheScreen();
  expect([...device.keychain.values()]).toContain(owner.token);
  expect(await everythingStored()).not.toContain(owner.token);
});

test("a session that the server has ended leads to Welcome and leaves nothing behind", async () => {
  const store = createStore();
  const owner = store.signUp();
  store.sessions.clear();

  await launchApp(store, { account: owner });
  await waitFor(() => expect(currentPath()).toBe("/welcome"));
  expect([...device.keychain.values()]).not.toContain(owner.token);
  expect(await everythingStored()).not.toContain(owner.email);
});

test("the offline notice comes and goes with the connection", async () => {
  const store = createStore();
  await launchApp(store, { account: store.signUp() });
  await screen.findByText("Create your first page");

  await setOnline(store, false);
  expect(screen.getByText(OFFLINE)).toBeOnTheScreen();
  await setOnline(store, true);
  expect(screen.queryByText(OFFLINE)).toBeNull();
});
