import type { Queries } from "@fingerpost/database/connection";
import { arrangements, totals } from "@fingerpost/database/schema/visits";
import { daysEnding, localDay, type Range, shiftDay } from "@fingerpost/rules/stats/days";
import { and, between, eq, sql } from "drizzle-orm";

/** Local days, both included. */
export interface Period {
  first: string;
  last: string;
}

export function periodsOf(
  range: Range,
  now: Date,
  timeZone: string,
): { current: Period; previous: Period; dates: string[] } {
  const today = localDay(now, timeZone);
  return {
    current: { first: shiftDay(today, 1 - range), last: today },
    previous: { first: shiftDay(today, 1 - 2 * range), last: shiftDay(today, -range) },
    dates: daysEnding(today, range),
  };
}

type Key = "subject" | "day" | "detail";
export type Sum<By extends Key> = Record<By, string> & { count: number };

/** Reads that see the same events, so that totals, chart and rows agree while visits pour in. */
export function atOneMoment<Result>(
  db: Queries,
  read: (db: Queries) => Promise<Result>,
): Promise<Result> {
  return db.transaction(read, { isolationLevel: "repeatable read", accessMode: "read only" });
}

interface Counters {
  pageId: string;
  metric: (typeof totals.$inferSelect)["metric"];
  subject?: string;
  /** Only arrangements that hold this block. */
  showing?: string;
  /** Without one, all time. */
  period?: Period;
}

/** Adds up counters, with one row for each value of the keys in `by`. */
export async function sumTotals<By extends Key>(
  db: Queries,
  { pageId, metric, subject, showing, period }: Counters,
  ...by: [By, ...By[]]
): Promise<Sum<By>[]> {
  const keys = sql.join(
    by.map((key) => totals[key]),
    sql`, `,
  );
  const matches = and(
    eq(totals.pageId, pageId),
    eq(totals.metric, metric),
    subject === undefined ? undefined : eq(totals.subject, subject),
    showing === undefined
      ? undefined
      : sql`${totals.subject} in (select id from ${arrangements} where page_id = ${pageId} and ${showing} = any(block_ids))`,
    period && between(totals.day, period.first, period.last),
  );
  const { rows } = await db.execute(
    sql`select ${keys}, sum(${totals.count})::float8 as count from ${totals} where ${matches} group by ${keys}`,
  );
  return rows as Sum<By>[];
}

export function totalOf(sums: readonly { count: number }[]): number {
  return sums.reduce((total, { count }) => total + count, 0);
}

export function totalIn(period: Period, sums: readonly Sum<"day">[]): number {
  return totalOf(sums.filter(({ day }) => day >= period.first && day <= period.last));
}

/** Gives the count for a value of the key, and 0 for one that has none. */
export function countsBy<By extends Key>(
  key: By,
  sums: readonly Sum<By>[],
): (value: string) => number {
  const counts = new Map<string, number>(sums.map((sum) => [sum[key], sum.count]));
  return (value) => counts.get(value) ?? 0;
}

export function dayRows(
  dates: string[],
  views: Sum<"day">[],
  taps: Sum<"day">[],
): { date: string; views: number; taps: number }[] {
  const [viewsOn, tapsOn] = [countsBy("day", views), countsBy("day", taps)];
  return dates.map((date) => ({ date, views: viewsOn(date), taps: tapsOn(date) }));
}
