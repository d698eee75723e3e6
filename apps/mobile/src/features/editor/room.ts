import type { ApiError } from "@fingerpost/contract/errors";
import { blockRefusal } from "@fingerpost/contract/plan-refusals";
import { BLOCKS, type BlockType } from "@fingerpost/rules/block-types";
import { MAX_BLOCKS_PER_PAGE } from "@fingerpost/rules/limits";
import type { Page } from "@fingerpost/rules/page";
import { allowanceRefusal, PAGE_FULL, planAt, PLANS } from "@fingerpost/rules/plans";

import { serverNow } from "../../lib/server-clock";

/** How many more blocks the page takes, and the limit that it would then meet. */
export function roomOn(page: Page): { blocks: number; limit: string } {
  const plan = planAt(page, serverNow());
  return {
    blocks: Math.max(0, Math.min(PLANS[plan].blocks, MAX_BLOCKS_PER_PAGE) - page.blocks.length),
    limit: allowanceRefusal(plan, "blocks", MAX_BLOCKS_PER_PAGE) ?? PAGE_FULL,
  };
}

/** What the server would answer to one more block, known before anything is typed or queued. */
export function refusalToAdd(page: Page, userId: string, type?: BlockType): ApiError | null {
  const asker = { ...page, userId, plan: planAt(page, serverNow()) };
  const forSale = page.blocks.filter((block) => BLOCKS[block.type].forSale).length;
  return blockRefusal(asker, { all: page.blocks.length, forSale }, type);
}
