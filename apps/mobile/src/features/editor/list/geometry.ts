import { DURATION_MS, MAX_FONT_SCALE, space } from "@fingerpost/ui";
import { useWindowDimensions } from "react-native";
import { Easing } from "react-native-reanimated";

export const ROW_GAP_PT = space.sm;
// Less than a scroller needs, so a touch on a handle is always a drag.
export const LIFTS_AFTER_PT = 3;
export const SLIDE = { duration: DURATION_MS.base, easing: Easing.out(Easing.cubic) };
export const SETTLE = { ...SLIDE, duration: DURATION_MS.quick };

const TWO_LINES_PT = 40;

/** From the top of one row to the top of the next. All rows are alike, and grow with large type. */
export function useRowPitch(): number {
  const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
  return Math.ceil(TWO_LINES_PT * scale) + 2 * space.md + ROW_GAP_PT;
}

export function within(value: number, least: number, most: number): number {
  "worklet";
  return Math.max(least, Math.min(value, most));
}

/** Where the row at `index` stands while the one from `from` is held over `gap`. */
export function slotOf(index: number, from: number, gap: number): number {
  "worklet";
  if (index === from) return gap;
  if (index > from && index <= gap) return index - 1;
  return index < from && index >= gap ? index + 1 : index;
}
