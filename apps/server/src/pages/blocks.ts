import { randomUUID } from "node:crypto";

import { ApiError } from "@fingerpost/contract/errors";
import type { Queries } from "@fingerpost/database/connection";
import { blocks } from "@fingerpost/database/schema/pages";
import { changedBlock, createdBlock } from "@fingerpost/rules/edits";
import {
  type Block,
  type BlockChanges,
  blockSchema,
  checkedConfig,
  type NewBlock,
} from "@fingerpost/rules/page";
import { placeAfter } from "@fingerpost/rules/places";
import { editTime } from "@fingerpost/rules/stamps";
import { and, eq, max, sql } from "drizzle-orm";

import type { Context } from "../context";
import type { Member } from "../http/guard";
import { notFound } from "../http/refusals";
import { requireStoredPictures } from "../media/require-stored";
import { onPage } from "./load";
import { requireRoomForBlock } from "./room";
import { blockFromRow, rowFromBlock } from "./rows";
import { lockPage, raiseVersion } from "./versions";

/** Finds deleted blocks too. */
async function findBlock(db: Queries, id: string): Promise<Block | undefined> {
  const [row] = await db.select().from(blocks).where(eq(blocks.id, id));
  return row && blockFromRow(row);
}

async function withPosition(db: Queries, block: Block): Promise<Block> {
  const isAbove = sql`(${blocks.place}, ${blocks.id}) < (${block.place}, ${block.id})`;
  return { ...block, position: await db.$count(blocks, and(onPage(block.pageId), isAbove)) };
}

async function placeAtEnd(db: Queries, pageId: string): Promise<string> {
  const [last] = await db
    .select({ place: max(blocks.place) })
    .from(blocks)
    .where(onPage(pageId));
  return placeAfter(last?.place ?? null);
}

export function addBlock(context: Context, member: Member, fields: NewBlock): Promise<Block> {
  const { pageId } = member;
  const { id = randomUUID() } = fields;
  return context.db.transaction(async (transaction) => {
    await lockPage(transaction, pageId);
    const existing = await findBlock(transaction, id);
    if (existing?.pageId === pageId) return withPosition(transaction, existing);
    if (existing) throw new ApiError(409, "id_in_use", "Another block has that id");

    await requireRoomForBlock(transaction, member, fields.type);
    const place = fields.place ?? (await placeAtEnd(transaction, pageId));
    const at = editTime(fields.updatedAt, context.now(), []);
    const block = createdBlock(pageId, { ...fields, id, place }, at);
    await requireStoredPictures(
      transaction,
      { after: block.config, path: "config." },
      context.now(),
    );
    await transaction.insert(blocks).values(rowFromBlock(block));
    await raiseVersion(transaction, { pageId }, { hadBlock: true });
    return withPosition(transaction, block);
  });
}

export function changeBlock(
  context: Context,
  member: Member,
  blockId: string,
  { updatedAt, ...changes }: BlockChanges & { updatedAt?: string },
): Promise<Block> {
  const { pageId } = member;
  return context.db.transaction(async (transaction) => {
    await lockPage(transaction, pageId);
    const before = await findBlock(transaction, blockId);
    if (before?.pageId !== pageId) throw notFound("Block");

    const config = changes.config && checkedConfig(before, changes.config);
    const at = editTime(updatedAt, context.now(), [before]);
    const after = changedBlock(before, { ...changes, config }, at);
    if (before.deleted && !after.deleted)
      await requireRoomForBlock(transaction, member, after.type);
    if (after !== before) {
      // Fields that are each fine may clash once merged, as a price with no currency does.
      blockSchema.parse(after);
      const configs = { before: before.config, after: after.config, path: "config." };
      await requireStoredPictures(transaction, configs, context.now());
      await transaction.update(blocks).set(rowFromBlock(after)).where(eq(blocks.id, blockId));
      await raiseVersion(transaction, { pageId });
    }
    return withPosition(transaction, after);
  });
}
