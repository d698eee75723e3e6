import { createContext, type ReactNode, type Ref } from "react";
import type { View, ViewProps, ViewStyle } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { useProvided } from "../../../lib/provided";
import { SLIDE, slotOf } from "./geometry";
import type { Carrying } from "./use-carrying";

type Slots = Pick<Carrying, "rows" | "carried"> & { gap: SharedValue<number>; pitch: number };

export const SlotsContext = createContext<Slots | null>(null);

type Props = Omit<ViewProps, "style"> & { index: number; style: ViewStyle; ref: Ref<View> };

/**
 * A cell of the list, placed by the UI thread alone. Were React to place it and a drag to offset it,
 * the two would change on different frames at the drop, and the rows would jump.
 */
export function Slot({ index, style: { top: _top, ...style }, ...cell }: Props): ReactNode {
  const { rows, carried, gap, pitch } = useProvided(SlotsContext, "The rows");
  const id = rows[index]?.id;
  const from = carried?.isHeld ? carried.from : null;
  const isCarried = carried?.block.id === id;
  const top = useSharedValue(index * pitch);

  useAnimatedReaction(
    () => ({ id, y: (from === null ? index : slotOf(index, from, gap.get())) * pitch }),
    (now, before) => {
      const isSameRow = now.id === before?.id;
      if (isSameRow && now.y === before?.y) return;
      top.set(isSameRow && !isCarried ? withTiming(now.y, SLIDE) : now.y);
    },
  );
  const placed = useAnimatedStyle(() => ({ top: top.get() }));

  return <Animated.View {...cell} style={[style, { opacity: isCarried ? 0 : 1 }, placed]} />;
}
