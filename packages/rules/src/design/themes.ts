import type { FontId } from "./fonts";

export type Theme = {
  name: string;
  description: string;
  /** The free font that it was drawn with. */
  font: FontId;
  page: string;
  /** The text colours that it prefers on light and on dark grounds. */
  ink: { dark: string; light: string };
  /** Without a fill, a card is a wash of the text colour through which the page shows. */
  card: { fill: string } | { wash: number };
  accent: string;
  /** Corner radii of a link in pixels, clockwise from the top left. */
  corners: readonly [number, number, number, number];
  edge: "none" | "hairline" | "outline" | "offset" | "ledge" | "glow" | "rule" | "notch" | "float";
};

const themes = {
  paper: {
    name: "Paper",
    description: "Quiet white cards on warm paper",
    font: "inter",
    page: "#faf8f5",
    ink: { dark: "#1b1a17", light: "#faf8f5" },
    card: { fill: "#ffffff" },
    accent: "#1b1a17",
    corners: [16, 16, 16, 16],
    edge: "hairline",
  },
  clay: {
    name: "Clay",
    description: "Terracotta pebbles",
    font: "fraunces",
    page: "#f4e4d4",
    ink: { dark: "#45200f", light: "#fff8f0" },
    card: { fill: "#8f4424" },
    accent: "#fff8f0",
    corners: [30, 30, 30, 30],
    edge: "none",
  },
  poster: {
    name: "Poster",
    description: "Black ink and hard shadows",
    font: "space-grotesk",
    page: "#ffde4f",
    ink: { dark: "#111111", light: "#ffffff" },
    card: { fill: "#ffffff" },
    accent: "#111111",
    corners: [4, 4, 4, 4],
    edge: "offset",
  },
  midnight: {
    name: "Midnight",
    description: "Panes of glass after dark",
    font: "inter",
    page: "#0b1020",
    ink: { dark: "#0b1020", light: "#f5f7ff" },
    card: { wash: 0.09 },
    accent: "#f5f7ff",
    corners: [18, 18, 18, 18],
    edge: "hairline",
  },
  moss: {
    name: "Moss",
    description: "Pale stones on deep green",
    font: "inter",
    page: "#1f3326",
    ink: { dark: "#1f3326", light: "#eef2e3" },
    card: { fill: "#eef2e3" },
    accent: "#1f3326",
    corners: [22, 22, 22, 22],
    edge: "none",
  },
  gazette: {
    name: "Gazette",
    description: "A ruled table of contents",
    font: "fraunces",
    page: "#f6f1e7",
    ink: { dark: "#1d1a16", light: "#f6f1e7" },
    card: { wash: 0 },
    accent: "#a82a1c",
    corners: [0, 0, 0, 0],
    edge: "rule",
  },
  sorbet: {
    name: "Sorbet",
    description: "Plump keys that press down",
    font: "nunito",
    page: "#ffdfe8",
    ink: { dark: "#57122f", light: "#fff5f8" },
    card: { fill: "#ffffff" },
    accent: "#cc1f62",
    corners: [20, 20, 20, 20],
    edge: "ledge",
  },
  blueprint: {
    name: "Blueprint",
    description: "White lines on a drawing grid",
    font: "space-grotesk",
    page: "#1340a8",
    ink: { dark: "#0e2a6b", light: "#ffffff" },
    card: { wash: 0.06 },
    accent: "#ffffff",
    corners: [0, 0, 0, 0],
    edge: "outline",
  },
  ticket: {
    name: "Ticket",
    description: "Punched stubs on theatre red",
    font: "space-grotesk",
    page: "#8c1c24",
    ink: { dark: "#3d0d10", light: "#fdf0d5" },
    card: { fill: "#fdf0d5" },
    accent: "#8c1c24",
    corners: [8, 8, 8, 8],
    edge: "notch",
  },
  neon: {
    name: "Neon",
    description: "Glowing tubes on black",
    font: "nunito",
    page: "#0c0712",
    ink: { dark: "#22092e", light: "#fdf2ff" },
    card: { wash: 0.03 },
    accent: "#ff7ad9",
    corners: [30, 30, 30, 30],
    edge: "glow",
  },
  petal: {
    name: "Petal",
    description: "Floating leaves on lilac",
    font: "fraunces",
    page: "#ebe5fa",
    ink: { dark: "#2c2152", light: "#f7f4ff" },
    card: { fill: "#fffdff" },
    accent: "#5b41bd",
    corners: [28, 6, 28, 6],
    edge: "float",
  },
} satisfies Record<string, Theme>;

export type ThemeId = keyof typeof themes;

export const THEMES: Record<ThemeId, Theme> = themes;

export const THEME_IDS = Object.keys(THEMES) as ThemeId[];
