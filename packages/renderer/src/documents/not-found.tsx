/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { Mark } from "../parts/mark";
import { plainDocument } from "../plain-document";
import type { RenderedDocument } from "../scene";

/** The same for a draft, an unpublished page and a slug that nobody has. */
export function notFoundPage(): RenderedDocument {
  return plainDocument({
    title: "This sign points nowhere",
    emblem: <Mark />,
    children: (
      <>
        <p>There is no page at this address. Check its spelling, or ask for the link again.</p>
        <a class="button quiet" href="/app">
          Make a page of your own
        </a>
      </>
    ),
  });
}
