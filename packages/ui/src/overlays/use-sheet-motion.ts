import { useEffect, useMemo, useState } from "react";
import { Animated, PanResponder, type GestureResponderHandlers } from "react-native";
import { ease } from "../platform/ease";
import { useReducedMotion } from "../platform/use-reduced-motion";
import { DURATION_MS } from "../theme/tokens";

const RISE_PT = { phone: 160, wide: 16 };
const DRAG_CLOSES_PT = 96;

/** Slides a sheet in, and lets it be pulled down to close. */
export function useSheetMotion(
  onRequestClose: () => void,
  isWide: boolean,
): { translateY: Animated.Value; dragHandlers: GestureResponderHandlers } {
  const durationMs = useReducedMotion() ? 0 : DURATION_MS.base;
  const [translateY] = useState(() => new Animated.Value(RISE_PT[isWide ? "wide" : "phone"]));

  useEffect(() => {
    const rise = ease(translateY, 0, durationMs);
    rise.start();
    return () => rise.stop();
  }, [translateY, durationMs]);

  const { panHandlers } = useMemo(() => {
    const springBack = (): void => ease(translateY, 0, durationMs).start();
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_event, { dy }) => translateY.setValue(Math.max(0, dy)),
      onPanResponderTerminate: springBack,
      onPanResponderRelease: (_event, { dy }) => {
        springBack();
        if (dy > DRAG_CLOSES_PT) onRequestClose();
      },
    });
  }, [translateY, durationMs, onRequestClose]);

  return { translateY, dragHandlers: panHandlers };
}
