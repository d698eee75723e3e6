/** A move is judged on up to this many days on each side, its own day included. */
export const MOVE_WINDOW_DAYS = 7;

const Z_AT_95_PERCENT = 1.96;
/** The test's bell curve is a poor fit when fewer than this many are expected in any cell. */
const MIN_EXPECTED = 5;

export const VERDICTS = ["more", "fewer", "unclear"] as const;
export type Verdict = (typeof VERDICTS)[number];

/** Counted views, and how many of them tapped the block at least once. */
export interface Sample {
  views: number;
  tapped: number;
}

/** A two-proportion test at 95%. */
export function verdictOn(before: Sample, after: Sample): Verdict {
  const pooled = (before.tapped + after.tapped) / (before.views + after.views || 1);
  const fewestExpected = Math.min(before.views, after.views) * Math.min(pooled, 1 - pooled);
  if (fewestExpected < MIN_EXPECTED) return "unclear";
  const difference = after.tapped / after.views - before.tapped / before.views;
  const error = Math.sqrt(pooled * (1 - pooled) * (1 / before.views + 1 / after.views));
  if (Math.abs(difference) <= Z_AT_95_PERCENT * error) return "unclear";
  return difference > 0 ? "more" : "fewer";
}

/** The most blocks that kept their order among themselves: the rest moved, and these only shifted. */
export function unmoved(before: readonly string[], after: readonly string[]): Set<string> {
  interface Run {
    id: string;
    rank: number;
    previous: Run | undefined;
  }
  const ranks = new Map(before.map((id, rank) => [id, rank]));
  const runsByLength: Run[] = [];
  for (const id of after) {
    const rank = ranks.get(id);
    if (rank === undefined) continue;
    const replaced = runsByLength.findIndex((run) => run.rank > rank);
    const length = replaced === -1 ? runsByLength.length : replaced;
    runsByLength[length] = { id, rank, previous: runsByLength[length - 1] };
  }
  const kept = new Set<string>();
  for (let run = runsByLength.at(-1); run; run = run.previous) kept.add(run.id);
  return kept;
}
