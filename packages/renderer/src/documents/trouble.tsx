/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { Mark } from "../parts/mark";
import { plainDocument } from "../plain-document";
import type { RenderedDocument } from "../scene";

export function troublePage(message: string): RenderedDocument {
  return plainDocument({
    title: "This page didn’t load",
    emblem: <Mark />,
    children: (
      <>
        <p>{message}</p>
        <a class="button" href="">
          Try again
        </a>
      </>
    ),
  });
}
