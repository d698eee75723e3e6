import { expect, it } from "vitest";

import { changedConfig } from "./form-values";

const product = { name: "Mug", amountMinor: 19_900, currency: "INR" };

it("sends only the keys that a form changed, with null for a cleared one", () => {
  const opened = { title: "A", imageUrl: "/media/a.webp", fields: [{ key: "email" }] };
  const saved = { title: "B", note: null, fields: [{ key: "email" }] };
  expect(changedConfig(opened, saved)).toEqual({ title: "B", imageUrl: null });
  expect(changedConfig(product, { ...product, name: "Cup" })).toEqual({ name: "Cup" });
});

it("sends an amount and its currency together when either changes", () => {
  for (const price of [
    { amountMinor: 24_900, currency: "INR" },
    { amountMinor: 19_900, currency: "USD" },
  ]) {
    expect(changedConfig(product, { ...product, ...price })).toEqual(price);
  }
  const tip = { amountsMinor: [500], currency: "INR" };
  expect(changedConfig({ ...tip, amountsMinor: [100] }, tip)).toEqual(tip);
});
