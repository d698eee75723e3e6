import fc from "fast-check";
import * as z from "zod";

const AWKWARD = [
  null,
  true,
  0,
  -1,
  1.5,
  2 ** 31,
  2 ** 53,
  1e308,
  [],
  {},
  [null],
  { toString: 1 },
  "",
  " ",
  "\0",
  "a\0b",
  "\uD83D",
  "a\uDC00b",
  "\u202Egnp.exe",
  "%",
  "'; --",
  "constructor",
  "0000-01-01T00:00:00Z",
  "9999-12-31T23:59:59-23:59",
  "x".repeat(20_000),
];

const awkward = fc.constantFrom(...AWKWARD);

/**
 * Input in the shape of a schema, with an awkward value here and there. `known` has good values by
 * field name, so that most of it gets past the schema to the code behind.
 */
export function arbitraryInput(schema: z.ZodType, known: Record<string, unknown[]>) {
  function fitting(node, name: string): fc.Arbitrary<unknown> {
    const variants = node.anyOf ?? node.oneOf;
    if (variants) return fc.oneof(...variants.map((variant) => fitting(variant, name)));
    if ("const" in node) return fc.constant(node.const);
    if (node.enum) return fc.constantFrom(...node.enum);
    if (node.type === "array")
      return fc.array(spoiled(node.items ?? {}, name), { minLength: 1, maxLength: 3 });
    if (node.properties) {
      const fields = Object.entries(node.properties).map(([key, child]) => [
        key,
        spoiled(child, key),
      ]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: node.required ?? [] });
    }
    if (node.type === "object") {
      const key = fc.oneof(
        fc.constantFrom(...(known[`${name} keys`] ?? ["title"])),
        awkward.filter((value) => typeof value === "string"),
      );
      return fc.dictionary(key, fc.oneof(fitting(node.additionalProperties ?? {}, name), awkward), {
        maxKeys: 2,
      });
    }
    if (node.type === "null") return fc.constant(null);
    if (known[name]) return fc.constantFrom(...known[name]);
    if (node.type === "boolean") return fc.boolean();
    return ["integer", "number"].includes(node.type)
      ? fc.integer({ min: 1, max: 120 })
      : fc.string({ unit: "binary", minLength: 1 });
  }

  function spoiled(node, name: string) {
    return fc.oneof({ arbitrary: fitting(node, name), weight: 7 }, awkward);
  }

  return spoiled(z.toJSONSchema(schema, { io: "input", unrepresentable: "any" }), "");
}
