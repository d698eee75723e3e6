import { type Disc, MOVING_BACKGROUNDS } from "@fingerpost/rules/design/backgrounds";
import type { Background, Design } from "@fingerpost/rules/design/choices";
import { contrastOf, isDark, withOpacity } from "@fingerpost/rules/design/contrast";
import { type Inks, paletteOf, PICTURE_VEIL } from "@fingerpost/rules/design/palette";
import { THEMES } from "@fingerpost/rules/design/themes";

import { STYLES } from "../generated/styles";
import { fontStackCss } from "./fonts";
import type { StyleName } from "./scene";

// Below this, a card without an edge would melt into the page.
const VISIBLE_CARD_CONTRAST = 1.1;

function variables(selector: string, values: Record<string, string>): string {
  const lines = Object.entries(values).map(([name, value]) => `--${name}:${value}`);
  return `${selector}{${lines.join(";")}}`;
}

function inkVariables({ grounds, onAccent, ...inks }: Inks): Record<string, string> {
  return {
    ...inks,
    "on-accent": onAccent,
    glow: withOpacity(inks.accent, 0.35),
    scheme: isDark(grounds[0]) ? "dark" : "only light",
  };
}

function paletteCss(design: Design): string {
  const { page, onPage, card, onCard } = paletteOf(design);
  const { corners } = THEMES[design.theme];
  const melts = contrastOf(onCard.grounds[0], page) < VISIBLE_CARD_CONTRAST;
  return (
    variables(":root", {
      ...inkVariables(onPage),
      page,
      card,
      "page-text": onPage.text,
      edge: melts ? onPage.line : "transparent",
      radius: corners.map((corner) => `${corner}px`).join(" "),
      "inner-radius": corners.map((corner) => `${Math.round(corner * 0.62)}px`).join(" "),
    }) + variables(".surface", inkVariables(onCard))
  );
}

function share(value: number, unit: string): string {
  return Math.round(value * 100) + unit;
}

function point([x, y]: Disc["from"]): string {
  return `${share(x, "vw")},${share(y, "vh")}`;
}

function discCss({ color, radius, core, from, to, seconds }: Disc, index: number): string {
  const glow = `radial-gradient(closest-side,${color} ${share(core, "%")},${withOpacity(color, 0)})`;
  return variables(`.backdrop>:nth-child(${index + 1})`, {
    fill: core === 1 ? color : glow,
    reach: share(radius, "vmax"),
    from: point(from),
    to: point(to),
    time: `${seconds}s`,
  });
}

function backgroundCss(background: Background): string {
  if (background.kind === "color") return "";
  const own =
    background.kind === "image"
      ? variables(".backdrop", { veil: PICTURE_VEIL })
      : MOVING_BACKGROUNDS[background.value].discs.map(discCss).join("");
  return STYLES["styles/backdrop"] + own;
}

/** The theme's rules come last, so that they can restyle any block. */
export function stylesheetFor(design: Design, styles: StyleName[]): string {
  return [
    STYLES["styles/base"],
    fontStackCss(design.font),
    paletteCss(design),
    backgroundCss(design.background),
    ...[...new Set(styles)].map((name) => STYLES[name]),
    STYLES[`themes/${design.theme}`],
    // A theme's pattern suits its own colour, and could cost text its contrast on another.
    design.background.value && "body{background:none}",
  ].join("");
}
