import * as z from "zod";

import { lineSchema, titleSchema } from "../text";
import { defineBlock } from "./definition";

export const MAX_FIELDS = 30;
export const MAX_ANSWER_CHARACTERS = 5000;
const MAX_OPTIONS = 50;
const MAX_KEY_CHARACTERS = 64;
const KEY_STEM_SYMBOLS = 30;

export const FIELD_KINDS = ["text", "email", "phone", "choice"] as const;
export const DEFAULT_THANKS = "Thank you. Your response was sent.";

const keySchema = lineSchema({ label: "Key", max: MAX_KEY_CHARACTERS }).regex(
  /^[\p{L}\p{N}][\p{L}\p{M}\p{N}_-]*$/u,
  "A key starts with a letter or digit, and may also have _ and -",
);

const optionsSchema = z
  .array(lineSchema({ label: "An option", mayBeEmpty: true }))
  .overwrite((options) => [...new Set(options.filter(Boolean))])
  .max(MAX_OPTIONS, `A choice can have up to ${MAX_OPTIONS} options`);

/** What a contact keeps of a field, so that it reads the same after the form changes. */
export const questionSchema = z.object({
  label: lineSchema({ label: "Label" }),
  key: keySchema,
  kind: z.enum(FIELD_KINDS, `A field's kind must be one of ${FIELD_KINDS.join(", ")}`),
});
export type Question = z.output<typeof questionSchema>;

const fieldSchema = questionSchema
  .extend({ required: z.boolean().default(false), options: optionsSchema.default([]) })
  .refine(({ kind, options }) => kind !== "choice" || options.length > 0, {
    path: ["options"],
    error: "Add at least one option",
  });
export type FormField = z.output<typeof fieldSchema>;

const formSchema = z.object({
  title: titleSchema,
  thanks: lineSchema({ label: "Thank-you line", mayBeEmpty: true }).nullish(),
  fields: z
    .array(fieldSchema)
    .min(1, "Add at least one field")
    .max(MAX_FIELDS, `A form can have up to ${MAX_FIELDS} fields`)
    .refine(
      (fields) => new Set(fields.map(({ key }) => key)).size === fields.length,
      "Two fields can't have the same key",
    ),
});

export const formBlock = defineBlock({
  schema: formSchema,
  title: (config) => config.title,
  tappable: () => true,
  shown: (config) => config,
});

/** The key of a new field, in the label's own script: "Your name?" gives `your_name`. */
export function newFieldKey(label: string, taken: string[]): string {
  const words = label.toLowerCase().normalize("NFC").replace(/['’-]/g, "");
  const joined = words.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu)?.join("_") ?? "field";
  const stem = Array.from(joined).slice(0, KEY_STEM_SYMBOLS).join("").replace(/_$/, "");
  let key = stem;
  for (let count = 2; taken.includes(key); count += 1) key = `${stem}_${count}`;
  return key;
}
