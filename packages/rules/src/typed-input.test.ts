import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { slugSchema, suggestSlug } from "./slugs";
import { emailSchema, initialOf, paragraphSchema, titleSchema } from "./text";
import { instantSchema, timeZoneSchema } from "./time";
import { urlSchema } from "./urls";

const messageFor = (schema, typed) => schema.safeParse(typed).error?.issues[0].message;
const anyText = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.string({ unit: "grapheme" }),
  fc.string(),
);

describe("a URL", () => {
  it.each([
    [" example.com/Shop ", "https://example.com/Shop"],
    ["example.com:8080/a?b=C#d", "https://example.com:8080/a?b=C#d"],
    ["//example.com", "https://example.com"],
    ["http://example.com", "http://example.com"],
    ["Https://Example.com/A", "Https://Example.com/A"],
    ["\u200Bexample.com\n", "https://example.com"],
    ["münchen.de/straße", "https://münchen.de/straße"],
    ["medium.com/@kiln", "https://medium.com/@kiln"],
  ])("typed as %j is stored as %j", (typed, stored) => {
    expect(urlSchema.parse(typed)).toBe(stored);
  });

  it.each([
    ["javascript:alert(1)", /must start with http/],
    [" JavaScript:alert(1)", /must start with http/],
    ["mailto:a@example.com", /must start with http/],
    ["ftp://example.com", /must start with http/],
    ["my shop", /web address/],
    ["shop", /web address/],
    ["name@example.com", /web address/],
    ["https://", /web address/],
    ["", /can't be empty/],
    [`example.com/${"a".repeat(2048)}`, /2,048 characters/],
  ])("typed as %j is refused", (typed, reason) => {
    expect(messageFor(urlSchema, typed)).toMatch(reason);
  });

  it("is only ever accepted as a web address that stays as it is", () => {
    const typed = fc.tuple(
      anyText,
      fc.constantFrom("", ":", "://"),
      fc.oneof(fc.domain(), fc.webUrl()),
    );
    fc.assert(
      fc.property(typed, (parts) => {
        const { data } = urlSchema.safeParse(parts.join(""));
        if (data === undefined) return;
        expect(new URL(data).protocol).toMatch(/^https?:$/);
        expect(urlSchema.parse(data)).toBe(data);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe("a slug", () => {
  it("is typed in any case", () => {
    expect(slugSchema.parse(" Studio-One ")).toBe("studio-one");
  });

  it.each([
    ["ab", /at least 3/],
    ["a".repeat(31), /up to 30/],
    ["my page", /letters a–z, digits and hyphens/],
    ["café", /letters a–z, digits and hyphens/],
    ["Admin", /reserved/],
  ])("typed as %j is refused", (typed, reason) => {
    expect(messageFor(slugSchema, typed)).toMatch(reason);
  });

  it.each([
    ["Kiln & Co.", "kiln-co"],
    ["Zoë's Café", "zoes-cafe"],
    ["App", "app-page"],
    ["गणित", ""],
  ])("for %j is suggested as %j", (title, slug) => {
    expect(suggestSlug(title)).toBe(slug);
  });

  it("is never suggested in a form that would be refused", () => {
    fc.assert(
      fc.property(anyText, (title) => {
        const slug = suggestSlug(title);
        expect(slug && slugSchema.parse(slug)).toBe(slug);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe("text", () => {
  const bodySchema = paragraphSchema({ label: "Text", mayBeEmpty: true });

  it("keeps a paragraph's line breaks and joins a title's", () => {
    expect(bodySchema.parse(" one\r\n\r\ntwo ")).toBe("one\n\ntwo");
    expect(titleSchema.parse("one \r\n two")).toBe("one two");
  });

  it("is always storable, and unchanged by a second check", () => {
    fc.assert(
      fc.property(anyText, fc.constantFrom("", "\0", "\uD83D"), (typed, debris) => {
        const stored = bodySchema.parse(typed + debris);
        expect(stored.isWellFormed() && !stored.includes("\0")).toBe(true);
        expect(bodySchema.parse(stored)).toBe(stored);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it.each([
    ["👩🏽‍🏫 Maths", "👩🏽‍🏫"],
    ["🇮🇳 Tours", "🇮🇳"],
    [" kiln", "K"],
    ["किताब", "कि"],
  ])("%j has the initial %j", (title, initial) => {
    expect(initialOf(titleSchema.parse(title))).toBe(initial);
  });

  it("takes an e-mail address with capitals and spaces", () => {
    expect(emailSchema.parse(" Name@Example.com ")).toBe("name@example.com");
  });
});

describe("time", () => {
  it("is stored in UTC", () => {
    expect(instantSchema.parse("2027-03-08T18:00:00+05:30")).toBe("2027-03-08T12:30:00.000Z");
  });

  it.each(["2027-02-30T10:00:00Z", "2027-03-08T18:00", "tomorrow"])("refuses %j", (typed) => {
    expect(messageFor(instantSchema, typed)).toMatch(/Give a time/);
  });

  it("takes zones by name only", () => {
    expect(timeZoneSchema.parse("Asia/Calcutta")).toBe("Asia/Calcutta");
    for (const zone of ["+05:30", "IST", "Mars/Olympus"]) {
      expect(messageFor(timeZoneSchema, zone)).toMatch(/by name/);
    }
  });
});
