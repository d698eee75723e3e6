import type { Block } from "@fingerpost/rules/page";
import type { FlashListRef } from "@shopify/flash-list";
import { useMemo } from "react";
import {
  type AnimatedRef,
  type SharedValue,
  useAnimatedRef,
  useScrollOffset,
  useSharedValue,
} from "react-native-reanimated";

/** The list's measures in points, readable on the UI thread. */
export interface ListFrame {
  list: AnimatedRef<FlashListRef<Block>>;
  scrollY: SharedValue<number>;
  height: SharedValue<number>;
  contentHeight: SharedValue<number>;
  /** Where the first row starts, below the list's header. */
  rowsTop: SharedValue<number>;
}

export function useListFrame(): ListFrame {
  const list = useAnimatedRef<FlashListRef<Block>>();
  const scrollY = useScrollOffset(list);
  const height = useSharedValue(0);
  const contentHeight = useSharedValue(0);
  const rowsTop = useSharedValue(0);
  return useMemo(
    () => ({ list, scrollY, height, contentHeight, rowsTop }),
    [list, scrollY, height, contentHeight, rowsTop],
  );
}
