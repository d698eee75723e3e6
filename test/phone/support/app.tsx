import { readdirSync } from "node:fs";
import path from "node:path";

import { type AppServices, ServicesContext } from "@fingerpost/mobile/src/lib/services";
import { type Session, writeSession } from "@fingerpost/mobile/src/lib/stored-session";
import { act, renderAsync } from "@testing-library/react-native";
import { ExpoRoot, usePathname } from "expo-router";
import { type ReactNode, useEffect } from "react";

import { STORE_URL } from "../../store/core/state";
import type { Store } from "../../store/core/store";
import { device } from "./device";

const ROUTES_FOLDER = path.join(__dirname, "../../../apps/mobile/src/app");

/** What Metro's `require.context` makes of the app's routes. */
const routes = Object.assign((file: string) => require(path.join(ROUTES_FOLDER, file)), {
  id: "routes",
  resolve: (file: string) => file,
  keys: () =>
    readdirSync(ROUTES_FOLDER, { recursive: true, encoding: "utf8" })
      .filter((file) => file.endsWith(".tsx"))
      .map((file) => `./${file}`),
});

let pathname = "";

/** The address of the screen that is showing. */
export const currentPath = () => pathname;

function PathWatch({ children }: { children?: ReactNode }) {
  const shown = usePathname();
  useEffect(() => void (pathname = shown), [shown]);
  return children;
}

interface LaunchOptions {
  account?: Session;
  at?: string;
  services?: Partial<AppServices>;
}

/** Starts the whole app. To restart it, unmount it and launch again without `account`. */
export async function launchApp(store: Store, { account, at = "/", services }: LaunchOptions = {}) {
  if (account) await writeSession(account);
  const { createTransport } = store;
  return renderAsync(
    <ServicesContext value={{ apiUrl: STORE_URL, createTransport, ...services }}>
      <ExpoRoot context={routes} location={at} wrapper={PathWatch} />
    </ServicesContext>,
  );
}

export async function setOnline(store: Store, isConnected: boolean) {
  store.reachable = isConnected;
  device.network.isConnected = isConnected;
  await act(async () => void device.network.emit("change", { isConnected }));
}
