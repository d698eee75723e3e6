/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { formatMoney } from "@fingerpost/rules/money";
import type { VNode } from "preact";

import { Checkout, CHECKOUT_NEEDS } from "../parts/checkout";
import { Face } from "../parts/face";
import type { BlockProps, BlockView } from "../scene";

function Item(block: BlockProps<"product" | "paidLink">): VNode {
  const { name, imageUrl } = block.config;
  const price = formatMoney(block.config);
  return (
    <Checkout
      block={block}
      face={<Face block={block} title={name} detail={price} imageUrl={imageUrl} action="Buy" />}
      path="/orders"
      price={price}
      button={`Pay ${price}`}
    />
  );
}

export const productView: BlockView<"product" | "paidLink"> = { View: Item, ...CHECKOUT_NEEDS };
