import type { WebFont } from "../fonts";

/** Only what differs from the page that the frame already shows. */
export interface Patch {
  css?: string;
  /** The body around the blocks. */
  body?: string;
  /** Markup by block id. */
  blocks: Record<string, string>;
  order?: string[];
  fonts: (WebFont & { base64: string })[];
}

/** Laid over blocks, by block id. */
export type BlockLabels = Record<string, string>;

export type TapTarget = { kind: "profile" } | { kind: "block"; id: string };

export type ToFrame =
  | ({ type: "patch" } & Patch)
  | { type: "reveal"; blockId: string | null }
  | { type: "label"; labels: BlockLabels };

export type FromFrame = { type: "ready" } | { type: "tap"; target: TapTarget };
