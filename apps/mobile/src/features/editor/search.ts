import { blockTitle } from "@fingerpost/rules/block-types";
import type { Block } from "@fingerpost/rules/page";

import { kindOf } from "../block-form/block-kinds";

/** Without case or Latin accents, so that "cafe" finds "Café". */
function folded(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036F]/g, "")
    .toLowerCase();
}

function textsIn(value: unknown): string[] {
  if (typeof value === "string") return [value];
  const entries = Object.entries(value ?? {});
  return entries.flatMap(([key, inner]) => (key === "imageUrl" ? [] : textsIn(inner)));
}

const textByConfig = new WeakMap<object, string>();

function textOf(block: Block): string {
  const text =
    textByConfig.get(block.config) ??
    folded([kindOf(block.type).name, blockTitle(block), ...textsIn(block.config)].join("\n"));
  textByConfig.set(block.config, text);
  return text;
}

/** The blocks that hold every word typed, in their text, address or type. */
export function matching(blocks: Block[], query: string): Block[] {
  const words = folded(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return blocks;
  return blocks.filter((block) => words.every((word) => textOf(block).includes(word)));
}
