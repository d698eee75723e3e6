import { blocks } from "@fingerpost/database/schema/pages";
import { moves } from "@fingerpost/database/schema/visits";
import { isTappable } from "@fingerpost/rules/block-types";
import { nextChangeAt, visiblePage } from "@fingerpost/rules/visibility";
import { and, eq, max } from "drizzle-orm";
import { LRUCache } from "lru-cache";

import { type Context, perServer } from "../context";
import { notFound } from "../http/refusals";
import { loadPage } from "../pages/load";
import { blockFromRow } from "../pages/rows";
import { recordArrangement } from "./arrangements";

const MAX_CACHED_BLOCK_IDS = 300_000;

/** What counting needs to know of a published page. */
export interface CountedPage {
  id: string;
  version: number;
  timeZone: string;
  arrangement: string;
  /** The ids of the blocks that show, in order. */
  shown: string[];
  untappable: string[];
  lastMove: number;
  wasVisited: boolean;
  /** When a schedule or a plan's end next changes the arrangement. */
  changesAt: Date | null;
}

const cacheOf = perServer(
  () =>
    new LRUCache<string, CountedPage>({
      maxSize: MAX_CACHED_BLOCK_IDS,
      sizeCalculation: ({ shown }) => shown.length + 5,
    }),
);

/** It may be stale: the statement that counts an event checks its version. */
export function rememberedPage(context: Context, pageId: string): CountedPage | undefined {
  const page = cacheOf(context).get(pageId);
  return page?.changesAt && page.changesAt <= context.now() ? undefined : page;
}

export async function freshPage(context: Context, pageId: string): Promise<CountedPage> {
  const stored = await loadPage(context, pageId);
  if (stored?.status !== "published") throw notFound("Page");
  const now = context.now();
  const shown = visiblePage(stored, now).blocks.map(({ id }) => id);
  const [latest] = await context.db
    .select({ id: max(moves.id) })
    .from(moves)
    .where(eq(moves.pageId, pageId));
  const page = {
    id: pageId,
    version: stored.version,
    timeZone: stored.timeZone,
    arrangement: await recordArrangement(context, pageId, shown),
    shown,
    untappable: stored.blocks.filter((block) => !isTappable(block)).map(({ id }) => id),
    lastMove: latest?.id ?? 0,
    wasVisited: stored.checklist.firstVisit,
    changesAt: nextChangeAt(stored, now),
  };
  cacheOf(context).set(pageId, page);
  return page;
}

/** A block that was hidden or deleted a moment ago can still be tapped on a page left open. */
export async function takesTaps(
  { db }: Context,
  page: CountedPage,
  blockId: string,
): Promise<boolean> {
  if (page.shown.includes(blockId)) return !page.untappable.includes(blockId);
  const [row] = await db
    .select()
    .from(blocks)
    .where(and(eq(blocks.id, blockId), eq(blocks.pageId, page.id)));
  return row !== undefined && isTappable(blockFromRow(row));
}
