import ZONE_NAMES from "@vvo/tzdb/time-zones-names.json";

export function zoneLabel(zone: string): string {
  return zone.replaceAll("_", " ");
}

/** Every zone once, with the likeliest ones first. */
export function zoneOptions(likeliest: string[]): { value: string; label: string }[] {
  const zones = new Set([...likeliest, "UTC", ...[...ZONE_NAMES].sort()]);
  return [...zones].map((zone) => ({ value: zone, label: zoneLabel(zone) }));
}
