import sharp from "sharp";

import { link, makePage } from "../support/server";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";

test.use({ permissions: ["clipboard-write"] });

test("each step leads to its task and ticks by itself, and the finished card leaves", async ({
  page,
  owner,
  open,
  newDevice,
}) => {
  const { id, url } = await makePage(owner.api);
  const checklist = page.getByRole("group", { name: "Checklist" });
  const follow = (name: string) => checklist.getByRole("button", { name }).click();
  const sheet = page.getByRole("dialog");
  await open(`/pages/${id}`);
  await expect(checklist).toContainText("0 of 5");

  await follow("Add a profile photo");
  const choosing = page.waitForEvent("filechooser");
  await sheet.getByRole("button", { name: /^Choose/ }).click();
  const buffer = await sharp({
    create: { width: 300, height: 300, channels: 3, background: "teal" },
  })
    .png()
    .toBuffer();
  await (await choosing).setFiles({ name: "me.png", mimeType: "image/png", buffer });
  await expect(sheet.getByRole("button", { name: /^Remove/ })).toBeVisible();
  await sheet.getByRole("button", { name: "Save" }).click();
  await expect(checklist).toContainText("1 of 5");

  await follow("Add your first block");
  await sheet.getByRole("button", { name: "Close" }).click();
  await owner.api.addBlock({ params: { id }, body: link("Shop") });
  await expect(checklist).toContainText("2 of 5");

  await follow("Make your page live");
  await expect(checklist).toContainText("3 of 5");

  await follow("Hand out your link");
  await expect(page).toHaveURL(/\/share$/);
  await page.getByRole("button", { name: "Copy link" }).click();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(checklist).toContainText("4 of 5");

  await follow("Get started");
  await expect(checklist.getByRole("group", { name: /: done$/ })).toHaveCount(4);
  await expectAccessible(page);

  const visitor = await newDevice();
  await visitor.goto(url);
  await expect(checklist).toBeHidden();
});
