import { paidLinkBlock } from "@fingerpost/rules/blocks/paid-link";
import { formatMoney } from "@fingerpost/rules/money";

import { defineKind } from "../block-kind";
import { FormText } from "../controlled-fields";
import { ItemFields, type ItemValues, itemValues, newItem, withTypedPrice } from "./selling/item";

export const paidLinkKind = defineKind<"paidLink", ItemValues & { url: string }>({
  name: "Paid link",
  icon: "lock-keyhole",
  line: "Sell access to a private address",
  schema: withTypedPrice(paidLinkBlock.schema),
  values: (config) => ({ ...itemValues(config), url: config.url }),
  start: (page) => ({ ...newItem(page), url: "" }),
  unfinished: { name: "Your paid link", price: "100", url: "https://example.com" },
  summary: () => "Paid link",
  price: formatMoney,
  Fields: (props) => (
    <ItemFields {...props}>
      <FormText
        control={props.form.control}
        name="url"
        label="Private URL"
        kind="url"
        placeholder="example.com/lesson"
        hint="Only people who have paid get it."
      />
    </ItemFields>
  ),
});
