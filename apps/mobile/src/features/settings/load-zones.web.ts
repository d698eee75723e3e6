import type ZONES from "@vvo/tzdb/raw-time-zones.json";

export async function loadZones(): Promise<typeof ZONES> {
  return (await import("@vvo/tzdb/raw-time-zones.json")).default;
}
