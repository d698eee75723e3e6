import { BLOCKS, type BlockType } from "@fingerpost/rules/block-types";
import { MAX_BLOCKS_PER_PAGE } from "@fingerpost/rules/limits";
import { allowanceRefusal, askOwner, PAGE_FULL, type PlanId } from "@fingerpost/rules/plans";

import { ApiError } from "./errors";

interface Asker {
  userId: string;
  ownerId: string;
  ownerEmail: string;
}

/** `plan_limit` opens Plan in the app, so a member whose plan is not in question is told whom to ask. */
export function planRefusal(reason: string, asker?: Asker): ApiError {
  return !asker || asker.userId === asker.ownerId
    ? new ApiError(402, "plan_limit", reason)
    : new ApiError(402, "owner_plan_limit", askOwner(reason, asker.ownerEmail));
}

/** Why a page has no room for one more block, or null. The app asks before anything is typed. */
export function blockRefusal(
  asker: Asker & { plan: PlanId },
  used: { all: number; forSale: number },
  type?: BlockType,
): ApiError | null {
  if (used.all >= MAX_BLOCKS_PER_PAGE) {
    return new ApiError(400, "invalid", PAGE_FULL, { blocks: PAGE_FULL });
  }
  const isForSale = type && BLOCKS[type].forSale;
  const reason =
    allowanceRefusal(asker.plan, "blocks", used.all) ??
    (isForSale ? allowanceRefusal(asker.plan, "itemsForSale", used.forSale) : null);
  return reason === null ? null : planRefusal(reason, asker);
}
