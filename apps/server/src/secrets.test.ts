import fc from "fast-check";
import { expect, test } from "vitest";

import { seal, unseal } from "./secrets";

const server = { settings: { APP_SECRET: "one server's secret" } };

test("sealed text comes back whole, and not at all once any bit is changed", () => {
  const property = fc.property(fc.string({ unit: "grapheme" }), fc.nat(), (text, bit) => {
    const sealed = seal(server, "keys", text);
    expect(unseal(server, "keys", sealed)).toBe(text);
    expect(seal(server, "keys", text)).not.toBe(sealed);

    const bytes = Buffer.from(sealed, "base64url");
    bytes[(bit >> 3) % bytes.length]! ^= 1 << (bit % 8);
    expect(() => unseal(server, "keys", bytes.toString("base64url"))).toThrow("authenticate");
  });
  fc.assert(property, { seed: 1 });
});

test("it opens for no other purpose and no other server", () => {
  const sealed = seal(server, "keys", "a secret");
  expect(() => unseal(server, "nonces", sealed)).toThrow("authenticate");
  expect(() => unseal({ settings: { APP_SECRET: "another" } }, "keys", sealed)).toThrow(
    "authenticate",
  );
});
