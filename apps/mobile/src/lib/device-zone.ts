import { timeZoneSchema } from "@fingerpost/rules/time";

/** Undefined on a device that is set to a bare offset. */
export function deviceTimeZone(): string | undefined {
  return timeZoneSchema.safeParse(Intl.DateTimeFormat().resolvedOptions().timeZone).data;
}
