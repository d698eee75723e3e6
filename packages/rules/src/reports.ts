import * as z from "zod";

import { MAX_TEXT_CHARACTERS } from "./limits";
import { emailSchema, paragraphSchema } from "./text";

export const REPORT_REASONS = [
  "Scam or phishing",
  "Impersonation",
  "Hate or harassment",
  "Illegal content",
  "Copyright or trademark",
  "Something else",
] as const;

/** What a visitor tells the operator about a page. */
export const reportSchema = z.object({
  reason: z.enum(REPORT_REASONS, "Choose what is wrong"),
  details: paragraphSchema({
    label: "Details",
    max: MAX_TEXT_CHARACTERS,
    mayBeEmpty: true,
  }).optional(),
  email: z
    .string()
    .trim()
    .transform((typed) => typed || undefined)
    .pipe(emailSchema.optional())
    .optional(),
});
export type Report = z.output<typeof reportSchema>;
