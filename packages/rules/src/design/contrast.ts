/** WCAG AA for body text. Every colour here is written `#rrggbb`. */
export const TEXT_CONTRAST = 4.5;

export const BLACK = "#000000";
export const WHITE = "#ffffff";

const MIX_STEPS = 20;

function channelsOf(color: string): [red: number, green: number, blue: number] {
  const value = Number.parseInt(color.slice(1), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
}

function hexByte(value: number): string {
  return Math.round(value).toString(16).padStart(2, "0");
}

function linear(channel: number): number {
  const share = channel / 255;
  return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
}

function luminanceOf(color: string): number {
  const [red, green, blue] = channelsOf(color);
  return 0.2126 * linear(red) + 0.7152 * linear(green) + 0.0722 * linear(blue);
}

export function contrastOf(first: string, second: string): number {
  const ratio = (luminanceOf(first) + 0.05) / (luminanceOf(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** The colour seen when `over` is laid on `under` with an opacity from 0 to 1. */
export function mix(under: string, over: string, opacity: number): string {
  const [red, green, blue] = channelsOf(under);
  const [overRed, overGreen, overBlue] = channelsOf(over);
  const blend = (from: number, to: number): string => hexByte(from + (to - from) * opacity);
  return `#${blend(red, overRed)}${blend(green, overGreen)}${blend(blue, overBlue)}`;
}

/** `#rrggbbaa`, which CSS, React Native and Skia all read. */
export function withOpacity(color: string, opacity: number): string {
  return color + hexByte(opacity * 255);
}

export function isDark(color: string): boolean {
  return contrastOf(color, WHITE) > contrastOf(color, BLACK);
}

/** `wanted`, moved toward black or white just far enough to stand out from every ground. */
export function readableOn(
  grounds: readonly [string, ...string[]],
  wanted: string,
  contrast: number = TEXT_CONTRAST,
): string {
  const extreme = isDark(grounds[0]) ? WHITE : BLACK;
  for (let step = 0; step < MIX_STEPS; step++) {
    const color = mix(wanted, extreme, step / MIX_STEPS);
    if (grounds.every((ground) => contrastOf(color, ground) >= contrast)) return color;
  }
  return extreme;
}
