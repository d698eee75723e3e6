/** A point, as shares of the background's width and height. */
type Point = readonly [x: number, y: number];

/** A disc that glides from one point to another and back, easing in and out, for ever. */
export type Disc = {
  color: string;
  /** A share of the background's longer side. */
  radius: number;
  /** The share of the radius that is solid before it fades out: 0 is a glow, 1 a hard edge. */
  core: number;
  /** Where its centre starts, and where it rests under reduced motion. */
  from: Point;
  to: Point;
  /** The time of one crossing. */
  seconds: number;
};

/** Discs are painted over `base` in order. */
export type MovingBackground = { name: string; base: string; discs: readonly Disc[] };

const backgrounds = {
  aurora: {
    name: "Aurora",
    base: "#0b1020",
    discs: [
      { color: "#17665f", radius: 0.6, core: 0, from: [0.1, 0.05], to: [0.8, 0.2], seconds: 13 },
      { color: "#4f3499", radius: 0.65, core: 0, from: [1, 0.6], to: [0.2, 0.75], seconds: 17 },
      { color: "#173f8a", radius: 0.45, core: 0, from: [0, 1], to: [0.7, 0.9], seconds: 11 },
    ],
  },
  sunrise: {
    name: "Sunrise",
    base: "#fff1e0",
    discs: [
      { color: "#ffd27a", radius: 0.6, core: 0, from: [0.9, 0], to: [0.2, 0.15], seconds: 14 },
      { color: "#ffb3a7", radius: 0.65, core: 0, from: [0, 0.55], to: [0.85, 0.45], seconds: 18 },
      { color: "#dcc2ff", radius: 0.55, core: 0, from: [0.9, 1], to: [0.1, 0.95], seconds: 12 },
    ],
  },
  tide: {
    name: "Tide",
    base: "#e9f7f7",
    discs: [
      { color: "#d0eef0", radius: 0.9, core: 1, from: [0.1, 1.4], to: [0.7, 1.32], seconds: 11 },
      { color: "#b3e2ea", radius: 0.8, core: 1, from: [0.95, 1.44], to: [0.2, 1.5], seconds: 9 },
      { color: "#96d2e4", radius: 0.7, core: 1, from: [0.15, 1.52], to: [0.8, 1.48], seconds: 7 },
    ],
  },
  embers: {
    name: "Embers",
    base: "#170a08",
    discs: [
      { color: "#8f3410", radius: 0.6, core: 0, from: [0.15, 1], to: [0.8, 0.8], seconds: 10 },
      { color: "#7a1433", radius: 0.5, core: 0, from: [1, 0.5], to: [0.3, 0.35], seconds: 15 },
      { color: "#66400a", radius: 0.35, core: 0, from: [0.1, 0.05], to: [0.7, 0], seconds: 12 },
    ],
  },
  bubbles: {
    name: "Bubbles",
    base: "#fbf7ff",
    discs: [
      { color: "#ffd9e6", radius: 0.17, core: 1, from: [0.04, 0.1], to: [0.16, 0.3], seconds: 12 },
      { color: "#d7e6ff", radius: 0.22, core: 1, from: [1, 0.42], to: [0.86, 0.2], seconds: 16 },
      { color: "#d3f3df", radius: 0.15, core: 1, from: [0.1, 0.88], to: [0.3, 0.68], seconds: 14 },
      { color: "#ffeab0", radius: 0.06, core: 1, from: [0.84, 0.08], to: [0.68, 0.16], seconds: 8 },
      { color: "#e7dbff", radius: 0.1, core: 1, from: [0.86, 0.95], to: [0.74, 0.76], seconds: 10 },
    ],
  },
  orbit: {
    name: "Orbit",
    base: "#14122e",
    discs: [
      { color: "#2b2569", radius: 0.6, core: 0, from: [0.5, 0.1], to: [0.4, 0.6], seconds: 20 },
      { color: "#3d2f82", radius: 0.2, core: 1, from: [1.02, 0.06], to: [0.9, 0.3], seconds: 22 },
      { color: "#1c4468", radius: 0.28, core: 1, from: [0, 0.92], to: [0.18, 0.74], seconds: 26 },
      { color: "#80335f", radius: 0.04, core: 1, from: [0.12, 0.14], to: [0.3, 0.05], seconds: 9 },
    ],
  },
} satisfies Record<string, MovingBackground>;

export type MovingBackgroundId = keyof typeof backgrounds;

export const MOVING_BACKGROUNDS: Record<MovingBackgroundId, MovingBackground> = backgrounds;

export const MOVING_BACKGROUND_IDS = Object.keys(MOVING_BACKGROUNDS) as MovingBackgroundId[];
