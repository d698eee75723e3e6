import { hash } from "node:crypto";

import { pages } from "@fingerpost/database/schema/pages";
import { arrangements } from "@fingerpost/database/schema/visits";
import { and, eq, sql } from "drizzle-orm";
import { LRUCache } from "lru-cache";

import { type Context, perServer } from "../context";

const MAX_CACHED_BLOCK_IDS = 200_000;

// An arrangement never changes, so a cached one is never stale.
const cacheOf = perServer(
  () =>
    new LRUCache<string, string[]>({
      maxSize: MAX_CACHED_BLOCK_IDS,
      sizeCalculation: (ids) => ids.length + 5,
    }),
);

/** Stores one visible order of a page, and gives its id, which is the same in every process. */
export async function recordArrangement(
  context: Context,
  pageId: string,
  blockIds: string[],
): Promise<string> {
  const id = hash("sha256", [pageId, ...blockIds].join(), "base64url").slice(0, 16);
  if (!cacheOf(context).has(pageId + id)) {
    await context.db.execute(sql`
      insert into ${arrangements} (id, page_id, block_ids)
      select ${id}, id, ${sql.param(blockIds)} from ${pages} where id = ${pageId} for key share
      on conflict do nothing`);
    cacheOf(context).set(pageId + id, blockIds);
  }
  return id;
}

/** The block ids of those of the arrangements that are the page's. */
export async function findArrangements(
  context: Context,
  pageId: string,
  ids: string[],
): Promise<Map<string, string[]>> {
  const cache = cacheOf(context);
  const found = new Map<string, string[]>();
  for (const id of ids) {
    const blockIds = cache.get(pageId + id);
    if (blockIds) found.set(id, blockIds);
  }
  const missing = ids.filter((id) => !found.has(id));
  if (missing.length === 0) return found;

  const rows = await context.db
    .select()
    .from(arrangements)
    .where(
      and(eq(arrangements.pageId, pageId), sql`${arrangements.id} = any(${sql.param(missing)})`),
    );
  for (const { id, blockIds } of rows) {
    cache.set(pageId + id, blockIds);
    found.set(id, blockIds);
  }
  return found;
}
