const MAX_BAR_PT = 36;
const BAR_SHARE = 0.76;
const CORNER_PT = 4;

export const PLOT_HEIGHT_PT = 128;

interface BarShape {
  barWidth: number;
  corner: number;
}

/** Later layers are drawn over earlier ones. Heights are shares of the plot, from 0 to 1. */
export interface BarsProps {
  layers: (BarShape & { name: string; color: string; heights: number[] })[];
}

/** Each layer is narrower than the one behind, which so shows even when it is the shorter. */
export function barShape(slotWidth: number, layer: number): BarShape {
  const barWidth = Math.min(MAX_BAR_PT, slotWidth * BAR_SHARE) / (layer + 1);
  return { barWidth, corner: Math.min(CORNER_PT, barWidth / 2) };
}
