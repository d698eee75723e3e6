import { productBlock } from "@fingerpost/rules/blocks/product";
import { formatMoney } from "@fingerpost/rules/money";

import { defineKind } from "../block-kind";
import { FormText } from "../controlled-fields";
import { ItemFields, type ItemValues, itemValues, newItem, withTypedPrice } from "./selling/item";

export const productKind = defineKind<"product", ItemValues & { note: string | null }>({
  name: "Product",
  icon: "shopping-bag",
  line: "Sell something, paid straight to you",
  schema: withTypedPrice(productBlock.schema),
  values: (config) => ({ ...itemValues(config), note: config.note ?? null }),
  start: (page) => ({ ...newItem(page), note: null }),
  unfinished: { name: "Your product", price: "100" },
  summary: () => "Product",
  price: formatMoney,
  Fields: (props) => (
    <ItemFields {...props}>
      <FormText
        control={props.form.control}
        name="note"
        label="Note for the buyer"
        hint="Shown and e-mailed after they pay. Say how they get it, and how to reach you."
        multiline
        optional
      />
    </ItemFields>
  ),
});
