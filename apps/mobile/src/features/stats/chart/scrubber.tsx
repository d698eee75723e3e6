import { haptics, SlideArea } from "@fingerpost/ui";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

interface Props {
  label: string;
  readout: string;
  count: number;
  index: number;
  onChange(index: number): void;
}

/** Lies over a plot and picks a day by finger, mouse, arrow keys or screen reader. */
export function Scrubber({ label, readout, count, index, onChange }: Props): ReactNode {
  function pick(wanted: number): void {
    const next = Math.min(count - 1, Math.max(0, wanted));
    if (next === index) return;
    haptics.tick();
    onChange(next);
  }
  const pickAt = (x: number, width: number): void => pick(Math.floor((x / width) * count));

  return (
    <SlideArea
      label={label}
      value={{ now: index, max: count - 1, text: readout }}
      onSlide={pickAt}
      onSettle={pickAt}
      onHover={pickAt}
      onStep={(direction) => pick(index + direction)}
      style={StyleSheet.absoluteFill}
    />
  );
}
