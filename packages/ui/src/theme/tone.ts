import type { Theme } from "./theme";

/** What a tinted surface means. */
export type Tone = "neutral" | "accent" | "success" | "warning" | "danger";

/** The colour of text or of an icon. */
export type Ink = Exclude<Tone, "neutral"> | "default" | "muted" | "onAccent";

export function inkColor({ colors }: Theme, ink: Ink): string {
  return ink === "default" ? colors.text : colors[ink];
}

export function washColor({ colors }: Theme, tone: Tone): string {
  return tone === "neutral" ? colors.recessed : colors[`${tone}Wash`];
}

export function inkOn(tone: Tone): Ink {
  return tone === "neutral" ? "default" : tone;
}
