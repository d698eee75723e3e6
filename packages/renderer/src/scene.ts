import type { BlockType, ShownConfig } from "@fingerpost/rules/block-types";
import type { VNode } from "preact";

import type { SCRIPTS } from "../generated/scripts";
import type { STYLES } from "../generated/styles";

export type StyleName = keyof typeof STYLES;
export type ScriptName = keyof typeof SCRIPTS;

export interface TimeRange {
  start: string;
  end: string;
}

/** What a visitor without scripts just posted from a block, and what came of it. */
export interface Attempt {
  blockId: string;
  values: Record<string, string>;
  error?: { message: string; fields?: Record<string, string> };
  done?: boolean;
}

/** All that the markup depends on, beside the page itself. */
export interface RenderOptions {
  now: Date;
  /** The times that are booked or held on this page. */
  taken?: TimeRange[];
  /** Where to find a `/media/…` picture: an address on the server, or a `data:` one. */
  resolvePicture?: (url: string) => string;
  attempt?: Attempt;
}

/** What every block of a page shares. */
export interface Scene extends Required<Omit<RenderOptions, "attempt">> {
  pageId: string;
  slug: string;
  timeZone: string;
}

/** The room that the layout gives a block: a full row, half of one, or a row with a large picture. */
export type Shape = "row" | "tile" | "card";

export interface BlockProps<Type extends BlockType = BlockType> {
  id: string;
  config: ShownConfig<Type>;
  scene: Scene;
  shape: Shape;
  /** Whether it is far enough down for its pictures to wait. */
  lazy: boolean;
  attempt?: Attempt;
}

export interface BlockView<Type extends BlockType> {
  View: (props: BlockProps<Type>) => VNode | null;
  styles?: StyleName[];
  /** These run on the public page only. */
  scripts?: ScriptName[];
  /** Whether two in a row sit side by side in the grid layout. */
  tiles?: boolean;
  /** Whether its form may be redirected to the payment provider. */
  leadsToPayment?: boolean;
}

/** A whole document, with what its Content-Security-Policy has to allow. */
export interface RenderedDocument {
  html: string;
  css: string;
  script: string;
  leadsToPayment: boolean;
}
