/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from "preact";

import { Mark } from "./mark";

export function Footer({ slug }: { slug?: string }): VNode {
  return (
    <footer>
      <span>
        <Mark />
        Made with Fingerpost
      </span>
      {slug && (
        <a href={`/report/${slug}`} rel="nofollow">
          Report this page
        </a>
      )}
    </footer>
  );
}
