import { tz } from "@date-fns/tz";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { isSameYear } from "date-fns/isSameYear";

/** "14:05" today, "3 Jan" this year, and "3 Jan 2026" before that. */
export function shortTime(time: string, now: Date, timeZone: string): string {
  const zone = { in: tz(timeZone) };
  if (isSameDay(time, now, zone)) return format(time, "HH:mm", zone);
  return format(time, isSameYear(time, now, zone) ? "d MMM" : "d MMM yyyy", zone);
}

export function fullTime(time: string, timeZone: string): string {
  return format(time, "EEE d MMM yyyy, HH:mm", { in: tz(timeZone) });
}
