export type Font = {
  name: string;
  /** The kind of system font that stands behind it while it loads, and for other scripts. */
  kind: "sans" | "serif" | "mono";
  free: boolean;
};

/** Each key is also the name of the font's `@fontsource-variable` package. */
export const FONTS = {
  inter: { name: "Inter", kind: "sans", free: true },
  fraunces: { name: "Fraunces", kind: "serif", free: true },
  "space-grotesk": { name: "Space Grotesk", kind: "sans", free: true },
  nunito: { name: "Nunito", kind: "sans", free: true },
  "dm-sans": { name: "DM Sans", kind: "sans", free: false },
  outfit: { name: "Outfit", kind: "sans", free: false },
  "bricolage-grotesque": { name: "Bricolage Grotesque", kind: "sans", free: false },
  syne: { name: "Syne", kind: "sans", free: false },
  lora: { name: "Lora", kind: "serif", free: false },
  "playfair-display": { name: "Playfair Display", kind: "serif", free: false },
  bitter: { name: "Bitter", kind: "serif", free: false },
  fredoka: { name: "Fredoka", kind: "sans", free: false },
  "shantell-sans": { name: "Shantell Sans", kind: "sans", free: false },
  "jetbrains-mono": { name: "JetBrains Mono", kind: "mono", free: false },
} as const satisfies Record<string, Font>;

export type FontId = keyof typeof FONTS;

export const FONT_IDS = Object.keys(FONTS) as FontId[];
