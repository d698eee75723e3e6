import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { FONT_IDS, type FontId, FONTS } from "@fingerpost/rules/design/fonts";
import { type Font, openSync } from "fontkit";
import subsetFont, { type SubsetOptions } from "subset-font";

import { CHARACTER_SETS, type CharacterSet } from "../src/character-sets";
import { constant, OUTPUT_FOLDER, writeOutput } from "./output";

type Cut = Pick<SubsetOptions, "targetFormat" | "variationAxes">;

const FOR_THE_WEB: Cut = { targetFormat: "woff2", variationAxes: { wght: { min: 400, max: 700 } } };
const REGULAR: Cut = { targetFormat: "sfnt", variationAxes: { wght: 400 } };
const SEMIBOLD: Cut = { targetFormat: "sfnt", variationAxes: { wght: 600 } };
const FEATURES = ["ccmp", "kern", "liga", "locl", "mark", "mkmk", "rvrn"];

const SAMPLE = "Book a weekend class, shop the new Spring collection and join our mailing list.";

/** The width of `SAMPLE` in ems, in Arial, Times New Roman and Courier New. */
const SYSTEM_WIDTHS = {
  sans: { regular: 34.8, bold: 37.73 },
  serif: { regular: 31.86, bold: 33.46 },
  mono: { regular: 47.41, bold: 47.41 },
};

function sourceOf(font: FontId, { source }: CharacterSet): URL {
  const stylesheet = import.meta.resolve(`@fontsource-variable/${font}`);
  return new URL(`files/${font}-${source}-wght-normal.woff2`, stylesheet);
}

function pathOf(file: string): string {
  return path.join(OUTPUT_FOLDER, "fonts", file);
}

function charactersOf({ ranges }: CharacterSet): string {
  const points = ranges.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => first + index),
  );
  return String.fromCodePoint(...points);
}

/** Browsers refuse a font with no letters in it. */
function hasAnyOf(font: FontId, characters: CharacterSet): boolean {
  const source = fileURLToPath(sourceOf(font, characters));
  const points = existsSync(source) ? (openSync(source) as Font).characterSet : [];
  return points.some((point) =>
    characters.ranges.some(([first, last]) => point >= first && point <= last),
  );
}

/** A file is named for what it is made from, so it is cut once and can be cached for ever. */
async function cut(font: FontId, characters: CharacterSet, how: Cut): Promise<string> {
  const source = await readFile(sourceOf(font, characters));
  const text = charactersOf(characters);
  const options = { ...how, keepFeatures: FEATURES, noHinting: true };
  const hash = createHash("sha256")
    .update(source)
    .update(JSON.stringify([text, options]))
    .digest("hex");
  const file = `${font}-${hash.slice(0, 8)}.${how.targetFormat === "sfnt" ? "ttf" : "woff2"}`;
  if (!existsSync(pathOf(file))) {
    await writeOutput(`fonts/${file}`, await subsetFont(source, text, options));
  }
  return file;
}

async function cutFixedWeight(font: FontId, how: Cut, systemWidth: number) {
  const file = await cut(font, CHARACTER_SETS.latin, how);
  const face = openSync(pathOf(file)) as Font;
  const width = face.layout(SAMPLE).advanceWidth / face.unitsPerEm;
  return {
    file,
    family: face.familyName,
    sizeAdjust: `${((100 * width) / systemWidth).toFixed(1)}%`,
  };
}

async function cutFont(font: FontId) {
  const web: Record<string, string> = {};
  for (const [name, characters] of Object.entries(CHARACTER_SETS)) {
    if (hasAnyOf(font, characters)) web[name] = await cut(font, characters, FOR_THE_WEB);
  }
  const system = SYSTEM_WIDTHS[FONTS[font].kind];
  return {
    web,
    regular: await cutFixedWeight(font, REGULAR, system.regular),
    semibold: await cutFixedWeight(font, SEMIBOLD, system.bold),
  };
}

function assetTable(entries: (readonly [key: string, file: string])[]): string {
  return `{\n${entries.map(([key, file]) => `  "${key}": require("./fonts/${file}"),\n`).join("")}}`;
}

export async function generateFonts(): Promise<void> {
  const fonts = await Promise.all(FONT_IDS.map(async (id) => [id, await cutFont(id)] as const));
  await writeOutput("font-files.ts", constant("FONT_FILES", Object.fromEntries(fonts)));

  const webFiles = fonts.flatMap(([, { web }]) => Object.values(web));
  await writeOutput(
    "font-assets.ts",
    `declare const require: (file: string) => number;
export const FONT_ASSETS: Record<string, number> = ${assetTable(webFiles.map((file) => [file, file]))};
export const FONT_SPECIMENS = ${assetTable(fonts.map(([id, { semibold }]) => [id, semibold.file]))};
`,
  );
}
