import type { blocks, pages } from "@fingerpost/database/schema/pages";
import type { Block, Page } from "@fingerpost/rules/page";

type BlockRow = typeof blocks.$inferSelect;
export type PageRow = typeof pages.$inferSelect;

function dateOf(time: string | null): Date | null {
  return time === null ? null : new Date(time);
}

export function blockFromRow(row: BlockRow, position = 0): Block {
  return {
    ...row,
    position,
    showFrom: row.showFrom?.toISOString() ?? null,
    showUntil: row.showUntil?.toISOString() ?? null,
    updatedAt: row.updatedAt.toISOString(),
  } as Block;
}

export function rowFromBlock({ position: _position, ...block }: Block): BlockRow {
  return {
    ...block,
    showFrom: dateOf(block.showFrom),
    showUntil: dateOf(block.showUntil),
    updatedAt: new Date(block.updatedAt),
  };
}

export function checklistOf(row: PageRow): Page["checklist"] {
  return {
    photo: row.hadPhoto,
    block: row.hadBlock,
    published: row.publishedAt !== null,
    shared: row.wasShared,
    firstVisit: row.wasVisited,
  };
}
