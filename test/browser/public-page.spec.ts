import { BLOCK_TYPES } from "@fingerpost/rules/block-types";
import { LAYOUTS } from "@fingerpost/rules/design/choices";
import { THEME_IDS, THEMES } from "@fingerpost/rules/design/themes";
import type { Page } from "@playwright/test";

import { link, makePage } from "../support/server";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { publishFullPage } from "./support/full-page";

test.use({ plan: "premium" });

const unfoldAll = (page: Page) =>
  page
    .locator("details")
    .evaluateAll((all) => all.forEach((details) => details.setAttribute("open", "")));

test("every theme is accessible with every block unfolded", async ({ page, owner }) => {
  const { id, url } = await publishFullPage(owner.api);
  for (const theme of THEME_IDS) {
    await test.step(theme, async () => {
      await owner.api.changePage({ params: { id }, body: { theme, font: THEMES[theme].font } });
      await page.goto(url);
      await expect(page.locator(".block")).toHaveCount(BLOCK_TYPES.length + 1);
      await unfoldAll(page);
      await expectAccessible(page);
    });
  }
});

test("at 320 pixels, long words wrap and blocks read in order in every theme and layout", async ({
  page,
  owner,
}) => {
  const { id, url } = await publishFullPage(owner.api);
  const params = { id };
  const word = "W".repeat(100);
  await owner.api.changePage({ params, body: { title: word, bio: word } });
  for (const body of [
    link(word),
    link(word),
    { type: "heading", config: { title: word } },
    { type: "text", config: { body: word } },
    { type: "product", config: { name: word, amountMinor: 19_900, currency: "INR" } },
  ] as const) {
    await owner.api.addBlock({ params, body });
  }
  await page.setViewportSize({ width: 320, height: 640 });

  for (const theme of THEME_IDS) {
    for (const layout of LAYOUTS) {
      await owner.api.changePage({ params, body: { theme, layout } });
      await page.goto(url);
      await unfoldAll(page);
      expect(
        await page.evaluate(() => document.documentElement.scrollWidth),
        `${theme} ${layout}`,
      ).toBe(320);
      const corners = await page
        .locator(".block")
        .evaluateAll((blocks: HTMLElement[]) =>
          blocks.map((block) => block.offsetTop * 320 + block.offsetLeft),
        );
      expect(corners).toEqual(corners.toSorted((a, b) => a - b));
    }
  }
});

test("each piece of text runs in its own direction", async ({ page, owner }) => {
  const arabic = "دروس PDF جديدة!";
  const { url } = await makePage(owner.api, {
    title: arabic,
    blocks: [
      arabic,
      "Shop",
      { type: "heading", config: { title: arabic } },
      { type: "text", config: { body: arabic } },
    ],
    published: true,
  });
  await page.goto(url);
  const directions = await page
    .getByText(arabic)
    .evaluateAll((all) => all.map((text) => getComputedStyle(text).direction));
  expect(directions).toEqual(["rtl", "rtl", "rtl", "rtl"]);
  await expect(page.getByText("Shop")).toHaveCSS("direction", "ltr");
});

test("a visit asks no other site for anything and stores nothing", async ({
  owner,
  server,
  newDevice,
}) => {
  const { url } = await publishFullPage(owner.api);
  const visitor = await newDevice();
  const origins = new Set();
  visitor.on("request", (request) => origins.add(new URL(request.url()).origin));
  await Promise.all([visitor.waitForRequest(/\/events/), visitor.goto(url)]);

  expect([...origins]).toEqual([server.url]);
  expect(await visitor.context().storageState({ indexedDB: true })).toEqual({
    cookies: [],
    origins: [],
  });
  expect(await visitor.evaluate(() => sessionStorage.length)).toBe(0);
});

test("a moving background holds still under reduced motion", async ({ page, owner }) => {
  const { id, url } = await makePage(owner.api, { blocks: ["A"], published: true });
  await owner.api.changePage({
    params: { id },
    body: { background: { kind: "animated", value: "aurora" } },
  });
  const moving = () => page.evaluate(() => document.getAnimations().length);
  await page.goto(url);
  expect(await moving()).toBeGreaterThan(0);
  await page.emulateMedia({ reducedMotion: "reduce" });
  await expect.poll(moving).toBe(0);
});

test("a visitor without scripts can follow links and report the page", async ({
  owner,
  newDevice,
}) => {
  const { url } = await makePage(owner.api, { blocks: ["Shop"], published: true });
  const visitor = await newDevice({ javaScriptEnabled: false });
  await visitor.goto(url);
  await visitor.getByRole("link", { name: "Report this page" }).click();
  await visitor.getByLabel("Impersonation").check();
  await visitor.getByRole("button", { name: "Send report" }).click();
  await expect(visitor.getByRole("heading")).toHaveText("Report sent");
  await visitor.getByRole("link", { name: "Back to the page" }).click();
  await expect(visitor.getByRole("link", { name: "Shop" })).toHaveAttribute(
    "href",
    "https://example.com/Shop",
  );
});

test("the report form and the answer to a wrong address are accessible pages", async ({
  page,
  owner,
  server,
}) => {
  const { slug } = await makePage(owner.api, { blocks: ["A"], published: true });
  for (const [address, heading] of [
    [`/report/${slug}`, "Report this page"],
    [`/${slug}/shop`, "This sign points nowhere"],
  ] as const) {
    await page.goto(server.url + address);
    await expect(page.getByRole("heading")).toHaveText(heading);
    await expectAccessible(page);
  }
});
