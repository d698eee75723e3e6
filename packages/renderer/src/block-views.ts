import type { BlockType } from "@fingerpost/rules/block-types";

import { bookingView } from "./blocks/booking";
import { formView } from "./blocks/form";
import { headingView } from "./blocks/heading";
import { linkView } from "./blocks/link";
import { paidLinkView } from "./blocks/paid-link";
import { photoView } from "./blocks/photo";
import { productView } from "./blocks/product";
import { socialsView } from "./blocks/socials";
import { textView } from "./blocks/text";
import { tipView } from "./blocks/tip";
import type { BlockView } from "./scene";

export const BLOCK_VIEWS: { [Type in BlockType]: BlockView<Type> } = {
  link: linkView,
  heading: headingView,
  text: textView,
  photo: photoView,
  socials: socialsView,
  form: formView,
  product: productView,
  paidLink: paidLinkView,
  tip: tipView,
  booking: bookingView,
};
