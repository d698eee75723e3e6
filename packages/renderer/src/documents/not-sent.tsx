/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { Mark } from "../parts/mark";
import { plainDocument } from "../plain-document";
import type { RenderedDocument } from "../scene";

/** For a post from a form that is no longer on the page to show its own refusal. */
export function notSentPage(reason: string): RenderedDocument {
  return plainDocument({ title: "That wasn't sent", emblem: <Mark />, children: <p>{reason}</p> });
}
