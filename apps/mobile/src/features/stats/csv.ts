import type { PageStats } from "@fingerpost/contract/routes/stats";
import { csvLines } from "@fingerpost/rules/csv";
import { percentage } from "@fingerpost/rules/stats/rates";

export function daysCsv(days: PageStats["days"]): string {
  return csvLines([
    ["date", "views", "taps", "click-through %"],
    ...days.map(({ date, views, taps }) => [date, views, taps, percentage(taps, views)]),
  ]);
}

export function blocksCsv(blocks: PageStats["blocks"]): string {
  return csvLines([
    ["block", "state", "taps", "click-through %", "seen %"],
    ...blocks.map((row) => [row.title, row.state, row.taps, row.clickThroughRate, row.seenRate]),
  ]);
}
