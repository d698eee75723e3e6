/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { ComponentChildren, VNode } from "preact";

interface DisclosureProps {
  face: VNode;
  open?: boolean;
  children: ComponentChildren;
}

/** A block that looks like a link and unfolds in place, with or without scripts. */
export function Disclosure({ face, open, children }: DisclosureProps): VNode {
  return (
    <details class="surface" open={open}>
      <summary class="face" dir="auto">
        {face}
      </summary>
      <div class="unfolded">{children}</div>
    </details>
  );
}
