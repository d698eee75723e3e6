import type { BlockType } from "@fingerpost/rules/block-types";

import type { BlockKind } from "./block-kind";
import { bookingKind } from "./fields/booking";
import { formKind } from "./fields/form";
import { headingKind } from "./fields/heading";
import { linkKind } from "./fields/link";
import { paidLinkKind } from "./fields/paid-link";
import { photoKind } from "./fields/photo";
import { productKind } from "./fields/product";
import { socialsKind } from "./fields/socials";
import { textKind } from "./fields/text";
import { tipKind } from "./fields/tip";

const KINDS: { [Type in BlockType]: BlockKind<Type> } = {
  link: linkKind,
  heading: headingKind,
  text: textKind,
  photo: photoKind,
  socials: socialsKind,
  form: formKind,
  product: productKind,
  paidLink: paidLinkKind,
  tip: tipKind,
  booking: bookingKind,
};

export function kindOf(type: BlockType): BlockKind<BlockType> {
  return KINDS[type];
}
