import type { Queries } from "@fingerpost/database/connection";
import { hasFeature } from "@fingerpost/rules/plans";

import type { Member } from "../http/guard";
import { type Period, type Sum, sumTotals } from "./totals";

const countryNames = new Intl.DisplayNames("en", { type: "region" });

type Ranking<Unit extends string> = ({ name: string } & Record<Unit, number>)[];

/** Largest first, with each count under the name `unit`. */
export function ranked<Unit extends string>(
  sums: Sum<"detail">[],
  unit: Unit,
  nameOf = (detail: string): string => detail,
): Ranking<Unit> {
  return sums
    .sort((a, b) => b.count - a.count || a.detail.localeCompare(b.detail))
    .map(({ detail, count }) => ({ name: nameOf(detail), [unit]: count })) as Ranking<Unit>;
}

/** Where a page's views or one block's taps came from. Nothing, on a plan without these insights. */
export async function originsOf<Unit extends string>(
  db: Queries,
  { pageId, plan }: Member,
  period: Period,
  unit: Unit,
  blockId = "",
): Promise<{ sources?: Ranking<Unit>; countries?: Ranking<Unit> }> {
  if (!hasFeature(plan, "advancedInsights")) return {};
  const scope = { pageId, period, subject: blockId };
  const sources = await sumTotals(db, { ...scope, metric: "source" }, "detail");
  const countries = await sumTotals(db, { ...scope, metric: "country" }, "detail");
  return {
    sources: ranked(sources, unit),
    countries: ranked(countries, unit, (code) => (code && countryNames.of(code)) || "Unknown"),
  };
}
