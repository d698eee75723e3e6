import { haptics, listPadding, TOUCH_PT } from "@fingerpost/ui";
import { useMemo } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  type SharedValue,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { LIFTS_AFTER_PT, ROW_GAP_PT, SETTLE, within } from "./geometry";
import type { Carrying } from "./use-carrying";
import { type Finger, useEdgeScroll } from "./use-edge-scroll";
import type { ListFrame } from "./use-list-frame";

const HANDLE_COLUMN = { left: -listPadding.paddingHorizontal, width: TOUCH_PT };

function tick(): void {
  haptics.tick();
}

interface DragGesture {
  gesture: PanGesture;
  /** The top of the carried row in the list's window. */
  cardY: SharedValue<number>;
  /** The index at which it would land. */
  gap: SharedValue<number>;
}

/**
 * The UI thread's half of a drag. One gesture lies over the whole column of handles, since a row's
 * own cell is recycled once the list has scrolled away from it.
 */
export function useDragGesture(
  frame: ListFrame,
  pitch: number,
  { rows, carried, lift, drop, land }: Carrying,
  isEnabled: boolean,
): DragGesture {
  const { scrollY, rowsTop, height } = frame;
  const count = rows.length;
  const lastIndex = useDerivedValue(() => count - 1);
  const grip = useSharedValue({ index: 0, offset: 0, y: 0 });
  const finger = useSharedValue<Finger | null>(null);
  const cardY = useSharedValue(0);
  const gap = useSharedValue(0);

  const { gesture, follow } = useMemo(() => {
    function rowsDown(y: number): number {
      "worklet";
      return (y + scrollY.get() - rowsTop.get()) / pitch;
    }

    function followFinger(y: number): void {
      "worklet";
      cardY.set(within(y - grip.get().offset, 0, height.get() - pitch + ROW_GAP_PT));
      const over = within(Math.round(rowsDown(cardY.get())), 0, lastIndex.get());
      if (over !== gap.get()) scheduleOnRN(tick);
      gap.set(over);
    }

    function moveFinger({ y }: { y: number }): void {
      "worklet";
      const start = grip.get().y;
      const { highest, lowest } = finger.get() ?? { highest: start, lowest: start };
      finger.set({ y, highest: Math.min(highest, y), lowest: Math.max(lowest, y) });
      followFinger(y);
    }

    const pan = Gesture.Pan()
      .withTestId("drag")
      .enabled(isEnabled)
      .hitSlop(HANDLE_COLUMN)
      .minDistance(LIFTS_AFTER_PT)
      .maxPointers(1)
      .activeCursor("grabbing")
      .onTouchesDown(({ allTouches: [touch] }, state) => {
        const row = Math.floor(rowsDown(touch?.y ?? 0));
        if (row < 0 || row > lastIndex.get()) state.fail();
      })
      .onBegin(({ y }) => {
        const index = Math.floor(rowsDown(y));
        grip.set({ index, offset: (rowsDown(y) - index) * pitch, y });
      })
      .onStart((event) => {
        gap.set(grip.get().index);
        moveFinger(event);
        scheduleOnRN(lift, grip.get().index);
      })
      .onUpdate(moveFinger)
      .onEnd(({ y }, isReleased) => {
        finger.set(null);
        if (isReleased) followFinger(y);
        else gap.set(grip.get().index);
        scheduleOnRN(drop, isReleased ? gap.get() : null);
        const landing = rowsTop.get() + gap.get() * pitch - scrollY.get();
        cardY.set(withTiming(landing, SETTLE, () => scheduleOnRN(land)));
      });
    return { gesture: pan, follow: followFinger };
  }, [
    cardY,
    drop,
    finger,
    gap,
    grip,
    height,
    isEnabled,
    land,
    lastIndex,
    lift,
    pitch,
    rowsTop,
    scrollY,
  ]);

  // The rows also pass under a finger that holds still.
  useAnimatedReaction(
    () => [scrollY.get(), rowsTop.get(), lastIndex.get()],
    () => {
      const held = finger.get();
      if (held) follow(held.y);
    },
  );
  useEdgeScroll(frame, finger, carried?.isHeld ?? false);

  return { gesture, cardY, gap };
}
