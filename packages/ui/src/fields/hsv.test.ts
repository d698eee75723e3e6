import fc from "fast-check";
import { expect, test } from "vitest";
import { hexToHsv, hsvToHex, parseHex } from "./hsv";

test("every colour comes back unchanged from the sliders", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 0xffffff }), (number) => {
      const hex = `#${number.toString(16).padStart(6, "0")}`;
      expect(hsvToHex(hexToHsv(hex))).toBe(hex);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test.each([
  [" #1F4FD1 ", "#1f4fd1"],
  ["1f4fd1", "#1f4fd1"],
  ["#abc", "#aabbcc"],
  ["#abcd", null],
  ["blue", null],
])("%j is read as %j", (typed, hex) => {
  expect(parseHex(typed)).toBe(hex);
});
