import { text } from "node:stream/consumers";

import { placesAt } from "@fingerpost/rules/places";
import { DAY_MS } from "@fingerpost/rules/time";

import { makePage } from "../support/server";
import { sendVisits } from "../support/visitors";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";

const group = (page, name) => page.getByRole("group", { name, exact: true });
const LIVE = { timeout: 15_000 };

test("a visit and a tap show as 1 view, 1 tap and 100.0% while Stats is open", async ({
  page,
  owner,
  open,
  server,
  newDevice,
}) => {
  const blocks = [{ type: "link", config: { title: "Shop", url: `${server.url}/health` } }];
  const { id, url } = await makePage(owner.api, { blocks, published: true });
  await open(`/pages/${id}/stats`);
  await expect(page.getByText("No visits yet")).toBeVisible();
  await expect(page.getByText(url)).toBeVisible();
  await expectAccessible(page);

  const visitor = await newDevice();
  await visitor.goto(url);
  await visitor.getByRole("link", { name: "Shop" }).click();

  await expect(page.getByRole("button", { name: "Shop 1 100.0%" })).toBeVisible(LIVE);
  await expect(group(page, "Page views")).toHaveText("Page views1");
  await expect(group(page, "Taps")).toHaveText("Taps1");

  await page.getByRole("button", { name: /Sources and countries/ }).click();
  await expect(page.getByText("Sources and countries: this needs the Premium plan.")).toBeVisible();
});

test.describe("with two days of visits", () => {
  test.use({ plan: "premium" });
  let made;

  test.beforeEach(async ({ page, owner, open, server }) => {
    made = await makePage(owner.api, { blocks: ["Shop", "=Classes", "Old"], published: true });
    const [, classes, old] = made.blocks;
    const params = { id: made.id };
    await sendVisits(made, { views: 40, tappers: 4, blockId: classes.id, utmSource: "ig" });
    await sendVisits(made, { views: 1, tappers: 1, blockId: old.id });
    await owner.api.changeBlock({
      params: { ...params, blockId: old.id },
      body: { deleted: true },
    });
    server.clock.advance(DAY_MS);
    await owner.api.moveBlocks({
      params,
      body: { places: placesAt(made.blocks, [classes.id], 0) },
    });
    await sendVisits(made, { views: 59, tappers: 30, blockId: classes.id });
    await open(`/pages/${made.id}/stats`);
    await expect(group(page, "Page views")).toHaveText("Page views100");
  });

  test("the chart is scrubbed by mouse and keys, and reads as a table", async ({ page }) => {
    const day = page.getByRole("slider", { name: "Day" });
    await expect(group(page, "Visits by day").locator("canvas")).toBeVisible({ timeout: 60_000 });
    await expect(day).toHaveAttribute("aria-valuetext", "Today: 59 views, 30 taps");
    await day.press("ArrowLeft");
    await expect(group(page, "Visits by day")).toContainText("41 views5 taps");
    await day.hover({ position: { x: 2, y: 40 } });
    await expect(day).toHaveAttribute("aria-valuenow", "0");

    await page.getByRole("radio", { name: "7 days" }).click();
    await expect(page).toHaveURL(/range=7/);
    await page.reload();
    await page.getByRole("button", { name: "Show as a table" }).click();
    await expect(page.getByRole("row")).toHaveCount(8);
    await expectAccessible(page);
  });

  test("rows add up with a deleted block, sort both ways and export as text", async ({ page }) => {
    const rows = group(page, "Blocks").getByRole("button");
    await expect(rows).toHaveText(["=Classes3434.0%", "OldDeleted11.0%", "Shop00.0%"]);
    await page.getByRole("radio", { name: "Page order" }).click();
    await expect(rows).toHaveText([/^=Classes/, /^Shop/, /^Old/]);
    await expect(group(page, "Sources")).toContainText("Instagram4040.0%");

    const download = page.waitForEvent("download");
    await page.getByRole("button", { name: "Export CSV" }).click();
    await page.getByRole("dialog").getByText("Blocks", { exact: true }).click();
    expect(await text(await (await download).createReadStream())).toMatch(
      /"'=Classes","shown","?34/,
    );
  });

  test("a block's own screen shows what its move brought", async ({ page, server }) => {
    await group(page, "Blocks")
      .getByRole("button", { name: /^=Classes/ })
      .click();
    const move = group(page, "Moved from 2nd to 1st");
    await expect(move).toContainText(
      /Before9\.8%4 of 41 views.*After50\.8%30 of 59 views.*Verdict on/,
    );
    await expect(page.getByText("Moved to 1st")).toBeVisible();
    await expectAccessible(page);

    server.clock.advance(7 * DAY_MS);
    await expect(move).toContainText("Tapped more since the move", LIVE);
    await page.getByRole("button", { name: "Edit block" }).click();
    await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("=Classes");
  });

  test("a recent move is listed with its figures, and leads to its block", async ({ page }) => {
    const move = group(page, "Recent moves").getByRole("button");
    await expect(move).toHaveText(/^=Classes.*From 2nd to 1st · tapped 9\.8% → 50\.8%Verdict on/);
    await expectAccessible(page);
    await move.click();
    await expect(group(page, "Moved from 2nd to 1st")).toBeVisible();
  });

  test("offline, the last figures stay with their time", async ({ page, context }) => {
    await context.setOffline(true);
    await expect(page.getByText(/^Figures as of/)).toBeVisible();
    await expect(group(page, "Page views")).toHaveText("Page views100");
    await expect(page.getByRole("button", { name: "Export CSV" })).toBeDisabled();
  });
});
