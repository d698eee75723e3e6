import type { BlockType } from "./block-types";
import { type Placed, placesAt } from "./places";

type Ordered = Placed & { type: BlockType };

/** A step, an end of the page, or the index at which the first moved block lands. */
export type Destination = "top" | "up" | "down" | "bottom" | number;

function nextHeading(blocks: readonly Ordered[], after: number): number {
  const index = blocks.findIndex((block, at) => at > after && block.type === "heading");
  return index === -1 ? blocks.length : index;
}

function previousHeading(blocks: readonly Ordered[], before: number): number {
  return blocks
    .slice(0, before)
    .map((block) => block.type)
    .lastIndexOf("heading");
}

/** Where the first of `moving`, which is in page order, lands. */
function landingIndex(blocks: readonly Ordered[], moving: string[], to: Destination): number {
  if (typeof to === "number") return to;
  if (to === "top") return 0;
  if (to === "bottom") return blocks.length;

  const first = blocks.findIndex((block) => block.id === moving[0]);
  const last = blocks.findIndex((block) => block.id === moving.at(-1));
  // A section steps over its whole neighbour, since a step of one row would split that in two.
  const isSection = moving.length > 1 && blocks[first]?.type === "heading";
  if (to === "up") return isSection ? previousHeading(blocks, first) : first - 1;
  return (isSection ? nextHeading(blocks, last + 1) : last + 2) - moving.length;
}

export interface PlannedMove {
  /** The moved blocks, in page order. */
  ids: string[];
  /** Where the first of them lands. */
  index: number;
  places: Record<string, string>;
}

/**
 * The move that puts the blocks side by side at the destination, in their present order, or null
 * when it would change nothing. Ids that are gone are ignored.
 */
export function planMove(
  blocks: readonly Ordered[],
  chosenIds: readonly string[],
  to: Destination,
  random?: () => number,
): PlannedMove | null {
  const chosen = new Set(chosenIds);
  const ids = blocks.map((block) => block.id).filter((id) => chosen.has(id));
  const index = Math.max(0, Math.min(landingIndex(blocks, ids, to), blocks.length - ids.length));
  if (ids.every((id, at) => blocks[index + at]?.id === id)) return null;
  return { ids, index, places: placesAt(blocks, ids, index, random) };
}

/** The headings by which blocks can be put: a heading goes above one, and anything else under it. */
export function landmarksFor<Block extends Ordered>(
  blocks: readonly Block[],
  chosenIds: readonly string[],
): { heading: Block; side: "above" | "under"; index: number }[] {
  const chosen = new Set(chosenIds);
  const isHeaded = blocks.find(({ id }) => chosen.has(id))?.type === "heading";
  return blocks
    .filter(({ id }) => !chosen.has(id))
    .flatMap((heading, index) => {
      if (heading.type !== "heading") return [];
      return { heading, side: isHeaded ? "above" : "under", index: index + (isHeaded ? 0 : 1) };
    });
}

/**
 * The index among the present blocks of a gap that was chosen among the `seen` ones. The page may
 * have changed meanwhile, so the gap is found again below its nearest neighbour that stayed put.
 */
export function sameGap(
  seen: readonly Placed[],
  present: readonly Placed[],
  movingIds: readonly string[],
  index: number,
): number {
  const moving = new Set(movingIds);
  const stays = (block: Placed): boolean => !moving.has(block.id);
  const above = seen.filter(stays).slice(0, index);
  const placeAbove = new Map(above.map((block) => [block.id, block.place]));
  const stayedAbove = present
    .filter(stays)
    .map((block) => placeAbove.get(block.id) === block.place);
  return stayedAbove.lastIndexOf(true) + 1;
}
