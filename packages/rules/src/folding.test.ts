import fc from "fast-check";
import { expect, it } from "vitest";

import { blocksOfRows, foldedList, indexOnPage, withFolded, withUnfolded } from "./folding";

/** One block a letter. Capitals are headings. */
const pageOf = (letters: Iterable<string>) =>
  [...letters].map((id) => ({ id, type: id < "a" ? "heading" : "link" }) as const);

const rowsOf = (letters: Iterable<string>, tucked) =>
  foldedList(pageOf(letters), tucked).rows.map(({ id }) => id);

it("folds a section into its heading, and opens it again", () => {
  const tucked = withFolded(new Map(), pageOf("aBcdEf"), ["B", "E"]);
  expect(rowsOf("aBcdEf", tucked)).toEqual([..."aBE"]);
  expect(rowsOf("aBcdEf", withUnfolded(tucked, ["B"]))).toEqual([..."aBcdE"]);
});

it("hides no block that joins a folded section, leaves it, or loses its heading", () => {
  const tucked = withFolded(new Map(), pageOf("aBcdEf"), ["B"]);
  expect(rowsOf("BcdaEf", tucked)).toEqual([..."BaEf"]);
  expect(rowsOf("BcadEf", tucked)).toEqual([..."BcadEf"]);
  expect(rowsOf("aBcEdf", tucked)).toEqual([..."aBEdf"]);
  expect(rowsOf("acdEf", tucked)).toEqual([..."acdEf"]);
});

it("a dropped row lands where it was dropped, and every folded section stays whole", () => {
  const letters = fc.shuffledSubarray([..."ABCDefghijklm"], { minLength: 1 });
  const property = fc.property(
    letters,
    fc.subarray([..."ABCD"]),
    fc.nat(),
    fc.nat(),
    (page, folded, from, to) => {
      const tucked = withFolded(new Map(), pageOf(page), folded);
      const list = foldedList(pageOf(page), tucked);
      const rows = rowsOf(page, tucked);
      expect(blocksOfRows(list, rows)).toEqual(page);

      const gap = to % rows.length;
      const dragged = rows.splice(from % rows.length, 1);
      rows.splice(gap, 0, ...dragged);
      const moving = blocksOfRows(list, dragged);
      const after = page.filter((id) => !moving.includes(id));
      after.splice(indexOnPage(list, moving, gap), 0, ...moving);
      expect(rowsOf(after, tucked)).toEqual(rows);
    },
  );
  fc.assert(property, { seed: 5, numRuns: 300 });
});
