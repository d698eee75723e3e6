import ZONES from "@vvo/tzdb/raw-time-zones.json";

export async function loadZones(): Promise<typeof ZONES> {
  return ZONES;
}
