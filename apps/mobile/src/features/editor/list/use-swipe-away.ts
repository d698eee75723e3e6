import { haptics, TOUCH_PT } from "@fingerpost/ui";
import { useLayoutEffect, useMemo, useState } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { SETTLE } from "./geometry";

const STARTS_AFTER_PT = 16;
const IS_A_SCROLL_AFTER_PT = 12;
const DELETES_AFTER_PT = 120;
/** A fling counts as far as it would carry in this time, once it is half way there. */
const FLING_SECONDS = 0.1;
const OUT_OF_SIGHT_PT = 700;

function tick(): void {
  haptics.tick();
}

interface Swipe {
  gesture: PanGesture;
  x: SharedValue<number>;
  isSwiping: boolean;
}

export function useSwipeAway(id: string, isEnabled: boolean, onAway: (id: string) => void): Swipe {
  const x = useSharedValue(0);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  // The cell may be handed another block at any moment, even under the finger.
  const shownId = useSharedValue(id);
  const grippedId = useSharedValue(id);
  if (swipedId !== null && swipedId !== id) setSwipedId(null);
  useLayoutEffect(() => {
    shownId.set(id);
    x.set(0);
  }, [id, shownId, x]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`swipe-${id}`)
        .enabled(isEnabled)
        .hitSlop({ left: -TOUCH_PT })
        .activeOffsetX(-STARTS_AFTER_PT)
        .failOffsetX(STARTS_AFTER_PT)
        .failOffsetY([-IS_A_SCROLL_AFTER_PT, IS_A_SCROLL_AFTER_PT])
        .onStart(() => {
          grippedId.set(id);
          scheduleOnRN(setSwipedId, id);
        })
        .onUpdate(({ translationX }) => {
          if (grippedId.get() !== shownId.get()) return;
          const wasFarEnough = -x.get() > DELETES_AFTER_PT;
          x.set(Math.min(0, translationX));
          if (wasFarEnough !== -translationX > DELETES_AFTER_PT) scheduleOnRN(tick);
        })
        .onEnd(({ velocityX }, isReleased) => {
          const flung = Math.min(-velocityX * FLING_SECONDS, DELETES_AFTER_PT / 2);
          const isAway = isReleased && flung - x.get() > DELETES_AFTER_PT;
          x.set(
            withTiming(isAway ? -OUT_OF_SIGHT_PT : 0, SETTLE, () => {
              if (isAway) scheduleOnRN(onAway, id);
              else scheduleOnRN(setSwipedId, null);
            }),
          );
        }),
    [grippedId, id, isEnabled, onAway, shownId, x],
  );

  return { gesture, x, isSwiping: swipedId === id };
}
