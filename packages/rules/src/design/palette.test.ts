import fc from "fast-check";
import { expect, test } from "vitest";

import { MOVING_BACKGROUND_IDS, MOVING_BACKGROUNDS } from "./backgrounds";
import { contrastOf, mix } from "./contrast";
import { type Inks, type Palette, paletteOf, PICTURE_VEIL } from "./palette";
import { THEME_IDS, THEMES } from "./themes";

const runs = { seed: 4, numRuns: 1500 };
const anyTheme = fc.constantFrom(...THEME_IDS);
const anyColor = fc
  .noBias(fc.nat(0xff_ff_ff))
  .map((value) => `#${value.toString(16).padStart(6, "0")}`);

const paint = (ground: string, color: string) =>
  mix(ground, color.slice(0, 7), Number.parseInt(color.slice(7) || "ff", 16) / 255);

function expectInksOn(ground: string, inks: Inks) {
  for (const ink of [inks.text, inks.muted, inks.danger, inks.success]) {
    expect(contrastOf(ink, ground)).toBeGreaterThanOrEqual(4.5);
  }
  expect(contrastOf(inks.onAccent, inks.accent)).toBeGreaterThanOrEqual(4.5);
  expect(contrastOf(inks.accent, ground)).toBeGreaterThanOrEqual(3);
  expect(contrastOf(inks.outline, ground)).toBeGreaterThanOrEqual(3);
}

function expectReadableOn(ground: string, palette: Palette) {
  expectInksOn(ground, palette.onPage);
  expectInksOn(paint(ground, palette.card), palette.onCard);
}

test("contrast follows WCAG's arithmetic", () => {
  expect(contrastOf("#000000", "#ffffff")).toBeCloseTo(21);
  expect(contrastOf("#ffffff", "#767676")).toBeCloseTo(4.54);
});

test("text is readable in any theme on any colour", () => {
  fc.assert(
    fc.property(anyTheme, anyColor, (theme, value) => {
      expectReadableOn(value, paletteOf({ theme, background: { kind: "color", value } }));
    }),
    runs,
  );
});

test("text is readable on any pixel of a veiled picture", () => {
  fc.assert(
    fc.property(anyTheme, fc.oneof(anyColor, fc.constant("#ffffff")), (theme, pixel) => {
      const palette = paletteOf({ theme, background: { kind: "image", value: "/media/any.webp" } });
      expectReadableOn(paint(pixel, PICTURE_VEIL), palette);
    }),
    runs,
  );
});

test("text is readable however a moving background's discs overlap", () => {
  const cover = fc.array(fc.nat(10), { minLength: 8, maxLength: 8 });
  fc.assert(
    fc.property(
      anyTheme,
      fc.constantFrom(...MOVING_BACKGROUND_IDS),
      cover,
      (theme, value, tenths) => {
        const { base, discs } = MOVING_BACKGROUNDS[value];
        const ground = discs.reduce(
          (under, { color }, index) => mix(under, color, tenths[index]! / 10),
          base,
        );
        expectReadableOn(ground, paletteOf({ theme, background: { kind: "animated", value } }));
      },
    ),
    runs,
  );
});

test.each(THEME_IDS)("%s keeps its own inks on its own colour", (theme) => {
  const palette = paletteOf({ theme, background: { kind: "color", value: "" } });
  expectReadableOn(THEMES[theme].page, palette);
  expect(Object.values(THEMES[theme].ink)).toContain(palette.onPage.text);
  expect(palette.onCard.accent).toBe(THEMES[theme].accent);
});
