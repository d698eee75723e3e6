import type { BlockType } from "./block-types";

type Listed = { id: string; type: BlockType };

/**
 * The heading under which each block was folded away. A block that joins the section later is not in
 * it, so nothing goes out of sight by being added or moved.
 */
export type Tucked = ReadonlyMap<string, string>;

/** The ids of the blocks under each heading, down to the next. */
export function sectionsOf(blocks: readonly Listed[]): Map<string, string[]> {
  const sections = new Map<string, string[]>();
  let section: string[] = [];
  for (const { id, type } of blocks) {
    if (type === "heading") sections.set(id, (section = []));
    else section.push(id);
  }
  return sections;
}

export function withFolded(
  tucked: Tucked,
  blocks: readonly Listed[],
  headingIds: string[],
): Tucked {
  const sections = sectionsOf(blocks);
  const added = headingIds.flatMap((heading) =>
    (sections.get(heading) ?? []).map((id) => [id, heading] as const),
  );
  return new Map([...tucked, ...added]);
}

export function withUnfolded(tucked: Tucked, headingIds: string[]): Tucked {
  const opened = new Set(headingIds);
  return new Map([...tucked].filter(([, heading]) => !opened.has(heading)));
}

export interface FoldedList<Block> {
  rows: Block[];
  /** The blocks that a folded heading's row also stands for. */
  under: Map<string, string[]>;
}

export function foldedList<Block extends Listed>(
  blocks: readonly Block[],
  tucked: Tucked,
): FoldedList<Block> {
  const list: FoldedList<Block> = { rows: [], under: new Map() };
  for (const block of blocks) {
    const heading = tucked.get(block.id);
    if (heading === undefined || heading !== list.rows.at(-1)?.id) list.rows.push(block);
    else if (list.under.has(heading)) list.under.get(heading)?.push(block.id);
    else list.under.set(heading, [block.id]);
  }
  return list;
}

/** The ids of all the blocks that these rows stand for. */
export function blocksOfRows({ under }: FoldedList<Listed>, rowIds: readonly string[]): string[] {
  return [...new Set(rowIds.flatMap((id) => [id, ...(under.get(id) ?? [])]))];
}

/** The index on the page of the gap that has `rowsAbove` of the staying rows above it. */
export function indexOnPage(
  list: FoldedList<Listed>,
  movingIds: readonly string[],
  rowsAbove: number,
): number {
  const moving = new Set(movingIds);
  const stays = (id: string): boolean => !moving.has(id);
  const above = list.rows.map(({ id }) => id).filter(stays);
  return blocksOfRows(list, above.slice(0, rowsAbove)).filter(stays).length;
}
