import { haptics } from "@fingerpost/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

const SIDEWAYS_PT = 6;
const STEPS: Record<string, number> = { ArrowLeft: -1, decrement: -1, ArrowRight: 1, increment: 1 };
const ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface Props {
  label: string;
  readout: string;
  width: number;
  count: number;
  index: number;
  onChange(index: number): void;
}

/** Lies over a plot and picks a day by finger, mouse, arrow keys or screen reader. */
export function Scrubber({ label, readout, width, count, index, onChange }: Props): ReactNode {
  function pick(wanted: number): void {
    const next = Math.min(count - 1, Math.max(0, wanted));
    if (next === index) return;
    haptics.tick();
    onChange(next);
  }
  const pickAt = ({ x }: { x: number }): void => pick(Math.floor((x / width) * count));
  const step = (name: string): void => pick(index + (STEPS[name] ?? 0));

  // Only a sideways drag scrubs, so that the screen still scrolls from here.
  const gesture = Gesture.Simultaneous(
    Gesture.Pan().runOnJS(true).activeOffsetX([-SIDEWAYS_PT, SIDEWAYS_PT]).onUpdate(pickAt),
    Gesture.Tap().runOnJS(true).maxDistance(SIDEWAYS_PT).onStart(pickAt),
    Gesture.Hover().runOnJS(true).onBegin(pickAt).onUpdate(pickAt),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        focusable
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={count - 1}
        aria-valuenow={index}
        aria-valuetext={readout}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
        {...{ onKeyDown: ({ key }: { key: string }) => step(key) }}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
