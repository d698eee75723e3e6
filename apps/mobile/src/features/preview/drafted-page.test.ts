import { DEFAULT_DESIGN } from "@fingerpost/rules/design/choices";
import { createdBlock } from "@fingerpost/rules/edits";
import { expect, test } from "vitest";

import { draftedPage } from "./drafted-page";

const heading = (id, fields) => ({ id, type: "heading", config: { title: id }, ...fields });

const page = {
  ...DEFAULT_DESIGN,
  plan: "free",
  planExpiresAt: null,
  blocks: [
    heading("A", { place: "a1" }),
    heading("B", { place: "a2", hidden: true }),
    heading("C", { place: "a3" }),
  ].map((block) => createdBlock("page", block, 0)),
};

const typed = { config: { title: "*" } };

test.each([
  ["takes its saved block's place", heading("A", typed), "*C"],
  ["shows even while its block is hidden", heading("B", typed), "A*C"],
  ["of a new block goes where it will be added", heading("N", { ...typed, place: "a0" }), "*AC"],
  ["of a block that is gone goes last", heading("N", typed), "AC*"],
])("a draft %s", (_, block, titles) => {
  const { blocks } = draftedPage(page, { block }, new Date());
  expect(blocks.map(({ config }) => config.title).join("")).toBe(titles);
});

test("a locked font shows while it is tried, but not when a downgrade left it behind", () => {
  expect(draftedPage(page, { design: { font: "lora" } }, new Date()).font).toBe("lora");
  expect(draftedPage({ ...page, font: "lora" }, {}, new Date()).font).toBe("inter");
});
