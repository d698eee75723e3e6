import { DAY_MS } from "../time";

export const RANGES = [7, 30, 90] as const;
export type Range = (typeof RANGES)[number];

const dayFormats = new Map<string, Intl.DateTimeFormat>();

/** The date in a zone, as YYYY-MM-DD. */
export function localDay(time: Date, timeZone: string): string {
  const zone = timeZone.toLowerCase();
  // Swedish writes dates the ISO way. Making a format costs far more than using one.
  const format = dayFormats.get(zone) ?? new Intl.DateTimeFormat("sv-SE", { timeZone });
  dayFormats.set(zone, format);
  return format.format(time);
}

export function shiftDay(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

/** `today` and the days before it, oldest first. */
export function daysEnding(today: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => shiftDay(today, index + 1 - count));
}
