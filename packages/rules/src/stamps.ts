import * as z from "zod";

import { MINUTE_MS } from "./time";

/**
 * When each field was last set, in milliseconds, under names such as `hidden` and `config.title`.
 * A field without an entry is as old as `created`.
 */
export const stampsSchema = z.object({ created: z.number() }).catchall(z.number());
export type Stamps = z.output<typeof stampsSchema>;

export interface Stamped {
  stamps: Stamps;
}

/** On a tie the stored value stays, which makes a resent edit harmless. */
export function isNewer(at: number, { stamps }: Stamped, field: string): boolean {
  return at > (stamps[field] ?? stamps.created);
}

export function latestStamp(records: readonly Stamped[]): number {
  return records.reduce((latest, { stamps }) => Math.max(latest, ...Object.values(stamps)), 0);
}

/** The changes made at `at` that beat what `record` holds, with the stamps that they earn. */
export function winningChanges<Changes extends object>(
  record: Stamped,
  changes: Changes,
  at: number,
  prefix = "",
): { values: Partial<Changes>; stamps: Record<string, number> } {
  const won = Object.entries(changes).filter(
    ([field, value]) => value !== undefined && isNewer(at, record, prefix + field),
  );
  return {
    values: Object.fromEntries(won) as Partial<Changes>,
    stamps: Object.fromEntries(won.map(([field]) => [prefix + field, at])),
  };
}

/** The time that the server gives an edit of `records` which claims to be from `updatedAt`. */
export function editTime(
  updatedAt: string | undefined,
  now: Date,
  records: readonly Stamped[],
): number {
  if (updatedAt === undefined) return Math.max(now.getTime(), latestStamp(records) + 1);
  const claimed = Date.parse(updatedAt);
  return claimed > now.getTime() + MINUTE_MS ? now.getTime() : claimed;
}
