// First, or Fast Refresh doesn't work in the browser.
import "@expo/metro-runtime";
import "@fingerpost/mobile/src/lib/intl";

import { httpTransport } from "@fingerpost/contract/http";
import { readApiUrl } from "@fingerpost/mobile/src/lib/api-url";
import type { AppServices } from "@fingerpost/mobile/src/lib/services";
import { App } from "@fingerpost/mobile/src/root";
import { registerRootComponent } from "expo";

import { standInBilling } from "./billing";
import { standInIdentity } from "./identity";

declare global {
  var FINGERPOST_API_URL: string | undefined;
}

// A browser test names its own server, as does `npm run dev`. An export is served by its server.
const apiUrl = globalThis.FINGERPOST_API_URL ?? process.env.EXPO_PUBLIC_API_URL ?? readApiUrl();

const services: AppServices = {
  apiUrl,
  createTransport: httpTransport,
  identity: standInIdentity(apiUrl),
  billing: standInBilling(apiUrl),
};

registerRootComponent(() => <App services={services} />);
