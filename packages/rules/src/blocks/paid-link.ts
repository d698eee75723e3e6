import { urlSchema } from "../urls";
import { defineBlock } from "./definition";
import { itemSchema, shownItem } from "./product";

export const paidLinkBlock = defineBlock({
  schema: itemSchema.safeExtend({ url: urlSchema }),
  title: (config) => config.name,
  tappable: () => true,
  shown: shownItem,
  takesPayment: () => true,
  forSale: true,
});
