import { readFileSync } from "node:fs";
import { isIP } from "node:net";

import { isbot } from "isbot";
import { type CountryResponse, Reader } from "mmdb-lib";

export type BotTest = (userAgent: string) => boolean;

/** Gives an ISO 3166 code. */
export type CountryLookup = (address: string) => string | undefined;

export const isBot: BotTest = (userAgent) => userAgent === "" || isbot(userAgent);

/** Reads a country database in MaxMind's format, in DB-IP's layout or MaxMind's own. */
export function countriesFromFile(path: string): CountryLookup {
  const reader = new Reader<CountryResponse & { country_code?: string }>(readFileSync(path));
  return (address) => {
    const found = isIP(address) ? reader.get(address) : null;
    return found?.country_code ?? found?.country?.iso_code;
  };
}
