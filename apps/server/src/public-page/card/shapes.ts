import { CARD_SIZE } from "@fingerpost/renderer/card-size";
import type { Disc } from "@fingerpost/rules/design/backgrounds";
import type { Palette } from "@fingerpost/rules/design/palette";
import type { Theme } from "@fingerpost/rules/design/themes";

import type { Layer } from "./text";

function drawing(width: number, height: number, shapes: string): Layer {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`;
  return { input: Buffer.from(svg), width, height };
}

export function drawCircle(width: number, color: string): Layer {
  return drawing(width, width, `<circle cx="50%" cy="50%" r="50%" fill="${color}"/>`);
}

export function drawSheet(color: string): Layer {
  return drawing(
    CARD_SIZE.width,
    CARD_SIZE.height,
    `<rect width="100%" height="100%" fill="${color}"/>`,
  );
}

/** A moving background, at rest. */
export function drawDiscs(discs: readonly Disc[]): Layer {
  const { width, height } = CARD_SIZE;
  const circles = discs.map(
    ({ color, radius, core, from: [x, y] }, index) =>
      `<radialGradient id="disc${index}"><stop offset="${core}" stop-color="${color}"/><stop offset="1" stop-color="${color}" stop-opacity="${core === 1 ? 1 : 0}"/></radialGradient>` +
      `<circle cx="${x * width}" cy="${y * height}" r="${radius * width}" fill="url(#disc${index})"/>`,
  );
  return drawing(width, height, circles.join(""));
}

/** A link's card, as the theme shapes it. */
export function drawPlate(
  width: number,
  height: number,
  { corners, edge }: Theme,
  palette: Palette,
): Layer {
  const { card, onCard } = palette;
  const stroke = ["offset", "outline", "glow", "rule"].includes(edge) ? onCard.accent : onCard.line;
  const shape = `<rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="${corners[0] * 1.2}" fill="${card}" stroke="${stroke}" stroke-width="2"/>`;
  return drawing(width, height, shape);
}
