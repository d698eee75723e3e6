import fc from "fast-check";
import Papa from "papaparse";
import { expect, test } from "vitest";

import { csvLines } from "./csv";

const read = (text) => Papa.parse(text, { delimiter: ",", newline: "\r\n" }).data.slice(0, -1);

test("commas, quotes and line breaks stay inside one cell", () => {
  expect(csvLines([['गणित, "स्तर 2"\nशाम', 3]])).toBe('"गणित, ""स्तर 2""\nशाम","3"\r\n');
});

test.each(["=2+2", "+1", "-1+1", "@SUM(A1)", "=1\n+1", " =2+2", "＝2+2", "\tx"])(
  "%j is marked as text",
  (answer) => {
    expect(read(csvLines([[answer]]))).toEqual([[`'${answer}`]]);
  },
);

test("a negative number stays a number", () => {
  expect(csvLines([[-4.5]])).toBe('"-4.5"\r\n');
});

test("a file written in parts reads back cell for cell, and holds no formula", () => {
  const cell = fc.string({ unit: fc.constantFrom(...'a"=,;\n\r स😀') });
  const rows = fc.array(fc.tuple(cell, cell));
  fc.assert(
    fc.property(rows, rows, (first, second) => {
      const cells = read(csvLines(first) + csvLines(second));
      expect(cells.flat().filter((text) => text.trim().startsWith("="))).toEqual([]);
      expect(cells.map((row) => row.map((text) => text.replace(/^'/, "")))).toEqual([
        ...first,
        ...second,
      ]);
    }),
    { seed: 1 },
  );
});
