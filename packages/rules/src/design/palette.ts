import { MOVING_BACKGROUNDS } from "./backgrounds";
import type { Background, Design } from "./choices";
import {
  BLACK,
  contrastOf,
  isDark,
  mix,
  readableOn,
  TEXT_CONTRAST,
  WHITE,
  withOpacity,
} from "./contrast";
import { type Theme, THEMES } from "./themes";

/** Every colour that may lie behind a piece of text, the main one first. */
type Grounds = readonly [string, ...string[]];

/** Colours that can be read on one set of grounds. */
export interface Inks {
  grounds: Grounds;
  text: string;
  muted: string;
  /** A faint divider. */
  line: string;
  /** The edge of an input. */
  outline: string;
  accent: string;
  onAccent: string;
  danger: string;
  success: string;
}

export interface Palette {
  page: string;
  onPage: Inks;
  /** May be translucent. */
  card: string;
  onCard: Inks;
}

/** WCAG AA for the edges of controls. */
const SHAPE_CONTRAST = 3;

// Dark enough for white text even where the picture is pure white.
const VEIL_OPACITY = 0.58;
export const PICTURE_VEIL = withOpacity(BLACK, VEIL_OPACITY);

// White shows far less on a light ground than on a dark one.
const LIGHT_WASH_FACTOR = 6;

function groundsOf(theme: Theme, background: Background): Grounds {
  if (background.kind === "color") return [background.value || theme.page];
  if (background.kind === "image") return ["#262626", BLACK, mix(WHITE, BLACK, VEIL_OPACITY)];
  const { base, discs } = MOVING_BACKGROUNDS[background.value];
  return [base, ...discs.map((disc) => disc.color)];
}

function standsOut(color: string, grounds: Grounds, contrast: number): boolean {
  return grounds.every((ground) => contrastOf(color, ground) >= contrast);
}

function textOn(grounds: Grounds, { ink }: Theme): string {
  return readableOn(grounds, isDark(grounds[0]) ? ink.light : ink.dark);
}

function inksOn(grounds: Grounds, theme: Theme): Inks {
  const [ground] = grounds;
  const text = textOn(grounds, theme);
  const accent = standsOut(theme.accent, grounds, SHAPE_CONTRAST) ? theme.accent : text;
  return {
    grounds,
    text,
    muted: readableOn(grounds, mix(ground, text, 0.72)),
    line: withOpacity(text, isDark(ground) ? 0.2 : 0.13),
    outline: readableOn(grounds, mix(ground, text, 0.4), SHAPE_CONTRAST),
    accent,
    onAccent: textOn([accent], theme),
    danger: readableOn(grounds, isDark(ground) ? "#ff9d94" : "#b3261e"),
    success: readableOn(grounds, isDark(ground) ? "#6fdc9f" : "#11683c"),
  };
}

function washOver([main, ...others]: Grounds, color: string, wash: number): [string, Grounds] {
  // As it will be painted: an opacity is written in one byte.
  const opacity = Math.round(wash * 255) / 255;
  const washed = (ground: string): string => mix(ground, color, opacity);
  return [withOpacity(color, opacity), [washed(main), ...others.map(washed)]];
}

function cardOver(grounds: Grounds, { card }: Theme): [fill: string, grounds: Grounds] {
  if ("fill" in card) return [card.fill, [card.fill]];
  if (!isDark(grounds[0])) return washOver(grounds, WHITE, card.wash * LIGHT_WASH_FACTOR);
  const lighter = washOver(grounds, WHITE, card.wash);
  // On a middling ground, lightening would cost white text its contrast.
  return standsOut(WHITE, lighter[1], TEXT_CONTRAST)
    ? lighter
    : washOver(grounds, BLACK, card.wash * 2);
}

export function paletteOf(design: Pick<Design, "theme" | "background">): Palette {
  const theme = THEMES[design.theme];
  const grounds = groundsOf(theme, design.background);
  const [card, cardGrounds] = cardOver(grounds, theme);
  return {
    page: grounds[0],
    onPage: inksOn(grounds, theme),
    card,
    onCard: inksOn(cardGrounds, theme),
  };
}
