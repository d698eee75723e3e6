import type { Ref } from "react";

export interface FrameHandle {
  postMessage(text: string): void;
}

export interface FrameProps {
  ref: Ref<FrameHandle>;
  /** Whether the Tab key walks through the page's links. */
  tabbable: boolean;
  /** The page's colour, which shows until the page does. */
  ground: string;
  onMessage(text: string): void;
}

export const FRAME_TITLE = "Page preview";
