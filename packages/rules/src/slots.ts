import { tz } from "@date-fns/tz";
import { addWeeks } from "date-fns/addWeeks";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

import { MINUTE_MS } from "./time";
import { zoneName } from "./zone-names";

export const HOLD_MINUTES = 10;

export function slotEndOf(start: string, durationMinutes: number): string {
  return new Date(Date.parse(start) + durationMinutes * MINUTE_MS).toISOString();
}

/** The slots that are still to come and overlap nothing taken. All times are ISO times in UTC. */
export function freeSlots(
  { slots, durationMinutes }: { slots: string[]; durationMinutes: number },
  now: Date,
  taken: { start: string; end: string }[] = [],
): string[] {
  return slots.filter((start) => {
    const end = slotEndOf(start, durationMinutes);
    return new Date(start) > now && !taken.some((other) => other.start < end && start < other.end);
  });
}

/** The same time on the zone's clock each week, across changes of summer time. */
export function weeklySlots(first: Date, weeks: number, timeZone: string): string[] {
  return Array.from({ length: weeks }, (_, week) =>
    new Date(addWeeks(first, week, { in: tz(timeZone) }).getTime()).toISOString(),
  );
}

/** "Mon 8 Mar, 18:00", with the year when it is not this one. */
export function formatSlot(start: string | Date, timeZone: string, now: Date): string {
  const zone = { in: tz(timeZone) };
  return format(
    start,
    isSameYear(start, now, zone) ? "EEE d MMM, HH:mm" : "EEE d MMM yyyy, HH:mm",
    zone,
  );
}

/** "Mon 8 Mar 2027, 18:00–19:00 (Asia/Kolkata)". */
export function formatBookedTime(
  { slotStart, slotEnd }: Record<"slotStart" | "slotEnd", string | Date>,
  timeZone: string,
): string {
  const zone = { in: tz(timeZone) };
  const times = `${format(slotStart, "EEE d MMM yyyy, HH:mm", zone)}–${format(slotEnd, "HH:mm", zone)}`;
  return `${times} (${zoneName(timeZone)})`;
}

/** "45 min", "1 h", "1 h 30 min". */
export function formatDuration(minutes: number): string {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return [hours && `${hours} h`, rest && `${rest} min`].filter(Boolean).join(" ");
}
