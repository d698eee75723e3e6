import { publicPage } from "@fingerpost/renderer/documents/public-page";
import { PREVIEW_SHELL } from "@fingerpost/renderer/preview/shell";
import type { RenderOptions } from "@fingerpost/renderer/scene";
import { type BlockContent, BLOCKS } from "@fingerpost/rules/block-types";
import { LAYOUTS } from "@fingerpost/rules/design/choices";
import type { VisiblePage } from "@fingerpost/rules/visibility";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { everyBlock, pageShowing, SOME_PICTURE } from "../support/every-block";

const render = (page: VisiblePage, options: Partial<RenderOptions> = {}) =>
  publicPage(page, {
    now: new Date(),
    url: "/kiln",
    cardUrl: "/card",
    arrangement: "a",
    ...options,
  });

const linkTo = (url: string, imageUrl?: string): BlockContent => ({
  type: "link",
  config: { title: "Shop", url, imageUrl },
});

/** Each tag with the names of its attributes, and any `<` that starts none. */
const skeletonOf = ({ html }: { html: string }) =>
  html.match(/<(\/?[\w-]+( [\w-]+(="[^"]*")?)*\/?>)?/g)!.map((tag) => tag.replace(/="[^"]*"/g, ""));

/** Copies of a value, each with `extra` after one of its strings. */
function withEachString(value: unknown, extra: string): unknown[] {
  if (typeof value === "string") return [value + extra];
  if (typeof value !== "object" || value === null) return [];
  return Object.entries(value).flatMap(([key, inner]) =>
    withEachString(inner, extra).map((changed) =>
      Object.assign(structuredClone(value), { [key]: changed }),
    ),
  );
}

describe("markup stays text", () => {
  const runs = { seed: 4, numRuns: 40 };
  const markup = fc
    .array(
      fc.constantFrom(
        "<b>",
        "<",
        ">",
        '"',
        "'",
        "&lt;",
        "<!--",
        "$&",
        '" onclick="go()',
        "</script>",
        "</style>",
        "</title>",
        "</textarea>",
        "<img src=x onerror=go()>",
      ),
      { minLength: 1, maxLength: 4 },
    )
    .map((pieces) => pieces.join(""));

  test("in the title and the bio", () => {
    const clean = skeletonOf(render(pageShowing([])));
    fc.assert(
      fc.property(markup, markup, (title, bio) => {
        expect(skeletonOf(render(pageShowing([], { title, bio })))).toEqual(clean);
      }),
      runs,
    );
  });

  test.each(everyBlock())("in every field of a $type block that accepts it", ({ type, config }) => {
    fc.assert(
      fc.property(markup, fc.constantFrom(...LAYOUTS), (typed, layout) => {
        const skeletonWith = (shown: unknown) =>
          skeletonOf(render(pageShowing([{ type, config: shown } as BlockContent], { layout })));
        for (const changed of withEachString(config, typed)) {
          const { data = config } = BLOCKS[type].schema.safeParse(changed);
          expect(skeletonWith(data)).toEqual(skeletonWith(config));
        }
      }),
      runs,
    );
  });

  test("in what a visitor typed, when the page comes back with an error", () => {
    const page = pageShowing(everyBlock());
    const names = [...render(page).html.matchAll(/<(?:input|textarea)[^>]* name="([^"]+)"/g)];
    const skeletonWith = (blockId: string, typed: string) => {
      const values = Object.fromEntries(names.map(([, name]) => [name, typed]));
      return skeletonOf(
        render(page, { attempt: { blockId, values, error: { message: typed, fields: values } } }),
      );
    };
    fc.assert(
      fc.property(markup, fc.constantFrom(...page.blocks), (typed, { id }) => {
        expect(skeletonWith(id, typed)).toEqual(skeletonWith(id, "plain"));
      }),
      runs,
    );
  });
});

test.each([
  "javascript:go()",
  " JaVaScRiPt:go()",
  "java\nscript:go()",
  "data:text/html,hi",
  "//example.com",
])("the unchecked address %j makes no link", (url) => {
  const photo: BlockContent = { type: "photo", config: { imageUrl: SOME_PICTURE, url } };
  const { html } = render(pageShowing([linkTo(url), photo]));
  expect(/<main.*<\/main>/s.exec(html)![0]).not.toContain("href");
});

test("a paid link's address is nowhere in the page", () => {
  const blocks = everyBlock();
  const { url, name } = blocks.find((block) => block.type === "paidLink")!.config;
  const { html } = render(pageShowing(blocks));
  expect(html).toContain(name);
  expect(html).not.toContain(new URL(url).pathname);
});

test("a page carries the styles and scripts of its own block types, once each", () => {
  const links = render(pageShowing([linkTo("https://example.com")]));
  const all = render(pageShowing(everyBlock()));
  const twice = render(pageShowing([...everyBlock(), ...everyBlock()].reverse()));
  expect(links.css).not.toContain(".field");
  expect(all.css).toContain(".field");
  expect(twice).toMatchObject({ css: all.css, script: all.script });
});

test("the preview can't count, and the public page can't be patched", () => {
  expect(PREVIEW_SHELL).not.toMatch(/sendBeacon|\/events/);
  expect(render(pageShowing(everyBlock())).html).not.toMatch(/postMessage|data-label/);
});

test("only pictures past the first screen wait to be scrolled to", () => {
  const links = Array.from({ length: 6 }, () => linkTo("https://example.com", SOME_PICTURE));
  const pictures = render(pageShowing(links)).html.match(/<img[^>]*>/g)!;
  expect(pictures.map((tag) => tag.includes('loading="lazy"'))).toEqual([
    false,
    false,
    false,
    false,
    true,
    true,
  ]);
});

test("a whole emoji stands in the avatar's circle", () => {
  expect(render(pageShowing([], { title: "👩🏽‍🏫 Maths" })).html).toContain(
    'aria-hidden="true">👩🏽‍🏫</div>',
  );
});
