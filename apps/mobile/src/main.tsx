// First, as Expo Router asks: it sets up the globals that the router reads.
import "@expo/metro-runtime";
import "./lib/intl";

import { httpTransport } from "@fingerpost/contract/http";
import { registerRootComponent } from "expo";
import { applePrompt } from "./features/auth/identity/apple";
import { googlePrompt } from "./features/auth/identity/google";
import { readApiUrl } from "./lib/api-url";
import { keepOfflineCopy } from "./lib/offline-copy";
import type { AppServices } from "./lib/services";
import { App } from "./root";

const apiUrl = readApiUrl();

const services: AppServices = {
  apiUrl,
  createTransport: httpTransport,
  identity: { google: googlePrompt(), apple: applePrompt(apiUrl) },
};

registerRootComponent(() => <App services={services} />);
keepOfflineCopy();
