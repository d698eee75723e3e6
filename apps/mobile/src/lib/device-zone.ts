import { timeZoneSchema } from "@fingerpost/rules/time";

const engineFormat = Intl.DateTimeFormat;

/** Undefined on a device that is set to a bare offset. */
export function deviceTimeZone(): string | undefined {
  return timeZoneSchema.safeParse(engineFormat().resolvedOptions().timeZone).data;
}
