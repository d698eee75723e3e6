import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { foldedList, pastFolds, withFolded } from "./folding";
import { type Destination, landmarksFor, planMove, sameGap } from "./ordering";
import { byPlace, placesAt } from "./places";
import { sectionOf } from "./sections";

/** One block a letter. Capitals are headings. */
function pageOf(letters: string) {
  const ids = [...letters];
  const places = placesAt([], ids, 0, () => 0.5);
  return ids.map((id) => ({
    id,
    place: places[id]!,
    type: id === id.toUpperCase() ? ("heading" as const) : ("link" as const),
  }));
}

type Blocks = ReturnType<typeof pageOf>;

function moved(blocks: Blocks, ids: string, to: Destination) {
  const places = planMove(blocks, [...ids], to, () => 0.25)?.places ?? {};
  return blocks
    .map((block) => ({ ...block, place: places[block.id] ?? block.place }))
    .sort(byPlace);
}

const lettersOf = (blocks: Blocks) => blocks.map((block) => block.id).join("");

describe("a section", () => {
  it.each([
    ["A", "Abc"],
    ["D", "D"],
    ["E", "Ef"],
    ["b", "b"],
    ["z", "z"],
  ])("of %s is %s", (id, section) => {
    expect(sectionOf(pageOf("zAbcDEf"), id).join("")).toBe(section);
  });
});

describe("a move", () => {
  it.each<[string, string, Destination, string]>([
    ["abcd", "c", "top", "cabd"],
    ["abcd", "c", "up", "acbd"],
    ["abcd", "b", "down", "acbd"],
    ["abcd", "a", "bottom", "bcda"],
    ["abcd", "a", 2, "bcad"],
    ["abcd", "a", 99, "bcda"],
    ["abcde", "ec", "up", "acebd"],
    ["abcde", "ac", "down", "bdace"],
    ["zAbcDef", "Def", "up", "zDefAbc"],
    ["zAbcDef", "Abc", "up", "AbczDef"],
    ["AbCdeFg", "Ab", "down", "CdeAbFg"],
    ["AbcDeFg", "DeFg", "up", "DeFgAbc"],
    ["AbcDef", "D", "up", "AbDcef"],
  ])("on %s of %s to %s gives %s", (page, ids, to, result) => {
    expect(lettersOf(moved(pageOf(page), ids, to))).toBe(result);
  });

  it.each<[string, Destination]>([
    ["a", "up"],
    ["ab", "top"],
    ["c", "down"],
    ["b", 1],
    ["x", "top"],
  ])("of %s to %s is no move", (ids, to) => {
    expect(planMove(pageOf("abc"), [...ids], to)).toBeNull();
  });

  const moves = fc.shuffledSubarray([..."abcdefghijKLMN"], { minLength: 1 }).chain((letters) =>
    fc.record({
      page: fc.constant(letters.join("")),
      ids: fc.shuffledSubarray(letters, { minLength: 1 }),
      to: fc.oneof(
        fc.constantFrom<Destination>("top", "up", "down", "bottom"),
        fc.integer({ min: -2, max: 16 }),
      ),
    }),
  );

  it("gathers the chosen blocks where it says, and keeps every other order", () => {
    fc.assert(
      fc.property(moves, ({ page, ids, to }) => {
        const chosen = [...page].filter((id) => ids.includes(id)).join("");
        const others = [...page].filter((id) => !ids.includes(id)).join("");
        const plan = planMove(pageOf(page), ids, to);
        const index = plan?.index ?? page.indexOf(chosen);
        const result = lettersOf(moved(pageOf(page), ids.join(""), to));

        expect(result).toBe(others.slice(0, index) + chosen + others.slice(index));
        expect(result === page).toBe(plan === null);
        if (plan) expect(Object.keys(plan.places).sort()).toEqual([...ids].sort());
      }),
      { seed: 3, numRuns: 300 },
    );
  });

  it("of a section by a step splits no section", () => {
    const sections = fc.shuffledSubarray(["Aab", "Cc", "D", "Eefg", "Hh"], { minLength: 2 });
    fc.assert(
      fc.property(sections, fc.nat(), fc.constantFrom("up", "down"), (parts, pick, to) => {
        const filled = parts.filter((part) => part.length > 1);
        const after = moved(pageOf(parts.join("")), filled[pick % filled.length]!, to);
        for (const part of parts) expect(sectionOf(after, part[0]!).join("")).toBe(part);
      }),
      { seed: 3 },
    );
  });
});

describe("a gap chosen while the page changed", () => {
  const seen = pageOf("abcde");
  const dropBelowB = (present: Blocks) =>
    lettersOf(moved(present, "e", sameGap(seen, present, ["e"], 2)));

  it("is the same gap when nothing changed", () => {
    expect(dropBelowB(seen)).toBe("abecd");
  });

  it("stays below its neighbour when a block is added above", () => {
    const place = placesAt(seen, ["n"], 0).n!;
    expect(dropBelowB([{ id: "n", place, type: "link" }, ...seen])).toBe("nabecd");
  });

  it("does not follow a neighbour that was moved or deleted", () => {
    expect(dropBelowB(moved(seen, "b", "bottom"))).toBe("aecdb");
    expect(dropBelowB(seen.filter((block) => block.id !== "b"))).toBe("aecd");
  });
});

it("puts a block under any heading, and a section above one", () => {
  const blocks = pageOf("aBcDeFg");
  const outcomes = (ids: string) =>
    landmarksFor(blocks, [...ids]).map(({ index }) => lettersOf(moved(blocks, ids, index)));
  expect(outcomes("e")).toEqual(["aBecDFg", "aBcDeFg", "aBcDFeg"]);
  expect(outcomes("Fg")).toEqual(["aFgBcDe", "aBcFgDe"]);
});

it.each<[string, string, Destination, string]>([
  ["A", "D", "up", "DAbcef"],
  ["D", "c", "down", "AbDefc"],
  ["A", "e", "up", "AbceDf"],
  ["D", "b", "down", "AcbDef"],
  ["AD", "Abc", "down", "DefAbc"],
])("with %s folded, %s steps %s to give %s", (folded, ids, to, result) => {
  const blocks = pageOf("AbcDef");
  const list = foldedList(blocks, withFolded(new Map(), blocks, [...folded]));
  expect(lettersOf(moved(blocks, ids, pastFolds(list, blocks, [...ids], to)))).toBe(result);
});
