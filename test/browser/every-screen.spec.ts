import { readdirSync } from "node:fs";
import path from "node:path";

import type { Page } from "@playwright/test";

import { storeSession, WIDE } from "../support/browser-app";
import { busyAccount } from "../support/busy-account";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";

const ROUTES_FOLDER = path.join(import.meta.dirname, "../../apps/mobile/src/app");
const LONG_WORD = "W".repeat(100);
const SIZES = { pages: 2, links: 1, contacts: 2, orders: 1, members: 1, visitsADay: 5 };

const DEVICES = {
  "320 wide in the dark": { viewport: { width: 320, height: 640 }, colorScheme: "dark" },
  "1280 wide in the light": { ...WIDE, colorScheme: "light" },
} as const;

/** The buttons that open a sheet or a question holding typed text. */
const SHEETS: Record<string, RegExp> = {
  "/pages/[id]/contacts": /^W{100}.*@/,
  "/pages/[id]/sales": /W book/,
  "/pages/[id]/settings": /Delete page/,
};

/** Read from the route files, so that a new screen joins by itself. */
function addressesIn(group: string) {
  return readdirSync(path.join(ROUTES_FOLDER, group), { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
    .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, "") || "/");
}

/** Text and controls that reach past the window's side, but for those in a row made to scroll. */
function overflowing(page: Page) {
  return page.locator("[dir], button, input").evaluateAll((elements) =>
    elements
      .filter((element) => {
        for (let box = element.parentElement; box; box = box.parentElement) {
          if (getComputedStyle(box).overflow === "auto hidden") return false;
        }
        const { left, right } = element.getBoundingClientRect();
        return left < -1 || right > innerWidth + 1;
      })
      .map((element) => element.ariaLabel ?? element.textContent),
  );
}

async function expectFinished(page: Page) {
  await expect(page.getByRole("heading").first()).toBeVisible();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
  await expect(page.getByRole("button", { name: "Try again" })).toBeHidden();
  await expectAccessible(page);
  expect.soft(await overflowing(page), `what overflows on ${page.url()}`).toEqual([]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth - innerWidth)).toBe(0);
}

for (const [name, device] of Object.entries(DEVICES)) {
  test.describe(name, () => {
    test.use(device);

    test("every screen before signing in fits and is accessible", async ({ page, open }) => {
      for (const address of [...addressesIn("(signed-out)"), "/no-such-screen"]) {
        await open(address);
        await test.step(address, () => expectFinished(page));
      }
    });

    test("every screen of an account fits very long text and is accessible", async ({
      page,
      context,
      open,
      server,
    }) => {
      test.slow();
      const { account, pageId, linkId } = await busyAccount(server, LONG_WORD, SIZES);
      const body = { url: `${server.url}/${LONG_WORD}`, active: false };
      await account.api.saveWebhook({ params: { id: pageId }, body });
      await storeSession(context, account);

      for (const address of addressesIn("(signed-in)")) {
        await open(address.replace("[id]", pageId).replace("[blockId]", linkId));
        await test.step(address, () => expectFinished(page));
        if (!SHEETS[address]) continue;
        await page.getByRole("button", { name: SHEETS[address] }).click();
        await expect(page.getByRole("dialog")).toBeVisible();
        await test.step(`the sheet on ${address}`, () => expectFinished(page));
      }
    });
  });
}
