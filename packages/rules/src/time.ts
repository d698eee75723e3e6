import * as z from "zod";

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An ISO 8601 time with any offset, stored in UTC. */
export const instantSchema = z
  .string()
  .trim()
  .check(
    z.iso.datetime({ offset: true, abort: true, error: "Give a time like 2027-01-31T18:00:00Z" }),
  )
  .regex(/^(19[7-9]|2)/, { abort: true, error: "Give a time between the years 1970 and 2999" })
  .overwrite((time) => (Number.isNaN(Date.parse(time)) ? time : new Date(time).toISOString()));

function isKnownZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat("en", { timeZone }));
  } catch {
    return false;
  }
}

const UNKNOWN_ZONE = "Choose a time zone by name, like Asia/Kolkata";

// Names only: PostgreSQL reads "+05:30" with its sign reversed, and "IST" as Israel's.
export const timeZoneSchema = z
  .string(UNKNOWN_ZONE)
  .trim()
  .regex(/^(UTC|GMT|[A-Za-z]+(\/[\w+-]+){1,2})$/, { error: UNKNOWN_ZONE, abort: true })
  .refine(isKnownZone, UNKNOWN_ZONE);
