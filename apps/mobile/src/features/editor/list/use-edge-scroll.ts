import { useCallback, useEffect } from "react";
import {
  type FrameInfo,
  scrollTo,
  type SharedValue,
  useFrameCallback,
  useSharedValue,
} from "react-native-reanimated";

import { within } from "./geometry";
import type { ListFrame } from "./use-list-frame";

const ZONE_PT = 72;
/** The finger may push this many zones deep, out past the list's edge. */
const MAX_DEPTH = 1.5;
const PT_PER_MS_AT_EDGE = 0.9;
/** Pushing on gathers speed, so that a page of hundreds can be crossed. */
const DOUBLES_AFTER_MS = 2000;
const LONGEST_FRAME_MS = 100;
const INTENT_PT = 12;

/** Where a finger is in the list's window, and the furthest that it has been each way. */
export interface Finger {
  y: number;
  highest: number;
  lowest: number;
}

/** How many zones deep the finger pushes: negative at the top edge, positive at the bottom. */
function depthOf({ y, highest, lowest }: Finger, height: number): number {
  "worklet";
  // A row that is lifted inside a zone scrolls nothing until it is moved toward that edge.
  const up = lowest - y > INTENT_PT ? Math.max(0, ZONE_PT - y) : 0;
  const down = y - highest > INTENT_PT ? Math.max(0, y - (height - ZONE_PT)) : 0;
  return within((down - up) / ZONE_PT, -MAX_DEPTH, MAX_DEPTH);
}

/** Scrolls while a finger holds a row near an edge, faster the deeper it pushes. */
export function useEdgeScroll(
  { list, scrollY, height, contentHeight }: ListFrame,
  finger: SharedValue<Finger | null>,
  isHolding: boolean,
): void {
  const pushedMs = useSharedValue(0);

  const onFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      "worklet";
      const held = finger.get();
      const depth = held ? depthOf(held, height.get()) : 0;
      if (depth === 0) return pushedMs.set(0);

      const frameMs = Math.min(timeSincePreviousFrame ?? 0, LONGEST_FRAME_MS);
      pushedMs.set(Math.min(pushedMs.get() + frameMs, DOUBLES_AFTER_MS));
      const speed = depth ** 2 * PT_PER_MS_AT_EDGE * (1 + pushedMs.get() / DOUBLES_AFTER_MS);
      const step = Math.sign(depth) * Math.ceil(speed * frameMs);
      scrollY.set(within(scrollY.get() + step, 0, contentHeight.get() - height.get()));
      scrollTo(list, 0, scrollY.get(), false);
    },
    [contentHeight, finger, height, list, pushedMs, scrollY],
  );

  const frames = useFrameCallback(onFrame, false);
  useEffect(() => frames.setActive(isHolding), [frames, isHolding]);
}
