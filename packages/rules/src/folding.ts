import { type Destination, planMove } from "./ordering";
import type { Placed } from "./places";
import { type Listed, sectionsOf } from "./sections";

/**
 * The heading under which each block was folded away. A block that joins the section later is not in
 * it, so nothing goes out of sight by being added or moved.
 */
export type Tucked = ReadonlyMap<string, string>;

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
  const under = new Map<string, string[]>();
  for (const [heading, ids] of sectionsOf(blocks)) {
    const own = ids.filter((id) => tucked.get(id) === heading);
    // A block that has come between them opens the section.
    if (own.length > 0 && own.at(-1) === ids[own.length - 1]) under.set(heading, own);
  }
  const unseen = unseenIn({ under });
  return { rows: blocks.filter(({ id }) => !unseen.has(id)), under };
}

function unseenIn({ under }: Pick<FoldedList<Listed>, "under">): Set<string> {
  return new Set([...under.values()].flat());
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

/** A step that would end inside a folded section goes on past it. */
export function pastFolds(
  list: FoldedList<Listed>,
  blocks: readonly (Listed & Placed)[],
  movingIds: readonly string[],
  to: Destination,
): Destination {
  const step = (to === "up" || to === "down") && planMove(blocks, movingIds, to);
  if (!step) return to;
  const [moving, unseen] = [new Set(movingIds), unseenIn(list)];
  const isRow = blocks.filter(({ id }) => !moving.has(id)).map(({ id }) => !unseen.has(id));
  const gaps = [...isRow, true];
  return to === "up" ? gaps.lastIndexOf(true, step.index) : gaps.indexOf(true, step.index);
}
