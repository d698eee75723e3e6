import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { byPlace, placeAfter, placesAt, placeSchema } from "./places";

function drop(blocks, ids, index) {
  const places = placesAt(blocks, ids, index);
  const kept = blocks.filter((block) => !(block.id in places));
  return [...kept, ...Object.entries(places).map(([id, place]) => ({ id, place }))].sort(byPlace);
}

const idsOf = (blocks) => blocks.map((block) => block.id);

describe("placesAt", () => {
  it("orders any run of drops as splicing a list would", () => {
    const step = fc.tuple(fc.shuffledSubarray([..."abcdefgh"], { minLength: 1 }), fc.nat(9));
    fc.assert(
      fc.property(fc.array(step, { maxLength: 40 }), (steps) => {
        let blocks = [];
        for (const [ids, index] of steps) {
          const expected = idsOf(blocks).filter((id) => !ids.includes(id));
          expected.splice(index, 0, ...ids);
          blocks = drop(blocks, ids, index);
          expect(idsOf(blocks)).toEqual(expected);
          for (const { place } of blocks) expect(placeSchema.parse(place)).toBe(place);
        }
      }),
      { seed: 1 },
    );
  });

  it("gives a new place only to what was moved", () => {
    expect(Object.keys(placesAt(drop([], [..."abc"], 0), ["c"], 1))).toEqual(["c"]);
  });

  it("drops between equal keys", () => {
    const blocks = [..."abc"].map((id) => ({ id, place: "a1" }));
    expect(idsOf(drop(blocks, ["z"], 1))).toEqual([..."azbc"]);
  });

  it("gives two devices different keys for one gap", () => {
    const blocks = drop([], [..."ab"], 0);
    expect(placesAt(blocks, ["c"], 1).c).not.toBe(placesAt(blocks, ["c"], 1).c);
  });

  it("keeps keys valid through thousands of drops into the same gap", () => {
    let blocks = drop([], [..."abcd"], 0);
    for (let turn = 0; turn < 3000; turn++) {
      const third = blocks[2].id;
      blocks = drop(blocks, [third], 1);
      expect(blocks[1].id).toBe(third);
      expect(placeSchema.safeParse(blocks[1].place).success).toBe(true);
    }
  });
});

it("keeps keys short when blocks are only added at the end", () => {
  let place = null;
  for (let added = 0; added < 2000; added++) place = placeAfter(place);
  expect(place.length).toBeLessThan(10);
});

it.each(["", "a", "a10", "a1 ", "ä1", "0", "z".repeat(27)])("refuses the place %j", (place) => {
  expect(placeSchema.safeParse(place).error.issues[0].message).toMatch(/fractional index key/);
});
