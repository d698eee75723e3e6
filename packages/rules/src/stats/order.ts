import type { Block } from "../page";

/** The ids of the link blocks, most tapped first, or null when they are in that order already. */
export function orderByTaps(
  blocks: readonly Pick<Block, "id" | "type">[],
  figures: ReadonlyMap<string, { taps: number }>,
): string[] | null {
  const links = blocks.filter(({ type }) => type === "link").map(({ id }) => id);
  const tapsOf = (id: string): number => figures.get(id)?.taps ?? 0;
  const order = [...links].sort((a, b) => tapsOf(b) - tapsOf(a));
  return order.every((id, index) => id === links[index]) ? null : order;
}
