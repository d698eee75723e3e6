import { expect, test } from "vitest";

import { backgroundColorSchema, DEFAULT_DESIGN, designFeatures } from "./choices";
import { FONT_IDS } from "./fonts";
import { THEMES } from "./themes";

test.each([
  [" #1F4FD1 ", "#1f4fd1"],
  ["1f4fd1", "#1f4fd1"],
  ["#Fa0", "#ffaa00"],
  ["", ""],
])("the colour %j is stored as %j", (typed, stored) => {
  expect(backgroundColorSchema.parse(typed)).toBe(stored);
});

test.each(["red", "#12345", "#1f4fd180", "#fff;}body{display:none"])(
  "%j is refused as a colour",
  (typed) => {
    expect(() => backgroundColorSchema.parse(typed)).toThrow("Enter a colour such as");
  },
);

test("the defaults and every theme's own font are free, and four fonts in all", () => {
  expect(designFeatures(DEFAULT_DESIGN)).toEqual([]);
  expect(Object.values(THEMES).flatMap(({ font }) => designFeatures({ font }))).toEqual([]);
  expect(FONT_IDS.filter((font) => designFeatures({ font }).length === 0)).toHaveLength(4);
});

test("other fonts and moving backgrounds name the feature that they need", () => {
  expect(designFeatures({ font: "lora", background: { kind: "animated", value: "tide" } })).toEqual(
    [
      { field: "font", feature: "allFonts" },
      { field: "background", feature: "movingBackgrounds" },
    ],
  );
});
