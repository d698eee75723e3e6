import { DRAWINGS } from "@fingerpost/dev/seed/drawings";
import { uploadDrawing } from "@fingerpost/dev/seed/pictures";
import { BLOCK_TYPES } from "@fingerpost/rules/block-types";
import { MOVING_BACKGROUND_IDS } from "@fingerpost/rules/design/backgrounds";
import { type Design, LAYOUTS } from "@fingerpost/rules/design/choices";
import { FONT_IDS } from "@fingerpost/rules/design/fonts";
import { THEME_IDS } from "@fingerpost/rules/design/themes";
import type { Page } from "@playwright/test";
import pixelmatch from "pixelmatch";
import sharp from "sharp";

import { expect, test as base } from "./support/fixtures";
import { publishFullPage } from "./support/full-page";

const pixelsOf = (png: Buffer) => sharp(png).ensureAlpha().raw().toBuffer();

/** Chromium smooths a picture's corners differently when it arrived after the first layout. */
async function layOutAfresh(body: HTMLElement) {
  await Promise.allSettled([
    document.fonts.ready,
    ...Array.from(document.images, (image) => image.decode()),
  ]);
  body.hidden = true;
  body.getBoundingClientRect();
  body.hidden = false;
}

async function expectSamePixels(app: Page, visitor: Page, url: string) {
  const iframe = app.getByTitle("Page preview");
  const preview = iframe.contentFrame();
  await expect(preview.locator("footer")).toBeInViewport({ ratio: 1 });
  const types = await preview
    .locator(".block")
    .evaluateAll((blocks) => blocks.map((block) => block.dataset.type));
  expect(new Set(types)).toEqual(new Set(BLOCK_TYPES));

  const { width, height } = (await iframe.boundingBox())!;
  await visitor.setViewportSize({ width, height });
  await visitor.goto(url);
  await expect
    .poll(async () => {
      for (const shown of [preview, visitor]) await shown.locator("body").evaluate(layOutAfresh);
      const clip = (await iframe.boundingBox())!;
      const [shown, published] = await Promise.all([
        app.screenshot({ clip }).then(pixelsOf),
        visitor.screenshot().then(pixelsOf),
      ]);
      return pixelmatch(shown, published, undefined, width, height, {
        threshold: 0,
        includeAA: true,
      });
    }, "differing pixels")
    .toBe(0);
}

const test = base.extend<{
  compare: (designs: (picture: string) => Partial<Design>[]) => Promise<void>;
}>({
  async compare({ page, owner, open, newDevice }, provide) {
    const { id, url } = await publishFullPage(owner.api);
    const visitor = await newDevice({ reducedMotion: "reduce" });
    await page.emulateMedia({ reducedMotion: "reduce" });
    await provide(async (designs) => {
      test.slow();
      for (const design of designs(await uploadDrawing(owner.api, DRAWINGS.avatar))) {
        await test.step(JSON.stringify(design), async () => {
          await owner.api.changePage({ params: { id }, body: design });
          await open(`/pages/${id}/preview`);
          await expectSamePixels(page, visitor, url);
        });
      }
    });
  },
});

// Tall enough to show the whole page at once.
test.use({ plan: "premium", viewport: { width: 390, height: 2400 } });

// The fonts take turns, so each is compared at least twice.
const fontFor = (row: number, column: number) =>
  FONT_IDS[(row * THEME_IDS.length + column) % FONT_IDS.length];

for (const [row, layout] of LAYOUTS.entries()) {
  test(`the preview matches the public page in every theme, laid out as ${layout}`, async ({
    compare,
  }) => {
    await compare(() =>
      THEME_IDS.map((theme, column) => ({ theme, layout, font: fontFor(row, column) })),
    );
  });
}

test("the preview matches the public page on every kind of background, at 360 pixels", async ({
  page,
  compare,
}) => {
  await page.setViewportSize({ width: 360, height: 2000 });
  await compare((picture) => [
    { theme: "midnight", layout: "grid", background: { kind: "color", value: "#777777" } },
    { background: { kind: "image", value: picture } },
    ...MOVING_BACKGROUND_IDS.map((value) => ({ background: { kind: "animated", value } as const })),
  ]);
});
