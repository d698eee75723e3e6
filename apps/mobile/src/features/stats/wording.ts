import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

export const STATE_LABELS = { shown: "", hidden: "Hidden", deleted: "Deleted" };

export const OVER_100_PERCENT = "One visitor can tap many times, so click-through can pass 100%.";

export function figure(count: number): string {
  return count.toLocaleString("en");
}

/** "26 Dec" */
export function shortDate(date: string): string {
  return format(parseISO(date), "d MMM");
}

/** "Sat 26 Dec" */
export function dayAndDate(date: string): string {
  return format(parseISO(date), "EEE d MMM");
}

/** "1st" for position 0. */
export function ordinal(position: number): string {
  const rank = position + 1;
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  return `${rank}${(!isTeen && ["", "st", "nd", "rd"][rank % 10]) || "th"}`;
}
