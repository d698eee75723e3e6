/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { clsx } from "clsx";
import type { VNode } from "preact";

import type { BlockProps, BlockView } from "../scene";

// A line or three reads well centred; more needs an even edge to come back to.
const MAX_CENTRED_CHARACTERS = 160;

function Text({ config: { body } }: BlockProps<"text">): VNode {
  return (
    <p class={clsx("prose note", body.length > MAX_CENTRED_CHARACTERS && "long")} dir="auto">
      {body}
    </p>
  );
}

export const textView: BlockView<"text"> = { View: Text, styles: ["blocks/text"] };
