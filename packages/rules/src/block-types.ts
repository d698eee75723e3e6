import type * as z from "zod";

import { bookingBlock } from "./blocks/booking";
import type { BlockDefinition } from "./blocks/definition";
import { formBlock } from "./blocks/form";
import { headingBlock } from "./blocks/heading";
import { linkBlock } from "./blocks/link";
import { paidLinkBlock } from "./blocks/paid-link";
import { photoBlock } from "./blocks/photo";
import { productBlock } from "./blocks/product";
import { socialsBlock } from "./blocks/socials";
import { textBlock } from "./blocks/text";
import { tipBlock } from "./blocks/tip";

export const BLOCKS = {
  link: linkBlock,
  heading: headingBlock,
  text: textBlock,
  photo: photoBlock,
  socials: socialsBlock,
  form: formBlock,
  product: productBlock,
  paidLink: paidLinkBlock,
  tip: tipBlock,
  booking: bookingBlock,
};

export type BlockType = keyof typeof BLOCKS;
export const BLOCK_TYPES = Object.keys(BLOCKS) as BlockType[];
export const TYPES_FOR_SALE = BLOCK_TYPES.filter((type) => BLOCKS[type].forSale);

export type BlockConfig<Type extends BlockType> = z.output<(typeof BLOCKS)[Type]["schema"]>;
export type ShownConfig<Type extends BlockType> = ReturnType<(typeof BLOCKS)[Type]["shown"]>;

/** A type with the config that belongs to it. */
export type BlockContent = {
  [Type in BlockType]: { type: Type; config: BlockConfig<Type> };
}[BlockType];

/** The same, with only what visitors may see. */
export type ShownContent = {
  [Type in BlockType]: { type: Type; config: ShownConfig<Type> };
}[BlockType];

function definitionOf({ type }: BlockContent): BlockDefinition<z.ZodType, unknown> {
  return BLOCKS[type];
}

export function blockTitle(block: BlockContent): string {
  return definitionOf(block).title(block.config);
}

export function isTappable(block: BlockContent): boolean {
  return definitionOf(block).tappable(block.config);
}

export function takesPayment(block: BlockContent): boolean {
  return definitionOf(block).takesPayment?.(block.config) ?? false;
}

export function shownContent(block: BlockContent): ShownContent {
  return { type: block.type, config: definitionOf(block).shown(block.config) } as ShownContent;
}
