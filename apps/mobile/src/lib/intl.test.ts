import { tz } from "@date-fns/tz";
import { format } from "date-fns/format";
import { expect, it, vi } from "vitest";

it("tells the time in any zone, and still knows the device's, with the phone's polyfills", async () => {
  vi.stubEnv("TZ", "Europe/Berlin");
  await import("./intl");
  const { deviceTimeZone } = await import("./device-zone");
  const timeIn = (zone) => format("2027-03-15T12:30:00Z", "HH:mm", { in: tz(zone) });

  expect(Intl.DateTimeFormat.polyfilled).toBe(true);
  expect(["Asia/Kolkata", "Asia/Calcutta", "America/New_York", "UTC"].map(timeIn)).toEqual([
    "18:00",
    "18:00",
    "08:30",
    "12:30",
  ]);
  expect(deviceTimeZone()).toBe("Europe/Berlin");
});
