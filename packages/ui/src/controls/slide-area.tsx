import { useState, type ReactNode } from "react";
import { Platform, View, type StyleProp, type ViewProps, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

const SIDEWAYS_PT = 6;
const STEPS: Record<string, number> = { ArrowLeft: -1, decrement: -1, ArrowRight: 1, increment: 1 };
const ACTIONS = [{ name: "increment" }, { name: "decrement" }];

// VoiceOver adjusts only what has the older name for this role.
const ROLE = Platform.select<ViewProps>({
  web: { role: "slider" },
  default: { accessibilityRole: "adjustable" },
});

type Pointing = (x: number, width: number) => void;

type SlideAreaProps = {
  label: string;
  value: { now: number; max: number; text?: string };
  onSlide: Pointing;
  /** At a tap, and at the end of a slide. */
  onSettle: Pointing;
  onHover?: Pointing;
  /** By arrow key or screen reader, with -1 or 1. */
  onStep: (direction: number) => void;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every slider. Only a sideways drag slides, so that the screen still scrolls from here. */
export function SlideArea({
  label,
  value,
  onSlide,
  onSettle,
  onHover,
  onStep,
  ...view
}: SlideAreaProps): ReactNode {
  const [width, setWidth] = useState(1);
  const at =
    (tell?: Pointing) =>
    ({ x }: { x: number }) =>
      tell?.(x, width);
  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SIDEWAYS_PT, SIDEWAYS_PT])
      .onUpdate(at(onSlide))
      .onEnd(at(onSettle)),
    Gesture.Tap().runOnJS(true).maxDistance(SIDEWAYS_PT).onStart(at(onSettle)),
    Gesture.Hover().runOnJS(true).onBegin(at(onHover)).onUpdate(at(onHover)),
  );

  function step(command: string): void {
    const direction = STEPS[command];
    if (direction) onStep(direction);
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...view}
        {...ROLE}
        accessible
        focusable
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={value.max}
        aria-valuenow={value.now}
        aria-valuetext={value.text}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
        {...{ onKeyDown: ({ key }: { key: string }) => step(key) }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      />
    </GestureDetector>
  );
}
