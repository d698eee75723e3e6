import * as z from "zod";

import { MAX_TITLE_CHARACTERS } from "./limits";

interface TextRule {
  /** Starts a message: "Title can't be empty". */
  label: string;
  max?: number;
  mayBeEmpty?: boolean;
}

// PostgreSQL can store neither NUL nor half a surrogate pair, and nobody can see the rest.
const UNSEEN = /(?![\n\t])[\p{Cc}\p{Cs}\u200B\uFEFF]/gu;

/** Text as it is stored: composed, with plain line ends and no invisible debris. */
export function cleanText(typed: string): string {
  return typed.replace(/\r\n?/g, "\n").replace(UNSEEN, "").normalize("NFC").trim();
}

function cleanLine(typed: string): string {
  return cleanText(typed)
    .split(/[\n\t]+/)
    .map((part) => part.trim())
    .join(" ");
}

function textSchema(clean: (typed: string) => string, rule: TextRule): z.ZodString {
  const { label, max = MAX_TITLE_CHARACTERS, mayBeEmpty = false } = rule;
  const empty = `${label} can't be empty`;
  return z
    .string({ error: ({ input }) => (input === undefined ? empty : `${label} must be text`) })
    .overwrite(clean)
    .min(mayBeEmpty ? 0 : 1, { error: empty, abort: true })
    .max(max, {
      error: `${label} can have up to ${max.toLocaleString("en")} characters`,
      abort: true,
    });
}

export function lineSchema(rule: TextRule): z.ZodString {
  return textSchema(cleanLine, rule);
}

export function paragraphSchema(rule: TextRule): z.ZodString {
  return textSchema(cleanText, rule);
}

export const titleSchema = lineSchema({ label: "Title" });

export const emailSchema = lineSchema({ label: "E-mail address", max: 254 })
  .toLowerCase()
  .regex(z.regexes.email, "Enter an e-mail address like name@example.com");

// Hermes has no Intl.Segmenter: a flag, or a character with its marks and joined parts.
const FIRST_SYMBOL =
  /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D.)*)/u;

/** What stands in the avatar's circle when a page has no photo. */
export function initialOf(title: string): string {
  return FIRST_SYMBOL.exec(title.trim())?.[0].toUpperCase() ?? "";
}

/** "1 tap", "1,200 taps". */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${count.toLocaleString("en")} ${count === 1 ? one : many}`;
}
