/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from "preact";

import type { BlockProps, BlockView } from "../scene";

function Heading({ config }: BlockProps<"heading">): VNode {
  return (
    <h2 class="heading" dir="auto">
      {config.title}
    </h2>
  );
}

export const headingView: BlockView<"heading"> = { View: Heading, styles: ["blocks/heading"] };
