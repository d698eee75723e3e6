import { blockRefusal } from "@fingerpost/contract/plan-refusals";
import type { Queries } from "@fingerpost/database/connection";
import { blocks, pages } from "@fingerpost/database/schema/pages";
import { type BlockType, TYPES_FOR_SALE } from "@fingerpost/rules/block-types";
import { allowanceRefusal, planAt } from "@fingerpost/rules/plans";
import { and, count, eq, inArray, type SQL, sql } from "drizzle-orm";

import type { Member } from "../http/guard";
import { onPage } from "./load";
import { lockAccount } from "./versions";

/**
 * Why the account has no room for one more page among those that meet `counted`, or null. It locks
 * the account, so racing requests take turns.
 */
export async function pageRefusal(
  transaction: Queries,
  ownerId: string,
  now: Date,
  counted?: SQL,
): Promise<string | null> {
  const owner = await lockAccount(transaction, ownerId);
  const used = await transaction.$count(pages, and(eq(pages.ownerId, ownerId), counted));
  return allowanceRefusal(planAt(owner, now), "pages", used);
}

/** Call it with the page locked. */
export async function requireRoomForBlock(
  transaction: Queries,
  member: Member,
  type: BlockType,
): Promise<void> {
  const isForSale = inArray(blocks.type, TYPES_FOR_SALE);
  const [used = { all: 0, forSale: 0 }] = await transaction
    .select({ all: count(), forSale: count(sql`nullif(${isForSale}, false)`) })
    .from(blocks)
    .where(onPage(member.pageId));
  const refusal = blockRefusal(member, used, type);
  if (refusal) throw refusal;
}
