import * as z from "zod";

import { type Question, questionSchema } from "./blocks/form";
import type { CsvRow } from "./csv";
import { idSchema } from "./ids";
import { asksForName } from "./posted-form";
import { instantSchema } from "./time";

export const WEBHOOK_STATUSES = ["none", "sent", "failed"] as const;

export const contactSchema = z.object({
  id: idSchema,
  pageId: idSchema,
  blockId: idSchema,
  blockTitle: z.string(),
  /** The form's fields as they were when it was filled in. */
  questions: z.array(questionSchema),
  values: z.record(z.string(), z.string()),
  email: z.string().nullable(),
  createdAt: instantSchema,
  webhookStatus: z.enum(WEBHOOK_STATUSES),
  /** Whether a delivery is still being tried. The status is `none` until then. */
  webhookPending: z.boolean(),
});
export type Contact = z.output<typeof contactSchema>;

// A field may be called "constructor", which every object seems to have.
function answerTo(key: string, values: Contact["values"]): string {
  return (Object.hasOwn(values, key) && values[key]) || "";
}

/** The questions that were answered, in the form's order. */
export function answeredQuestions(contact: Contact): (Question & { value: string })[] {
  return contact.questions
    .map((question) => ({ ...question, value: answerTo(question.key, contact.values) }))
    .filter(({ value }) => value !== "");
}

/** What to call a contact (by name, else by address, else by first answer), and what else they said. */
export function contactSummary(contact: Contact): { name: string; rest: string[] } {
  const answered = answeredQuestions(contact);
  const first =
    answered.find(asksForName) ?? answered.find(({ kind }) => kind === "email") ?? answered[0];
  const [name = "", ...rest] = [first, ...answered.filter((other) => other !== first)].map(
    (question) => question?.value.split("\n", 1)[0] ?? "",
  );
  return { name, rest };
}

/** One column for each key, in the order of the first form that has it. */
export function exportKeys(forms: Question[][]): string[] {
  return [...new Set(forms.flat().map(({ key }) => key))];
}

export function exportHeader(keys: string[]): CsvRow {
  return ["createdAt", "block title", ...keys];
}

export function exportRow(
  { createdAt, values }: Pick<Contact, "createdAt" | "values">,
  blockTitle: string,
  keys: string[],
): CsvRow {
  return [createdAt, blockTitle, ...keys.map((key) => answerTo(key, values))];
}
