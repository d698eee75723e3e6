import { generateKeyBetween, generateNKeysBetween } from "fractional-indexing";
import * as z from "zod";

export interface Placed {
  id: string;
  place: string;
}

const MAX_PLACE_CHARACTERS = 200;
const JITTER_CHARACTERS = 5;
// A key may not end in the lowest digit.
const JITTER_DIGITS = "123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz";

function isPlace(key: string): boolean {
  try {
    return Boolean(generateKeyBetween(key, null));
  } catch {
    return false;
  }
}

const NOT_A_PLACE = "A place must be a fractional index key, like a0 or a1V";

// Keys that start with A or z are at the ends of the key space, with no room beyond them.
export const placeSchema = z
  .string()
  .max(MAX_PLACE_CHARACTERS, { abort: true })
  .regex(/^[B-Za-y][\dA-Za-z]+$/, { error: NOT_A_PLACE, abort: true })
  .refine(isPlace, NOT_A_PLACE);

/** Bytewise by place and then id, the same order as PostgreSQL's `COLLATE "C"`. */
export function byPlace(a: Placed, b: Placed): number {
  if (a.place !== b.place) return a.place < b.place ? -1 : 1;
  return a.id < b.id ? -1 : 1;
}

/** A key just above `key` and below `ceiling` that no other device will make. */
function jittered(key: string, ceiling: string | null, random: () => number): string {
  let place = key;
  while (ceiling?.startsWith(place)) place = generateKeyBetween(place, ceiling);
  for (let added = 0; added < JITTER_CHARACTERS; added++) {
    place += JITTER_DIGITS.charAt(Math.floor(random() * JITTER_DIGITS.length));
  }
  return place;
}

/**
 * The places that put `ids`, new or present, side by side at `index` among the other blocks.
 * Where the gap has no room, as between equal keys, the blocks below it get new places too.
 */
export function placesAt(
  blocks: readonly Placed[],
  ids: readonly string[],
  index: number,
  random: () => number = Math.random,
): Record<string, string> {
  const moving = new Set(ids);
  const others = blocks.filter((block) => !moving.has(block.id));
  const start = Math.max(0, Math.min(index, others.length));
  const floor = others[start - 1]?.place ?? null;
  for (let end = start; ; end++) {
    const ceiling = others[end]?.place ?? null;
    if (ceiling !== null && ceiling === floor) continue;
    const placed = [...ids, ...others.slice(start, end).map((block) => block.id)];
    const places = generateNKeysBetween(floor, ceiling, placed.length).map((key, at, keys) =>
      jittered(key, keys[at + 1] ?? ceiling, random),
    );
    if (places.every((place) => place.length <= MAX_PLACE_CHARACTERS)) {
      return Object.fromEntries(places.map((place, at) => [placed[at], place]));
    }
  }
}

/** `places`, which are in order, with equal ones set apart and still below the page's next key. */
export function setApart(places: readonly string[], page: readonly Placed[]): string[] {
  let previous = "";
  return places.map((place) => {
    if (place > previous) return (previous = place);
    const next = page.filter((block) => block.place > place).sort(byPlace)[0];
    return (previous = generateKeyBetween(previous, next?.place ?? null));
  });
}

/** A place below `last`, the greatest on the page. */
export function placeAfter(last: string | null, random: () => number = Math.random): string {
  return jittered(generateKeyBetween(last, null), null, random);
}
