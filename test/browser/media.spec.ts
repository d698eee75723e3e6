import type { Api } from "@fingerpost/contract/client";
import { picturesIn } from "@fingerpost/rules/media";
import type { Route } from "@playwright/test";

import { colorAt, download, HEIC_BYTES, plainPicture, sidewaysPhoto } from "../support/pictures";
import { makePage } from "../support/server";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { chooseFile, expectPictureInPreview, previewIn } from "./support/preview";

const small = await plainPicture(600, 400).jpeg().toBuffer();

async function savedPicture(api: Api, id: string) {
  const saved = async () => picturesIn(await api.getPage({ params: { id } }));
  await expect.poll(saved).toHaveLength(1);
  return (await saved())[0]!;
}

test("a sideways photo is shrunk, uploaded with progress, and shown upright to visitors", async ({
  page,
  owner,
  open,
  server,
  newDevice,
}) => {
  const { id, url } = await makePage(owner.api, { blocks: ["A"], published: true });
  const held: Route[] = [];
  await page.route("**/media", (route) => void held.push(route));
  await open(`/pages/${id}?block=photo`);
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Choose a picture")).toBeVisible();

  await chooseFile(page, "Choose photo", await sidewaysPhoto());
  await expect(page.getByRole("progressbar", { name: "Uploading" })).toBeVisible();
  await expectPictureInPreview(page, ".photo img");
  await expectAccessible(page);
  await page.getByLabel("Description").fill("Red over blue");
  await page.getByRole("button", { name: "Save" }).click();
  await expect.poll(() => held).toHaveLength(1);
  await held[0]!.continue();

  const address = await savedPicture(owner.api, id);
  expect(address).toMatch(/-1280x1920\.webp$/);
  expect(await colorAt(await download(server.url + address), 1200, 10)).toEqual([1, 0, 0, 1]);
  expect(held, "the form and the edit share one upload").toHaveLength(1);
  const visitor = await newDevice();
  await visitor.goto(url);
  await expect(visitor.getByAltText("Red over blue")).not.toHaveJSProperty("naturalWidth", 0);
});

test("a failed upload keeps the picture and succeeds on Retry", async ({
  page,
  owner,
  open,
  server,
}) => {
  const { id, blocks } = await makePage(owner.api, { blocks: ["A"] });
  await page.route("**/media", (route) => route.abort());
  await open(`/pages/${id}?block=${blocks[0]!.id}`);
  const logo = await plainPicture(200, 200, "#00000000").png().toBuffer();
  await chooseFile(page, "Choose thumbnail", logo, "logo.png");
  await expect(page.getByText("Not uploaded yet")).toBeVisible();
  await expectPictureInPreview(page, ".block img");

  await page.unroute("**/media");
  const uploaded = page.waitForResponse("**/media");
  await page.getByRole("button", { name: "Retry" }).click();
  expect((await uploaded).status()).toBe(201);
  await expect(page.getByText("Not uploaded yet")).toBeHidden();
  await page.getByRole("button", { name: "Save" }).click();
  const stored = await download(server.url + (await savedPicture(owner.api, id)));
  expect(await colorAt(stored, 0, 0), "a logo stays transparent").toEqual([0, 0, 0, 0]);
});

test("a picture chosen offline survives a restart, and uploads ahead of its edit", async ({
  page,
  context,
  owner,
  open,
  server,
}) => {
  const { id } = await makePage(owner.api);
  await open(`/pages/${id}?block=profile`);
  await expect(previewIn(page).getByText("Studio")).toBeVisible();
  await context.setOffline(true);
  await chooseFile(page, "Choose", small);
  await expect(page.getByText("It uploads when you reconnect")).toBeVisible();
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Preview" }).click();
  await expectPictureInPreview(page, "#profile img");
  await page.close();

  await context.setOffline(false);
  const restarted = await context.newPage();
  await open("/", restarted);
  expect((await fetch(server.url + (await savedPicture(owner.api, id)))).status).toBe(200);
});

test("a file that is no usable picture is refused by name, and the picture before it stays", async ({
  page,
  owner,
  open,
}) => {
  await open(`/pages/${(await makePage(owner.api)).id}?block=photo`);
  await chooseFile(page, "Choose photo", small);
  for (const [bytes, name, reason] of [
    [Buffer.from("Dear diary"), "diary.txt", /isn't a picture/],
    [HEIC_BYTES, "me.jpg", /HEIC/],
    [Buffer.from("Dear diary"), "me.jpg", /isn't a picture/],
  ] as const) {
    await chooseFile(page, "Replace photo", bytes, name);
    await expect(page.getByText(reason)).toBeVisible();
  }
  await expectPictureInPreview(page, ".photo img");
});

test("handles typed with @ or pasted as addresses become the right icons", async ({
  page,
  owner,
  open,
  newDevice,
}) => {
  const { id, url } = await makePage(owner.api, { blocks: ["A"], published: true });
  const field = (name: string) => page.getByRole("textbox", { name });
  const press = (name: string) => page.getByRole("button", { name, exact: true }).click();
  await open(`/pages/${id}?block=socials`);
  await press("Save");
  await expect(page.getByText("Add at least one network")).toBeVisible();

  await press("Add Instagram");
  await expect(field("Instagram")).toBeFocused();
  await field("Instagram").fill("@demo.kiln_");
  await expect(page.getByText("Opens instagram.com/demo.kiln_")).toBeVisible();
  await expect(previewIn(page).getByLabel("Instagram")).toBeVisible();
  await press("Add X");
  await field("X").fill("https://www.tiktok.com/@kiln?_t=1");
  await expect(field("TikTok")).toBeVisible();
  await press("Add WhatsApp");
  await field("WhatsApp").fill("98765 43210");
  await press("Save");
  await expect(page.getByText(/with its country code/)).toBeVisible();
  await expectAccessible(page);
  await field("WhatsApp").fill("+91 98765 43210");
  await press("Move WhatsApp up");
  await press("Save");

  await expect
    .poll(async () => (await owner.api.getPage({ params: { id } })).blocks)
    .toHaveLength(2);
  const visitor = await newDevice();
  await visitor.goto(url);
  const icons = visitor.locator("a[data-network]");
  expect(await icons.evaluateAll((all) => all.map((icon) => icon.getAttribute("href")))).toEqual([
    "https://instagram.com/demo.kiln_",
    "https://wa.me/919876543210",
    "https://tiktok.com/@kiln",
  ]);
});

test("a 108-megapixel photo is shrunk in the browser", async ({ page, owner, open }) => {
  await open(`/pages/${(await makePage(owner.api)).id}?block=photo`);
  const photo = await plainPicture(12_000, 9000).jpeg().toBuffer();
  const uploaded = page.waitForResponse("**/media");
  await chooseFile(page, "Choose photo", photo);
  expect(await (await uploaded).json()).toMatchObject({ width: 1280, height: 960 });
  const shown = previewIn(page).locator(".photo img");
  await expect(shown).toHaveAttribute("src", /-1280x960\.webp$/);
  await expect(shown).not.toHaveJSProperty("naturalWidth", 0);
});
