import fc from "fast-check";
import { expect, test } from "vitest";

import { BLOCKS } from "./block-types";
import { CURRENCY_CODES } from "./currencies";
import { formatAmount, formatMoney, readAmount } from "./money";

test.each([
  ["₹1,299.50", 129_950],
  ["1299.5", 129_950],
  ["1 299,50", 129_950],
  ["1\u202F299,50", 129_950],
  ["1.299,50", 129_950],
  ["1,299", 129_900],
  ["1,29,999", 12_999_900],
  ["Rs. 199/-", 19_900],
  [" 199 inr", 19_900],
  ["१९९", 19_900],
  ["19.99", 1999],
  ["1,5", 150],
])("%j is %i paise", (typed, amountMinor) => {
  expect(readAmount(typed, "INR")).toBe(amountMinor);
});

test.each([
  ["", "can't be empty"],
  ["0", "must be above 0"],
  ["-5", "must be above 0"],
  ["1.999", "can have 2 decimals at most"],
  ["0,500", "can have 2 decimals at most"],
  ["0.50", "must be at least ₹1"],
  ["9".repeat(30), "can be up to ₹1,00,00,000"],
  ["$5", "must be a number of INR, like 199"],
  ["1e3", "must be a number of INR, like 199"],
  ["19 99", "must be a number of INR, like 199"],
  ["1,2,3", "must be a number of INR, like 199"],
])("the price %j %s", (typed, problem) => {
  expect(readAmount(typed, "INR")).toEqual({ problem });
});

test("yen have no minor unit", () => {
  expect(readAmount("800", "JPY")).toBe(800);
  expect(readAmount("8.50", "JPY")).toEqual({ problem: "can't have decimals in JPY" });
  expect(formatMoney({ amountMinor: 1800, currency: "JPY" })).toBe("¥1,800");
});

test("any amount reads back as it is shown, in every currency", () => {
  const amountMinor = fc.integer({ min: 100, max: 1_000_000_000 });
  fc.assert(
    fc.property(
      fc.record({ amountMinor, currency: fc.constantFrom(...CURRENCY_CODES) }),
      (money) => {
        expect(readAmount(formatMoney(money), money.currency)).toBe(money.amountMinor);
        expect(readAmount(formatAmount(money), money.currency)).toBe(money.amountMinor);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ["product", { amountMinor: 0 }, "Price must be above 0"],
  ["product", { amountMinor: 199.5 }, "whole minor units"],
  ["paidLink", { amountMinor: 99, url: "example.com" }, "Price must be at least ₹1"],
  ["product", { amountMinor: 5, currency: "XYZ" }, "Currency must be one of INR"],
  ["tip", { amountsMinor: [500, -1] }, "Amount must be above 0"],
  ["booking", { amountMinor: 500, currency: null }, "Choose a currency"],
])("a %s with %j is refused", (type, config, message) => {
  const rest = { name: "A", title: "A", currency: " inr", durationMinutes: 60, slots: [] };
  expect(() => BLOCKS[type].schema.parse({ ...rest, ...config })).toThrow(message);
});
