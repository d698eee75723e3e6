import fc from "fast-check";
import { expect, test } from "vitest";

import { checkedAnswers } from "./answers";
import { FIELD_KINDS, formBlock, newFieldKey } from "./blocks/form";

const field = (kind, more = {}) => ({
  key: "answer",
  label: "Yours",
  kind,
  required: true,
  options: ["Mugs", "Vase"],
  ...more,
});
const read = (kind, answer) => checkedAnswers([field(kind)], { answer }).answer;
const refusal = (fields) =>
  formBlock.schema.safeParse({ title: "Ask", fields }).error?.issues[0].message;

test.each([
  ["email", " Name@Example.com ", "name@example.com"],
  ["phone", "+91 98765-43210", "+919876543210"],
  ["phone", "0091 98765 43210", "+919876543210"],
  ["phone", "+44 (0)20 7946 0958", "+442079460958"],
  ["phone", "\u202A+1 (202) 555‑0142\u202C", "+12025550142"],
  ["phone", "+९१ ९८७६५ ४३२१०", "+919876543210"],
  ["phone", "٠٥٠ ١٢٣ ٤٥٦٧", "0501234567"],
  ["phone", "098765 43210", "09876543210"],
  ["choice", " mugs", "Mugs"],
  ["text", " Cafe\u0301\0\r\nsecond line ", "Café\nsecond line"],
])("the %s answer %j is stored as %j", (kind, typed, stored) => {
  expect(read(kind, typed)).toBe(stored);
});

test.each([
  ["email", "name@example", "“Yours” must be an address like"],
  ["phone", "call me", "“Yours” must be a number like"],
  ["phone", "+91 98765", "“Yours” must be a number like"],
  ["choice", "Teapot", "“Yours” must be one of the options"],
  ["text", " \u200B", "“Yours” can't be empty"],
  ["text", null, "“Yours” can't be empty"],
  ["text", ["a"], "“Yours” must be text"],
])("the %s answer %j is refused by name", (kind, typed, message) => {
  expect(() => read(kind, typed)).toThrow(message);
});

test("an answer holds 5,000 characters and no more", () => {
  expect(read("text", "a".repeat(5000))).toHaveLength(5000);
  expect(() => read("text", "a".repeat(5001))).toThrow("“Yours” can have up to 5,000 characters");
});

test("empty answers and unknown keys are left out, but something must be left", () => {
  const fields = ["constructor", "note"].map((key) => field("text", { key, required: false }));
  expect(checkedAnswers(fields, { note: "Hi", other: "x" })).toEqual({ note: "Hi" });
  expect(() => checkedAnswers(fields, { other: "x" })).toThrow("Fill in at least one field");
});

test("whatever is typed is refused by name, or stored in a form that passes unchanged", () => {
  const typed = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.emailAddress(),
    fc.stringMatching(/^[+0]{0,2}[\d ()-]{6,16}$/),
  );
  fc.assert(
    fc.property(fc.constantFrom(...FIELD_KINDS), typed, (kind, answer) => {
      let stored;
      try {
        stored = read(kind, answer);
      } catch (error) {
        expect(error.issues[0].message).toMatch(/^“Yours” /);
        return;
      }
      expect(read(kind, stored)).toBe(stored);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ["E-mail", [], "email"],
  ["What's your name?", [], "whats_your_name"],
  ["आपका नाम", [], "आपका_नाम"],
  ["Name", ["name", "name_2"], "name_3"],
  ["🙂", [], "field"],
])("the label %j beside the keys %j gets the key %j", (label, taken, key) => {
  expect(newFieldKey(label, taken)).toBe(key);
});

test("any label, used twice, gives two keys that a form accepts", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme", maxLength: 80, size: "max" }), (label) => {
      const key = newFieldKey(label, []);
      const keys = [key, newFieldKey(label, [key])];
      expect(refusal(keys.map((each) => field("text", { key: each })))).toBeUndefined();
    }),
    { seed: 1 },
  );
});

test.each([
  ["Add at least one field", []],
  ["Two fields can't have the same key", [field("text"), field("email")]],
  ["Add at least one option", [field("choice", { options: [" "] })]],
  ["A key starts with a letter or digit", [field("text", { key: "__proto__" })]],
  [
    "up to 30 fields",
    Array.from({ length: 31 }, (_, index) => field("text", { key: `q${index}` })),
  ],
])("a form is refused with %j", (message, fields) => {
  expect(refusal(fields)).toContain(message);
});
