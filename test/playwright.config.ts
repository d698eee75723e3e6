import { defineConfig } from "@playwright/test";

import { PHONE } from "./support/browser-app";
import { chromiumOptions } from "./support/chromium";

export default defineConfig({
  testMatch: "{browser,production}/*.spec.ts",
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    ...PHONE,
    launchOptions: chromiumOptions(),
    locale: "en-US",
    timezoneId: "UTC",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    serviceWorkers: "block",
  },
});
