const MAX_BAR_PT = 36;
const BAR_SHARE = 0.72;
const CORNER_PT = 4;

export const PLOT_HEIGHT_PT = 128;

/** Later layers are drawn over earlier ones. Heights are shares of the plot, from 0 to 1. */
export interface BarsProps {
  layers: { name: string; color: string; heights: number[] }[];
  barWidth: number;
  corner: number;
}

export function barShape(plotWidth: number, count: number): Omit<BarsProps, "layers"> {
  const barWidth = Math.min(MAX_BAR_PT, (plotWidth / count) * BAR_SHARE);
  return { barWidth, corner: Math.min(CORNER_PT, barWidth / 2) };
}
