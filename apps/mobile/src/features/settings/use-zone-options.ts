import { presentZone, zoneName } from "@fingerpost/rules/zone-names";
import { useQuery } from "@tanstack/react-query";

import { deviceTimeZone } from "../../lib/device-zone";
import { loadZones } from "./load-zones";

type ZoneOption = { value: string; label: string; detail: string | undefined };

/** Every zone once, with its country and cities to search by, and the likeliest ones first. */
export function useZoneOptions(chosen: string): ZoneOption[] {
  const { data: zones = [] } = useQuery({
    queryKey: ["zones"],
    queryFn: loadZones,
    staleTime: "static",
    meta: { persist: false },
  });
  const places = new Map(
    zones.map(({ name, countryName, mainCities }) => [
      name,
      `${countryName}: ${mainCities.join(", ")}`,
    ]),
  );
  const likeliest = [chosen, deviceTimeZone() ?? "UTC", "UTC"].map(presentZone);
  return [...new Set([...likeliest, ...[...places.keys()].sort()])].map((value) => ({
    value,
    label: zoneName(value),
    detail: places.get(value),
  }));
}
