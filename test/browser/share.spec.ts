import jsQR from "jsqr";
import sharp from "sharp";

import { makePage } from "../support/server";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

/** Reads a code laid on black, as a scanner that knows only dark on light would. */
async function scanOnBlack(file: string) {
  const { data, info } = await sharp(await sharp(file).flatten({ background: "black" }).toBuffer())
    .extend({ top: 40, right: 40, bottom: 40, left: 40, background: "black" })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = new Uint8ClampedArray(data);
  return jsQR(pixels, info.width, info.height, { inversionAttempts: "dontInvert" })?.data;
}

for (const colorScheme of ["light", "dark"] as const) {
  test(`the QR code saved in ${colorScheme} mode scans to the short link`, async ({
    page,
    owner,
    open,
  }) => {
    const { id, slug, url } = await makePage(owner.api, { blocks: ["Shop"], published: true });
    await page.emulateMedia({ colorScheme });
    await open(`/pages/${id}/share`);
    await expect(page.getByRole("img", { name: "QR code" })).toBeVisible();
    await expectAccessible(page);

    const saving = page.waitForEvent("download");
    await page.getByRole("button", { name: "Save image" }).click();
    const download = await saving;
    const file = await download.path();

    expect(download.suggestedFilename()).toBe(`${slug}-qr.png`);
    expect(await scanOnBlack(file)).toBe(url);
    const { width, height } = await sharp(file).metadata();
    expect(width).toBeGreaterThanOrEqual(900);
    const border = { left: 0, top: 0, width: Math.floor(width / 10), height };
    expect(new Set(await sharp(file).extract(border).raw().toBuffer())).toEqual(new Set([255]));
  });
}

test("the link is copied, and opens the public page in a new tab", async ({
  page,
  owner,
  open,
  context,
}) => {
  const { id, url } = await makePage(owner.api, { blocks: ["Shop"], published: true });
  await open(`/pages/${id}/share`);
  await page.getByRole("button", { name: "Copy link" }).click();
  await expect(page.getByText("Link copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(url);

  const opening = context.waitForEvent("page");
  await page.getByRole("button", { name: "Open" }).click();
  await expect((await opening).getByRole("link", { name: "Shop" })).toBeVisible();
});

test("a draft's Share says that the link is not live, and can publish it", async ({
  page,
  owner,
  open,
}) => {
  const { id, url } = await makePage(owner.api, { blocks: ["Shop"] });
  await open(`/pages/${id}/share`);
  await expect(page.getByText("This page isn't live")).toBeVisible();
  await page.getByRole("button", { name: "Publish" }).click();
  await expect(page.getByText("This page isn't live")).toBeHidden();
  expect((await fetch(url)).status).toBe(200);
});
