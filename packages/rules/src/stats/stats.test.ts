import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { unmoved, verdictOn } from "./moves";
import { orderByTaps } from "./order";
import { countChange, percentage, rateChange } from "./rates";
import { sourceOf } from "./sources";

describe("a rate", () => {
  it.each([
    [1, 1, 100],
    [612, 2480, 24.7],
    [3, 2, 150],
    [5, 0, 0],
    [1, 16, 6.3],
  ])("of %i in %i is %d%%", (taps, views, rate) => {
    expect(percentage(taps, views)).toBe(rate);
  });

  it("is compared with the period before only when that had enough in it", () => {
    expect([countChange(9, 3), rateChange(50, 0, 3)]).toEqual([undefined, undefined]);
    expect(countChange(150, 200)).toEqual({ direction: "down", text: "25%" });
    expect(rateChange(48.3, 43.5, 200)).toEqual({ direction: "up", text: "4.8 pts" });
  });
});

describe("a source", () => {
  it.each([
    [{ utmSource: " Newsletter ", userAgent: "Instagram 300.0" }, "newsletter"],
    [{ utmSource: "IG" }, "Instagram"],
    [{ userAgent: "Mobile/15E148 Instagram 300.0", referrer: "https://t.co/a" }, "Instagram"],
    [{ userAgent: "Mobile/15E148 Barcelona 300.0 Instagram" }, "Threads"],
    [{ referrer: "https://lm.facebook.com/l.php?u=x" }, "Facebook"],
    [{ referrer: "android-app://org.telegram.messenger/" }, "Telegram"],
    [{ referrer: "https://www.google.co.in/" }, "Google"],
    [{ referrer: "https://WWW.Example.com/private?token=1" }, "example.com"],
    [{ referrer: "https://notinstagram.com/" }, "notinstagram.com"],
    [{ referrer: "https://fingerpost.example/kiln" }, "Direct"],
    [{ referrer: "not an address", utmSource: "\0" }, "Direct"],
  ])("for %j is %s", (arrival, source) => {
    expect(sourceOf({ userAgent: "", ownHost: "fingerpost.example", ...arrival })).toBe(source);
  });

  it("is always short and storable", () => {
    const text = fc.string({ unit: "binary", maxLength: 200, size: "max" });
    fc.assert(
      fc.property(fc.option(text), text, (utmSource, referrer) => {
        const source = sourceOf({ utmSource, referrer, userAgent: "", ownHost: "a.example" });
        expect(
          source.length > 0 &&
            source.length <= 60 &&
            source.isWellFormed() &&
            !source.includes("\0"),
        ).toBe(true);
      }),
      { seed: 1 },
    );
  });
});

describe("the verdict on a move", () => {
  const chances = fc.sample(fc.noBias(fc.nat(9999)), { seed: 1, numRuns: 400_000 });

  /** The share of each verdict over many simulated moves. Rates are in hundredths of a percent. */
  function simulate(views, rateBefore, rateAfter) {
    const shares = { more: 0, fewer: 0, unclear: 0 };
    const sample = (start, rate) => ({
      views,
      tapped: chances.slice(start, start + views).filter((chance) => chance < rate).length,
    });
    for (let start = 0; start < chances.length; start += 2 * views) {
      shares[verdictOn(sample(start, rateBefore), sample(start + views, rateAfter))] +=
        (2 * views) / chances.length;
    }
    return shares;
  }

  it.each([
    [5, 5000],
    [50, 2000],
    [100, 200],
    [200, 1000],
  ])("calls about one useless move in 20, or fewer, at %i views", (views, rate) => {
    expect(simulate(views, rate, rate).unclear).toBeGreaterThan(0.935);
  });

  it("finds a real change, in its direction", () => {
    expect(simulate(500, 1000, 2000).more).toBeGreaterThan(0.95);
    expect(simulate(500, 2000, 1000).fewer).toBeGreaterThan(0.95);
  });

  it("is unclear with no views on one side", () => {
    expect(verdictOn({ views: 0, tapped: 0 }, { views: 900, tapped: 800 })).toBe("unclear");
  });
});

it("tells the block that was moved from those that it shifted", () => {
  expect(unmoved([..."abcde"], [..."adbce"])).toEqual(new Set("abce"));
});

it("orders only links by taps, and keeps the order of equals", () => {
  const blocks = [..."ahbc"].map((id) => ({ id, type: id === "h" ? "heading" : "link" }));
  expect(orderByTaps(blocks, new Map([["c", { taps: 2 }]]), "page")).toEqual([..."cab"]);
  expect(orderByTaps(blocks, new Map([["c", { taps: 2 }]]), "sections")).toEqual([..."acb"]);
  expect(orderByTaps(blocks, new Map([["a", { taps: 2 }]]), "page")).toBeNull();
});
