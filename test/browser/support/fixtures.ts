import type { PlanId } from "@fingerpost/rules/plans";
import { type BrowserContextOptions, test as base, expect, type Page } from "@playwright/test";

import { APP_BUILDS, storeSession } from "../../support/browser-app";
import { startTestServer, type TestServer } from "../../support/server";
import { createConsoleWatch } from "./console";

type Account = Awaited<ReturnType<TestServer["signUp"]>>;

interface TestFixtures {
  /** The plan of `owner`. */
  plan: PlanId;
  /** A new account, signed in on `page`. */
  owner: Account;
  /** Goes to an address of the app, such as `/account`. */
  open: (address: string, on?: Page) => Promise<void>;
  /** Another person's browser: a visitor's, or with `account` a signed-in one. */
  newDevice: (options?: BrowserContextOptions & { account?: Account }) => Promise<Page>;
  /** Fails the test on any error or warning that it did not `allow`. */
  browserConsole: ReturnType<typeof createConsoleWatch>;
}

interface WorkerFixtures {
  entry: keyof typeof APP_BUILDS;
  server: TestServer;
}

/** The app of a running `npm run dev`, to test in place of an export. */
const { APP_URL } = process.env;

export const test = base.extend<TestFixtures, WorkerFixtures>({
  entry: ["production", { option: true, scope: "worker" }],
  plan: ["free", { option: true }],

  server: [
    async ({ entry }, provide) => {
      const server = await startTestServer(
        APP_URL
          ? { appOrigins: [APP_URL] }
          : { services: { browserAppDirectory: APP_BUILDS[entry] } },
      );
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],

  browserConsole: [
    async ({ context, server }, provide) => {
      const browserConsole = createConsoleWatch();
      browserConsole.watch(context);
      await provide(browserConsole);
      server.clock.reset();
      expect(browserConsole.problems(), "the browser's console").toEqual([]);
    },
    { auto: true },
  ],

  async owner({ server, context, plan }, provide) {
    const owner = await server.signUp({ plan });
    await storeSession(context, owner);
    await provide(owner);
  },

  async open({ server, page }, provide) {
    await provide(async (address, on = page) => {
      if (APP_URL) await on.addInitScript(`window.FINGERPOST_API_URL = "${server.url}"`);
      await on.goto((APP_URL ?? `${server.url}/app`) + address);
    });
  },

  async newDevice({ browser, browserConsole }, provide) {
    const pages: Page[] = [];
    await provide(async ({ account, ...options } = {}) => {
      const context = await browser.newContext(options);
      browserConsole.watch(context);
      if (account) await storeSession(context, account);
      const page = await context.newPage();
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },
});

export { expect };
