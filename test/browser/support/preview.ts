import { expect, type Page } from "@playwright/test";

export const previewIn = (page: Page) =>
  page.getByTitle("Page preview").filter({ visible: true }).contentFrame();

export const previewBlocks = (page: Page) => previewIn(page).locator(".block");

/** The font that the preview has loaded and draws the page's title in. */
export const previewFont = (page: Page) =>
  previewIn(page)
    .getByRole("heading", { level: 1 })
    .evaluate((title) => {
      const stack = getComputedStyle(title).fontFamily;
      const loaded = [...document.fonts].filter(({ status }) => status === "loaded");
      return (
        loaded.find(({ family }) => stack.replaceAll('"', "").startsWith(family))?.family ?? ""
      );
    });

export async function chooseFile(page: Page, button: string, buffer: Buffer, name = "me.jpg") {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: button }).click();
  const mimeType = { jpg: "image/jpeg", png: "image/png" }[name.slice(-3)] ?? "text/plain";
  await (await chooser).setFiles({ name, mimeType, buffer });
}

export async function expectPictureInPreview(page: Page, selector: string) {
  const picture = previewIn(page).locator(selector);
  await expect
    .poll(() => picture.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
}
