import type { VisiblePage } from "@fingerpost/rules/visibility";

import { BLOCK_VIEWS } from "./block-views";
import type { Shape } from "./scene";

/** In a grid, neighbours pair up and one left over takes the row, so no hole breaks the order. */
export function shapesOf({ layout, blocks }: Pick<VisiblePage, "layout" | "blocks">): Shape[] {
  const shapes = blocks.map((): Shape => (layout === "cards" ? "card" : "row"));
  if (layout !== "grid") return shapes;
  const tiles = blocks.map(({ type }) => BLOCK_VIEWS[type].tiles);
  for (const [index, shape] of shapes.entries()) {
    if (shape === "row" && tiles[index] && tiles[index + 1]) shapes.fill("tile", index, index + 2);
  }
  return shapes;
}
