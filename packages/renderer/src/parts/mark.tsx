/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from "preact";

const POST = "M22.5 8h3v33h-3z";
const ARMS = "M14 11h20l4 3.5-4 3.5H14zM34 27H14l-4-3.5 4-3.5h20zM17 29h13l4 3.5-4 3.5H17z";

/** Inline, which saves the browser asking for one. */
export const FAVICON = `data:image/svg+xml,${encodeURIComponent(
  `<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 48 48'><rect width='48' height='48' rx='12' fill='#1f4fd1'/><path fill='#fff' d='${POST}${ARMS}'/></svg>`,
)}`;

export function Mark(): VNode {
  return (
    <svg class="mark" viewBox="6 6 36 36" aria-hidden="true">
      <path d={POST} opacity=".5" />
      <path d={ARMS} />
    </svg>
  );
}
