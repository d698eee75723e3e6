import path from "node:path";

import { FONT_FILES } from "@fingerpost/renderer/fonts";
import type { FontId } from "@fingerpost/rules/design/fonts";
import sharp from "sharp";

import { FONT_FOLDER } from "../font-folder";

export interface Layer {
  input: Buffer;
  width: number;
  height: number;
}

interface TextStyle {
  font: FontId;
  weight: "regular" | "semibold";
  pixels: number;
  color: string;
  maxLines: number;
}

const LINE_PIXELS = 1000;
const LINE_HEIGHT = 1.25;
const MAX_SYMBOLS = 160;

const symbols = new Intl.Segmenter();

/** Pango shapes any script, and takes letters that the page's font lacks from the system's. */
async function typeset(text: string, { font, weight, pixels, color }: TextStyle): Promise<Layer> {
  const { family, file } = FONT_FILES[font][weight];
  const escaped = text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
  const { data, info } = await sharp({
    text: {
      text: `<span color="${color}">${escaped}</span>`,
      font: `${family}, ${weight} ${pixels}px`,
      fontfile: path.join(FONT_FOLDER, file),
      width: LINE_PIXELS,
      align: "centre",
      wrap: "word-char",
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  return { input: data, width: info.width, height: info.height };
}

/** sharp refuses text that leaves no ink, such as the blank characters that pad out a bio. */
function nullWhenBlank(error: Error): null {
  if (error.message.includes("no text to render")) return null;
  throw error;
}

/** Centred text, cut short with an ellipsis where it would take too many lines. Null when blank. */
export async function drawText(text: string, style: TextStyle): Promise<Layer | null> {
  const parts = Array.from(symbols.segment(text.replace(/\s+/g, " ")), ({ segment }) => segment);
  const maxHeight = (style.maxLines + 0.4) * style.pixels * LINE_HEIGHT;
  let kept = Math.min(parts.length, MAX_SYMBOLS);
  while (kept > 0) {
    const start = parts.slice(0, kept).join("");
    const shown = kept < parts.length ? `${start.trimEnd()}…` : start;
    const layer = await typeset(shown, style).catch(nullWhenBlank);
    if (!layer || layer.height <= maxHeight) return layer;
    kept = Math.floor(kept * Math.min(0.9, maxHeight / layer.height));
  }
  return null;
}
