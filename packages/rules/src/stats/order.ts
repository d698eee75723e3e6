import type { Block } from "../page";

/** The ids of the link blocks, most tapped first, or null when they are in that order already. */
export function orderByTaps(
  blocks: readonly Pick<Block, "id" | "type">[],
  figures: ReadonlyMap<string, { taps: number }>,
  within: "page" | "sections",
): string[] | null {
  let section = 0;
  const links = blocks.flatMap(({ id, type }) => {
    if (type === "heading" && within === "sections") section += 1;
    return type === "link" ? { id, section, taps: figures.get(id)?.taps ?? 0 } : [];
  });
  const order = [...links].sort((a, b) => a.section - b.section || b.taps - a.taps);
  return order.every((link, index) => link === links[index]) ? null : order.map(({ id }) => id);
}
