import { createContext, type ReactNode, type Ref, useState } from "react";
import type { View, ViewStyle } from "react-native";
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

// The list's `onLayout` is left out: rows never resize by themselves, and FlashList throws when a
// late report names an index that a deletion has taken away.
interface Props {
  index: number;
  style: ViewStyle;
  ref: Ref<View>;
  children: ReactNode;
}

/**
 * A cell of the list. React places it once, when it is handed a block, and from then on only the UI
 * thread shifts it. Were both to move it at a drop, they would do so on different frames, and the
 * rows would jump.
 */
export function Slot({ index, style, ref, children }: Props): ReactNode {
  const { rows, carried, gap, pitch } = useProvided(SlotsContext, "The rows");
  const id = rows[index]?.id;
  const from = carried?.isHeld ? carried.from : null;
  const isCarried = carried?.block.id === id;
  const [home, setHome] = useState({ id, index });
  if (home.id !== id) setHome({ id, index });
  const homeIndex = home.index;
  const shift = useSharedValue(0);

  useAnimatedReaction(
    () => {
      const slot = from === null ? index : slotOf(index, from, gap.get());
      return { id, y: (slot - homeIndex) * pitch };
    },
    (now, before) => {
      const isSameRow = now.id === before?.id;
      if (isSameRow && now.y === before?.y) return;
      shift.set(isSameRow && !isCarried ? withTiming(now.y, SLIDE) : now.y);
    },
  );
  // A margin and no transform, since Android's screen reader orders views by their layout.
  const shifted = useAnimatedStyle(() => ({ marginTop: shift.get() }));
  const placed = { top: homeIndex * pitch, opacity: isCarried ? 0 : 1 };

  return (
    <Animated.View ref={ref} testID="block-slot" style={[style, placed, shifted]}>
      {children}
    </Animated.View>
  );
}
