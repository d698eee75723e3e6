// First, as Expo Router asks: it sets up the globals that the router reads.
import "@expo/metro-runtime";

import { httpTransport } from "@fingerpost/contract/http";
import { registerRootComponent } from "expo";
import { readApiUrl } from "./lib/api-url";
import { keepOfflineCopy } from "./lib/offline-copy";
import type { AppServices } from "./lib/services";
import { App } from "./root";

const services: AppServices = {
  apiUrl: readApiUrl(),
  createTransport: httpTransport,
};

registerRootComponent(() => <App services={services} />);
keepOfflineCopy();
