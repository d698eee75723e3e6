/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from "preact";

import { Disclosure } from "../parts/disclosure";
import { Face } from "../parts/face";
import { Field } from "../parts/field";
import { Notice } from "../parts/notice";
import type { BlockProps, BlockView } from "../scene";

function Tip(block: BlockProps<"tip">): VNode {
  const { id, config, attempt } = block;
  return (
    <Disclosure open={Boolean(attempt)} face={<Face block={block} title={config.title} />}>
      <form class="stack" method="post" action={`/orders#${id}`}>
        <input type="hidden" name="blockId" value={id} />
        <Field
          id={`${id}-email`}
          label="E-mail"
          name="email"
          type="email"
          required
          value={attempt?.values.email}
        />
        <Notice tone="error">{attempt?.error?.message}</Notice>
        <button class="button">Continue</button>
      </form>
    </Disclosure>
  );
}

export const tipView: BlockView<"tip"> = {
  View: Tip,
  styles: ["styles/controls"],
  leadsToPayment: true,
};
