import { blockTitle } from "@fingerpost/rules/block-types";
import type { Block } from "@fingerpost/rules/page";
import { holdingWords, searchable } from "@fingerpost/rules/search";

import { kindOf } from "../block-form/block-kinds";

function textsIn(value: unknown): string[] {
  if (typeof value === "string") return [value];
  const entries = Object.entries(value ?? {});
  return entries.flatMap(([key, inner]) => (key === "imageUrl" ? [] : textsIn(inner)));
}

const textByConfig = new WeakMap<object, string>();

function textOf(block: Block): string {
  const text =
    textByConfig.get(block.config) ??
    searchable([kindOf(block.type).name, blockTitle(block), ...textsIn(block.config)].join("\n"));
  textByConfig.set(block.config, text);
  return text;
}

/** The blocks that hold every word typed, in their text, address or type. */
export function matching(blocks: Block[], query: string): Block[] {
  return holdingWords(blocks, query, textOf);
}
