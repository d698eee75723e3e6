import { expect, it } from "vitest";

import { DEFAULT_DESIGN } from "./design/choices";
import { FONT_IDS, FONTS } from "./design/fonts";
import { createdBlock } from "./edits";
import { hiddenReasons, nextChangeAt, visiblePage } from "./visibility";

const NOON = "2027-01-07T12:00:00.000Z";
const EVENING = "2027-01-07T18:00:00.000Z";
const now = new Date(NOON);

const heading = (id, fields = {}) => ({ id, type: "heading", config: { title: id }, ...fields });
const paidLink = (id) => ({
  id,
  type: "paidLink",
  config: { name: id, amountMinor: 19_900, currency: "INR", url: "https://example.com/private" },
});
const pageOf = (blocks, fields = {}) => ({
  ...DEFAULT_DESIGN,
  plan: "free",
  planExpiresAt: null,
  paymentsActive: true,
  blocks: blocks.map((block) => createdBlock("page", block, 0)),
  ...fields,
});
const reasonsOf = (page) => Object.fromEntries(hiddenReasons(page, now));

it("shows a block from the start of its schedule until just before its end", () => {
  const page = pageOf([
    heading("starts", { showFrom: NOON }),
    heading("ends", { showUntil: NOON }),
    heading("later", { showFrom: EVENING }),
    heading("off", { hidden: true }),
  ]);
  expect(reasonsOf(page)).toEqual({ ends: "ended", later: "notYet", off: "hidden" });
  expect(nextChangeAt(page, now)).toEqual(new Date(EVENING));
  expect(nextChangeAt(page, new Date(EVENING))).toBeNull();
});

it("falls back to Free's limits and design the moment a plan ends", () => {
  const font = FONT_IDS.find((id) => !FONTS[id].free);
  const headings = Array.from({ length: 19 }, (_, index) => heading(`h${index}`));
  const page = pageOf([paidLink("one"), paidLink("two"), ...headings], { plan: "pro", font });

  const running = { ...page, planExpiresAt: EVENING };
  expect(reasonsOf(running)).toEqual({});
  expect(visiblePage(running, now).font).toBe(font);
  expect(nextChangeAt(running, now)).toEqual(new Date(EVENING));

  const ended = { ...page, planExpiresAt: NOON };
  expect(reasonsOf(ended)).toEqual({ two: "pastSellingLimit", h18: "pastBlockLimit" });
  expect(visiblePage(ended, now).font).toBe(DEFAULT_DESIGN.font);
});

it("hides paid blocks while the payment account is not active", () => {
  const page = pageOf([paidLink("paid"), heading("free")], { paymentsActive: false });
  expect(reasonsOf(page)).toEqual({ paid: "paymentsInactive" });
});

it("never hands a paid link's address to the renderer", () => {
  const { blocks } = visiblePage(pageOf([paidLink("paid")]), now);
  expect(blocks).toHaveLength(1);
  expect(JSON.stringify(blocks)).not.toContain("private");
});
