import type { BlockType } from "./block-types";

export type Listed = { id: string; type: BlockType };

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

/** A heading with the blocks under it. Any other block stands alone. */
export function sectionOf(blocks: readonly Listed[], id: string): string[] {
  return [id, ...(sectionsOf(blocks).get(id) ?? [])];
}
