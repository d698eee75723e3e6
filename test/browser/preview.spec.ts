import { DRAWINGS } from "@fingerpost/dev/seed/drawings";
import { uploadDrawing } from "@fingerpost/dev/seed/pictures";
import type { Locator } from "@playwright/test";

import { WIDE } from "../support/browser-app";
import { checkedApi } from "../support/checked-api";
import { link, makePage, titlesOf } from "../support/server";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { expectPictureInPreview, previewBlocks, previewFont, previewIn } from "./support/preview";

const scrolled = (inFrame: Locator) => inFrame.evaluate(() => scrollY);

const boxes = (blocks: Locator) =>
  blocks.locator(".words").evaluateAll(async (titles) => {
    await document.fonts.ready;
    return titles.map((title) => {
      const lines = new Range();
      lines.selectNodeContents(title);
      return Array.from(lines.getClientRects(), ({ x, y, width }) => [x, y, width]);
    });
  });

test.use({ plan: "starter" });

test.describe("beside the Editor", () => {
  test.use(WIDE);

  test("the preview follows each keystroke of an unsaved form, and forgets a discarded one", async ({
    page,
    owner,
    open,
  }) => {
    const { id } = await makePage(owner.api, { blocks: ["A", "B", "C"] });
    await open(`/pages/${id}`);
    await previewIn(page).getByRole("link", { name: "B", exact: true }).click();

    const title = page.getByRole("dialog", { name: "Edit link" }).getByLabel("Title");
    await title.press("End");
    for (const typed of ["B<", "B<i", "B<i>"]) {
      await title.pressSequentially(typed.at(-1)!);
      await expect(previewBlocks(page)).toHaveText(["A", typed, "C"]);
    }
    expect(titlesOf(await owner.api.getPage({ params: { id } }))).toEqual(["A", "B", "C"]);

    await page.getByRole("button", { name: "Close" }).click();
    await page.getByRole("button", { name: "Discard" }).click();
    await expect(previewBlocks(page)).toHaveText(["A", "B", "C"]);

    const heading = previewIn(page).getByRole("heading", { level: 1 });
    await heading.click();
    await page.getByRole("dialog").getByLabel("Title").fill("Kiln");
    await expect(heading).toHaveText("Kiln");
  });

  test("moving row 62 of 80, or going to Design, neither reloads nor scrolls the preview", async ({
    page,
    owner,
    open,
  }) => {
    const titles = Array.from({ length: 80 }, (_, index) => `Row ${index + 1}`);
    const { id, blocks } = await makePage(owner.api, { blocks: titles });
    await open(`/pages/${id}`);
    const body = previewIn(page).locator("body");
    // With the row above them at the top edge, the browser would follow it if it could.
    await previewBlocks(page)
      .nth(59)
      .evaluate((row) => scrollBy(0, row.getBoundingClientRect().top));
    const before = await scrolled(body);
    expect(before).toBeGreaterThan(3000);

    const order = [61, 59, 60].map((index) => blocks[index]!.id);
    await owner.api.moveBlocks({ params: { id }, body: { order } });
    await expect(previewBlocks(page).nth(59)).toHaveText("Row 62");
    expect(await scrolled(body)).toBe(before);

    await page.getByRole("tab", { name: "Design" }).click();
    await page.getByRole("radio", { name: "Mint" }).click();
    await expect(previewIn(page).locator("html")).toHaveCSS(
      "background-color",
      "rgb(211, 236, 220)",
    );
    expect(await scrolled(body)).toBe(before);
  });

  test("the page is laid out at a phone's width or at a desktop's", async ({
    page,
    owner,
    open,
  }) => {
    await open(`/pages/${(await makePage(owner.api, { blocks: ["A"] })).id}`);
    const html = previewIn(page).locator("html");
    await expect(html).toHaveJSProperty("clientWidth", 390);
    await page.getByRole("radio", { name: "Desktop" }).click();
    await expect(previewBlocks(page)).toHaveJSProperty("clientWidth", 620);
    await expectAccessible(page);
  });
});

test("the preview and the public page leave out a hidden block, in the same order", async ({
  page,
  owner,
  open,
  newDevice,
}) => {
  const { id, url, blocks } = await makePage(owner.api, {
    blocks: ["A", { ...link("B"), hidden: true }, "C"],
    published: true,
  });
  const order = [2, 0, 1].map((index) => blocks[index]!.id);
  await owner.api.moveBlocks({ params: { id }, body: { order } });
  await open(`/pages/${id}/preview`);
  await expect(previewBlocks(page)).toHaveText(["C", "A"]);
  await expect(page.getByRole("button", { name: /As of/ })).toBeHidden();
  await expectAccessible(page);

  const visitor = await newDevice();
  await visitor.goto(url);
  await expect(visitor.locator(".block")).toHaveText(["C", "A"]);
});

test("six links in a grid at 360 px have the public page's columns and line breaks", async ({
  page,
  owner,
  open,
  newDevice,
}) => {
  const blocks = [1, 2, 3, 4, 5, 6].map((words) => "Stoneware and glazes ".repeat(words));
  const { id, url } = await makePage(owner.api, { blocks, published: true });
  await owner.api.changePage({ params: { id }, body: { layout: "grid" } });
  const viewport = { width: 360, height: 740 };
  const visitor = await newDevice({ viewport });
  await visitor.goto(url);
  const published = await boxes(visitor.locator(".block"));
  expect(published).toHaveLength(6);

  await page.setViewportSize(viewport);
  await open(`/pages/${id}/preview`);
  await expect.poll(() => boxes(previewBlocks(page))).toEqual(published);
});

test("taps in the preview open the block's form, and neither count nor leave", async ({
  page,
  context,
  owner,
  open,
}) => {
  const { id } = await makePage(owner.api, { blocks: ["Shop"], published: true });
  const requests: string[] = [];
  await context.route(/\/events|\/report|example\.com/, (route) => {
    requests.push(route.request().url());
    return route.abort();
  });
  await open(`/pages/${id}`);

  for (let taps = 0; taps < 5; taps++) {
    await page.getByRole("button", { name: "Preview" }).click();
    await previewIn(page).getByRole("link", { name: "Report this page" }).click();
    const shop = previewIn(page).getByRole("link", { name: "Shop" });
    await shop.click({ button: "middle" });
    await shop.click();
    const form = page.getByRole("dialog", { name: "Edit link" });
    await expect(form.getByLabel("Title")).toHaveValue("Shop");
    await form.getByRole("button", { name: "Close" }).click();
  }
  expect(requests).toEqual([]);
  expect(context.pages()).toHaveLength(1);
});

test("on a phone, a form shows its own block as it is typed, however far down it is", async ({
  page,
  owner,
  open,
}) => {
  const { id, blocks } = await makePage(owner.api, { blocks: [..."ABCDEFGHIJKL"] });
  await open(`/pages/${id}?block=${blocks[10]!.id}`);
  await page.getByLabel("Title").fill("Seconds sale");
  await expect(previewIn(page).getByText("Seconds sale")).toBeInViewport({ ratio: 0.9 });
});

test("offline, the preview shows a new edit with its font and the pictures it has shown before", async ({
  page,
  context,
  owner,
  open,
}) => {
  const { id } = await makePage(owner.api, { blocks: ["A"] });
  const avatarUrl = await uploadDrawing(owner.api, DRAWINGS.avatar);
  await owner.api.changePage({ params: { id }, body: { avatarUrl } });
  await open(`/pages/${id}/preview`);
  await expectPictureInPreview(page, "#profile img");
  await previewBlocks(page).click();
  await page.getByLabel("Title").fill("On the train");

  await context.setOffline(true);
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Preview" }).click();
  await expect(previewBlocks(page)).toHaveText(["On the train"]);
  await expect.poll(() => previewFont(page)).toMatch(/inter/i);
  await expectPictureInPreview(page, "#profile img");
});

test("a page with scheduled blocks can be seen as of each coming change", async ({
  page,
  owner,
  open,
}) => {
  const change = "2099-03-01T04:30:00Z";
  const { id } = await makePage(owner.api, {
    timeZone: "Asia/Kolkata",
    blocks: [
      { ...link("Early bird"), showUntil: change },
      { ...link("Tickets"), showFrom: change },
    ],
  });
  await open(`/pages/${id}/preview`);
  await expect(previewBlocks(page)).toHaveText(["Early bird"]);

  await page.getByRole("button", { name: "As of now" }).click();
  await expectAccessible(page);
  await page.getByText("Early bird ends · Tickets appears").click();
  await expect(previewBlocks(page)).toHaveText(["Tickets"]);

  await page.getByRole("button", { name: /As of Sun 1 Mar.*10:00/ }).click();
  await page.getByText("Now", { exact: true }).click();
  await expect(previewBlocks(page)).toHaveText(["Early bird"]);
});

test("Stats lays each block's figures over it", async ({ page, owner, open, server }) => {
  const { id, blocks } = await makePage(owner.api, { blocks: ["A", "B"], published: true });
  const visitor = checkedApi(server.url, undefined, {
    "user-agent": "Mozilla/5.0 (X11; Linux x86_64; rv:140.0) Gecko/20100101 Firefox/140.0",
  });
  await visitor.countEvent({ body: { pageId: id, kind: "view" } });
  await visitor.countEvent({ body: { pageId: id, kind: "tap", blockId: blocks[0]!.id } });
  const [first, second] = [previewBlocks(page).first(), previewBlocks(page).last()];
  await open(`/pages/${id}/preview`);

  await page.getByRole("radio", { name: "Stats" }).click();
  await expect(first).toHaveAttribute("data-label", /Tapped 100\.0%/);
  await expect(second).toHaveAttribute("data-label", /Tapped 0\.0%/);
  await page.getByRole("radio", { name: "Page" }).click();
  await expect(first).not.toHaveAttribute("data-label");
});
