import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { blockTitle } from "./block-types";
import { linkBlock } from "./blocks/link";
import { pastedBlocks } from "./pasted-blocks";
import { pastedLinks, suggestedTitle, withLineBreaks } from "./pasted-links";

describe("a suggested title", () => {
  it.each([
    ["https://www.example.com/Shop?a=1", "Example"],
    ["https://shop.kiln.co.uk:8443/", "Kiln"],
    ["https://m.youtube.com/watch?v=1", "YouTube"],
    ["https://youtu.be/1", "YouTube"],
    ["HTTPS://GITHUB.COM", "GitHub"],
    ["https://bücher.de", "Bücher"],
    ["http://192.0.2.1/menu", "192.0.2.1"],
  ])("for %s is %s", (url, title) => {
    expect(suggestedTitle(url)).toBe(title);
  });
});

describe("pasted lines", () => {
  it.each([
    "My shop https://example.com/Shop",
    "My shop: example.com/Shop",
    "My shop – https://example.com/Shop.",
    "https://example.com/Shop | My shop",
    "My shop\texample.com/Shop",
    "My shop,https://example.com/Shop",
    '"My shop","https://example.com/Shop"',
    "My shop (https://example.com/Shop)",
    "My shop <https://example.com/Shop>",
    "- [My shop](example.com/Shop)",
    "12. My shop -> https://example.com/Shop",
    "\uFEFF My shop:\r\n\r\n example.com/Shop \r\n",
  ])("read %j as one titled link", (text) => {
    expect(pastedLinks(text)).toEqual({
      links: [{ title: "My shop", url: "https://example.com/Shop" }],
      skipped: [],
    });
  });

  it("keep brackets that belong to the address, and dots that belong to the title", () => {
    expect(pastedLinks("https://example.org/Kiln_(oven)\nNode.js class example.com").links).toEqual(
      [
        { title: "Example", url: "https://example.org/Kiln_(oven)" },
        { title: "Node.js class", url: "https://example.com" },
      ],
    );
  });

  it("make a link of each address on one line", () => {
    const { links } = pastedLinks("https://one.example, https://two.example");
    expect(links.map((link) => link.title)).toEqual(["One", "Two"]);
  });

  it("report the lines that hold no web address", () => {
    const long = `https://example.com/${"a".repeat(3000)}`;
    const skipped = [
      "My links",
      long,
      "javascript:alert(1)",
      "ftp://example.com",
      "me@example.com",
    ];
    expect(pastedLinks([...skipped, "kiln.example"].join("\n"))).toEqual({
      links: [{ title: "Kiln", url: "https://kiln.example" }],
      skipped,
    });
  });

  it("give back any list of titles and addresses, in order", () => {
    const link = fc.record({
      title: fc.stringMatching(/^[A-Za-zé]{1,8}( [a-z&]{1,8}){0,3}$/),
      url: fc.stringMatching(/^https:\/\/[a-z]{1,8}\.com(\/[\w~=?&-]{0,9}\w)?$/),
    });
    const between = fc.constantFrom(" ", " - ", ": ", "\t", ",", "\n");
    fc.assert(
      fc.property(fc.array(link), between, (links, mark) => {
        const text = links.map(({ title, url }) => title + mark + url).join("\n");
        expect(pastedLinks(text)).toEqual({ links, skipped: [] });
      }),
      { seed: 3 },
    );
  });

  it("only ever give links that the server accepts unchanged", () => {
    const piece = fc.oneof(
      fc.string({ unit: "binary" }),
      fc.webUrl(),
      fc.domain(),
      fc.constantFrom("\n", " ", "https://", "[", "](", ")", ".", "www."),
    );
    fc.assert(
      fc.property(fc.array(piece), (pieces) => {
        for (const { heading: _heading, ...link } of pastedLinks(pieces.join("")).links) {
          expect(linkBlock.schema.parse(link)).toEqual(link);
        }
      }),
      { seed: 3, numRuns: 300 },
    );
  });
});

it("finds the lines of a list that a one-line field flattened", () => {
  const lines = "My shop - one.example/a\ntwo.example\n[Blog](https://three.example)\nfour.example";
  expect(withLineBreaks(lines.replaceAll("\n", " "))).toBe(lines);
});

describe("a list with headings", () => {
  const { links, skipped } = pastedLinks(`
    Breads:
    Rye – example.com/rye
    ## Cakes
    example.com/recipes/plum-cake.html?ref=1
    example.com/recipes/lemon_tart/
    Elsewhere
    My videos
    youtube.com/@me`);
  const titles = (page) => pastedBlocks(links, page).map(blockTitle).join(", ");

  it("keeps them, and tells one site's bare addresses apart", () => {
    expect(titles([])).toBe("Breads, Rye, Cakes, Plum cake, Lemon tart, Elsewhere, My videos");
    expect(skipped).toEqual([]);
  });

  it("adds just the rest when it is pasted again, wherever it was cut off", () => {
    const all = pastedBlocks(links, []);
    for (let fitted = 0; fitted <= all.length; fitted++) {
      const rest = pastedBlocks(links, all.slice(0, fitted));
      expect(rest).toEqual(all.slice(fitted));
    }
  });
});

it.each([
  ["youtube.com/watch?v=1\nyoutube.com/watch?v=2\nyoutu.be/dQw4w9", "YouTube, YouTube, YouTube"],
  ["My shop\nexample.com/shop\n\nkiln.example", "My shop, Kiln"],
  ["# Learn\nkiln.example", "Learn, Kiln"],
])("%j gives %s", (text, titles) => {
  const blocks = pastedBlocks(pastedLinks(text).links, []);
  expect(blocks.map(blockTitle).join(", ")).toBe(titles);
});
