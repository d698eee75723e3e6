/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { formatAmount, formatMoney } from "@fingerpost/rules/money";
import type { VNode } from "preact";

import { Checkout, CHECKOUT_NEEDS, controlOf } from "../parts/checkout";
import { Choices } from "../parts/choices";
import { Face } from "../parts/face";
import { Field } from "../parts/field";
import type { BlockProps, BlockView } from "../scene";

function Tip(block: BlockProps<"tip">): VNode {
  const { title, currency, amountsMinor } = block.config;
  const options = amountsMinor.map((amountMinor) => ({
    value: formatAmount({ amountMinor, currency }),
    label: formatMoney({ amountMinor, currency }),
  }));
  const [first] = options;
  return (
    <Checkout
      block={block}
      face={<Face block={block} title={title} action="Tip" />}
      path="/orders"
      button="Send a tip"
    >
      {first && (
        <Choices
          legend="Amount"
          name="suggested"
          options={options}
          value={block.attempt?.values.suggested ?? first.value}
        />
      )}
      <Field
        {...controlOf(block, "amount")}
        label={first ? "Or your own amount" : "Amount"}
        hint={`(${currency})`}
        inputmode="decimal"
        required={!first}
      />
    </Checkout>
  );
}

export const tipView: BlockView<"tip"> = {
  View: Tip,
  ...CHECKOUT_NEEDS,
  scripts: [...CHECKOUT_NEEDS.scripts, "blocks/tip"],
};
