import { type Font, type FontId, FONTS } from "@fingerpost/rules/design/fonts";

import { FONT_FILES } from "../generated/font-files";
import { CHARACTER_SETS } from "./character-sets";

export { FONT_FILES };

export interface WebFont {
  family: FontId;
  file: string;
  weight: string;
  unicodeRange: string;
}

const SYSTEM_FONTS: Record<Font["kind"], { names: string[]; generic: string }> = {
  sans: { names: ["Arial", "Liberation Sans", "Roboto"], generic: "sans-serif" },
  serif: { names: ["Times New Roman", "Liberation Serif"], generic: "serif" },
  mono: { names: ["Courier New", "Liberation Mono"], generic: "monospace" },
};

const PARTS = Object.entries(CHARACTER_SETS).map(([name, { ranges }]) => {
  const spell = (write: (hex: string) => string): string[] =>
    ranges.map((range) => range.map((point) => write(point.toString(16))).join("-"));
  return {
    name,
    unicodeRange: `U+${spell((hex) => hex).join(",U+")}`,
    pattern: new RegExp(`[${spell((hex) => `\\u${hex.padStart(4, "0")}`).join("")}]`),
  };
});

/** The files of a font that it takes to draw this text. */
export function webFontsFor(family: FontId, text: string): WebFont[] {
  const files: Record<string, string> = FONT_FILES[family].web;
  return PARTS.flatMap(({ name, unicodeRange, pattern }) => {
    const file = files[name];
    return file && pattern.test(text) ? { family, file, weight: "400 700", unicodeRange } : [];
  });
}

function fontUrl({ file }: WebFont): string {
  return `/fonts/${file}`;
}

export function fontFaceCss(font: WebFont): string {
  return `@font-face{font-family:${font.family};src:url(${fontUrl(font)});font-weight:${font.weight};font-display:swap;unicode-range:${font.unicodeRange}}`;
}

/** Text first shows in a system font stretched to the same width, so nothing moves at the swap. */
export function fontStackCss(family: FontId): string {
  const { names, generic } = SYSTEM_FONTS[FONTS[family].kind];
  const { regular, semibold } = FONT_FILES[family];
  const face = (suffix: string, weight: string, sizeAdjust: string): string => {
    const sources = names.map((name) => `local("${name}${suffix}")`).join();
    return `@font-face{font-family:waiting;src:${sources};font-weight:${weight};size-adjust:${sizeAdjust}}`;
  };
  return (
    face("", "400", regular.sizeAdjust) +
    face(" Bold", "600 700", semibold.sizeAdjust) +
    `body{font-family:${family},waiting,${generic}}`
  );
}
