import fc from "fast-check";
import { expect, test } from "vitest";

import { codeSchema } from "./accounts";

test("a code is the same whatever spaces and dashes were copied with it", () => {
  const gap = fc.constantFrom("", " ", "-", "–", "\n", "\u00A0", "\u200B");
  const typed = fc.array(fc.tuple(fc.nat(9), gap), { minLength: 6, maxLength: 6 });
  const property = fc.property(typed, (parts) => {
    expect(codeSchema.parse(parts.flat().join(""))).toBe(parts.map(([digit]) => digit).join(""));
  });
  fc.assert(property, { seed: 1 });
});

test.each(["", "12345", "1234567", "12345a"])("%j is no code", (typed) => {
  expect(() => codeSchema.parse(typed)).toThrow("Enter the 6-digit code");
});
