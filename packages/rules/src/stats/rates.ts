/** Below this many, a change against the period before is mostly chance. */
const MIN_BASE = 20;

/** A percentage with one decimal, and 0 when there is nothing to divide by. */
export function percentage(part: number, whole: number): number {
  return whole === 0 ? 0 : Math.round((part * 1000) / whole) / 10;
}

export function formatRate(rate: number): string {
  return `${rate.toFixed(1)}%`;
}

export interface Change {
  direction: "up" | "down" | "flat";
  text: string;
}

function change(amount: number, text: string): Change {
  if (amount === 0) return { direction: "flat", text: "No change" };
  return { direction: amount > 0 ? "up" : "down", text };
}

export function countChange(count: number, before: number): Change | undefined {
  if (before < MIN_BASE) return undefined;
  const percent = Math.round(((count - before) * 100) / before);
  return change(percent, `${Math.abs(percent).toLocaleString("en")}%`);
}

/** The difference of two percentages, where `views` is the smaller of their bases. */
export function rateChange(rate: number, before: number, views: number): Change | undefined {
  if (views < MIN_BASE) return undefined;
  return change(rate - before, `${Math.abs(rate - before).toFixed(1)} pts`);
}
