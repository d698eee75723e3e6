import { parsePhoneNumberFromString } from "libphonenumber-js";
import * as z from "zod";

import { type FormField, MAX_ANSWER_CHARACTERS } from "./blocks/form";
import { withAsciiDigits } from "./digits";
import { emailSchema, paragraphSchema } from "./text";

/** Answers by field key. A field left empty has no entry. */
export type Answers = Record<string, string>;

/** E.164 when a country code is given. Otherwise the digits alone: the country is not guessed. */
function readPhone(typed: string): string | undefined {
  const compact = withAsciiDigits(typed)
    .replace(/^tel:|[\s()./\p{Pd}\p{Cf}]/giu, "")
    .replace(/^(00|＋)/, "+");
  if (!/^\+?\d{6,16}$/.test(compact)) return undefined;
  if (!compact.startsWith("+")) return compact;
  const phone = parsePhoneNumberFromString(compact);
  return phone?.isPossible() ? phone.number : undefined;
}

function readChoice(typed: string, { options }: FormField): string | undefined {
  if (options.includes(typed)) return typed;
  return options.find((option) => option.toLowerCase() === typed.toLowerCase());
}

interface Kind {
  /** The answer as it is stored, or nothing when it is not of this kind. */
  read(typed: string, field: FormField): string | undefined;
  wanted: string;
}

const KINDS: Record<FormField["kind"], Kind> = {
  text: { read: (typed) => typed, wanted: "text" },
  email: {
    read: (typed) => emailSchema.safeParse(typed).data,
    wanted: "an address like name@example.com",
  },
  phone: { read: readPhone, wanted: "a number like +91 98765 43210" },
  choice: { read: readChoice, wanted: "one of the options" },
};

function answerSchema(field: FormField): z.ZodType<string> {
  const { required, kind } = field;
  // In quotes, since a label is often a whole question.
  const label = `“${field.label}”`;
  return paragraphSchema({ label, max: MAX_ANSWER_CHARACTERS, mayBeEmpty: !required }).transform(
    (typed, context) => {
      const answer = typed && KINDS[kind].read(typed, field);
      if (answer === undefined) context.addIssue(`${label} must be ${KINDS[kind].wanted}`);
      return answer ?? z.NEVER;
    },
  );
}

/**
 * What a visitor typed, normalised. Keys that the form lacks are left out. Throws a ZodError with
 * an issue at `values.<key>` for each wrong answer.
 */
export function checkedAnswers(fields: FormField[], typed: Record<string, unknown>): Answers {
  const given = new Map(Object.entries(typed));
  const answers: Answers = {};
  const issues: z.core.$ZodIssue[] = [];
  for (const field of fields) {
    const { data, error } = answerSchema(field).safeParse(given.get(field.key) ?? "");
    if (data) answers[field.key] = data;
    for (const issue of error?.issues ?? []) issues.push({ ...issue, path: ["values", field.key] });
  }
  if (issues.length === 0 && Object.keys(answers).length === 0) {
    issues.push({ code: "custom", path: ["values"], message: "Fill in at least one field" });
  }
  if (issues.length > 0) throw new z.ZodRealError(issues);
  return answers;
}

export function emailAmong(fields: FormField[], answers: Answers): string | null {
  const field = fields.find(({ kind, key }) => kind === "email" && Object.hasOwn(answers, key));
  return (field && answers[field.key]) ?? null;
}
