import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { applyEdits, createdBlock } from "./edits";
import { editTime } from "./stamps";
import { undoingEdits } from "./undo";

const link = (id, place) => ({
  id,
  place,
  type: "link",
  config: { title: id, url: "https://a.example" },
});
const start = {
  id: "page",
  title: "Studio",
  checklist: { block: true },
  stamps: { created: 0 },
  blocks: [..."abcd"].map((id, index) => createdBlock("page", link(id, `a${index}`), 0)),
};

const change = (blockId, changes) => ({ kind: "changeBlock", blockId, changes });
const order = (ids) => ({ kind: "moveBlocks", move: { order: [...ids] } });
const place = (id, key) => ({ kind: "moveBlocks", move: { places: { [id]: key } } });
const after = (page, ...timed) =>
  applyEdits(
    page,
    timed.map(([at, edit]) => ({ at, edit })),
  ).page;
const orderOf = (page) => page.blocks.map((block) => block.id).join("");
const contentOf = ({ title, blocks }) => ({
  title,
  blocks: blocks.map(({ id, hidden, config }) => [id, hidden, config.title, config.url]),
});

const anyId = fc.constantFrom(..."abcd");
const anyEdit = fc.oneof(
  fc.string().map((title) => ({ kind: "changePage", changes: { title } })),
  fc
    .tuple(anyId, fc.constantFrom("title", "url"), fc.string())
    .map(([id, key, value]) => change(id, { config: { [key]: value } })),
  fc
    .tuple(anyId, fc.constantFrom("hidden", "deleted"), fc.boolean())
    .map(([id, key, value]) => change(id, { [key]: value })),
  fc.tuple(anyId, fc.nat(9)).map(([id, digit]) => place(id, `a${digit}V`)),
);

describe("merging edits", () => {
  it("keeps one person's title and another's URL", () => {
    const page = after(
      start,
      [20, change("a", { config: { title: "New" } })],
      [10, change("a", { config: { title: "Older", url: "https://b.example" } })],
    );
    expect(page.blocks[0].config).toEqual({ title: "New", url: "https://b.example" });
  });

  it("keeps the stored value on a tie", () => {
    const page = after(
      start,
      [10, change("a", { hidden: true })],
      [10, change("a", { hidden: false })],
    );
    expect(page.blocks[0].hidden).toBe(true);
  });

  it("gives one result whatever the order of arrival, resends included", () => {
    const arrivals = fc
      .array(anyEdit, { maxLength: 25 })
      .map((edits) => edits.map((edit, index) => [index + 1, edit]))
      .chain((timed) =>
        fc.tuple(
          fc.constant(timed),
          fc.shuffledSubarray([...timed, ...timed], { minLength: timed.length * 2 }),
        ),
      );
    fc.assert(
      fc.property(arrivals, ([inOrder, shuffled]) => {
        expect(after(start, ...shuffled)).toEqual(after(start, ...inOrder));
      }),
      { seed: 1 },
    );
  });
});

describe("an ordered list", () => {
  it("leaves unlisted blocks where they are", () => {
    expect(orderOf(after(start, [1, order("da")]))).toBe("dbca");
  });

  it("ignores a deleted block and keeps an added one", () => {
    const added = { kind: "addBlock", block: link("e", "a9") };
    expect(
      orderOf(after(start, [1, change("b", { deleted: true })], [2, added], [3, order("cabd")])),
    ).toBe("cade");
  });

  it("orders blocks whose places are equal", () => {
    expect(
      orderOf(after(start, [1, place("b", "a0")], [1, place("c", "a0")], [2, order("cba")])),
    ).toBe("cbad");
  });

  it("leaves alone a block that was moved later", () => {
    expect(orderOf(after(start, [5, place("a", "a9")], [3, order("adcb")]))).toBe("dcba");
  });
});

describe("an edit's time", () => {
  const now = new Date("2027-01-07T12:00:00Z");

  it("is taken as now when it is over a minute ahead", () => {
    expect(editTime("2027-01-07T12:01:00Z", now, [])).toBe(now.getTime() + 60_000);
    expect(editTime("2027-01-07T12:01:01Z", now, [])).toBe(now.getTime());
  });

  it("is the latest when it is left out", () => {
    const ahead = now.getTime() + 30_000;
    expect(editTime(undefined, now, [{ stamps: { created: 0, title: ahead } }])).toBe(ahead + 1);
  });
});

it("undoes any run of edits, even once the server has dropped the deleted blocks", () => {
  const addition = fc.uuid().map((id) => ({ kind: "addBlock", block: link(id, "a1V") }));
  const edit = fc.oneof(
    anyEdit,
    fc.noShrink(addition),
    fc.shuffledSubarray([..."abcd"]).map(order),
  );
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 15 }), (edits) => {
      let page = start;
      let clock = 0;
      const steps = edits.map((one) => {
        const step = { before: page, undo: undoingEdits(page, [one]) };
        page = after(page, [++clock, one]);
        return step;
      });
      for (const { before, undo } of steps.reverse()) {
        page = after(page, ...undo.map((one) => [++clock, one]));
        expect(contentOf(page)).toEqual(contentOf(before));
      }
    }),
    { seed: 1 },
  );
});
