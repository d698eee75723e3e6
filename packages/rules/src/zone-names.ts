// Browsers still report these zones by the names that their cities have given up.
const RENAMED_CITIES: Record<string, string> = {
  Calcutta: "Kolkata",
  Godthab: "Nuuk",
  Katmandu: "Kathmandu",
  Kiev: "Kyiv",
  Rangoon: "Yangon",
  Saigon: "Ho_Chi_Minh",
};

export function presentZone(timeZone: string): string {
  return timeZone.replace(/\w+$/, (city) => RENAMED_CITIES[city] ?? city);
}

/** A zone as people read it. The public page's script uses it too. */
export function zoneName(timeZone: string): string {
  return presentZone(timeZone).replace(/_/g, " ");
}
