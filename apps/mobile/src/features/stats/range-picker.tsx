import { type Range, RANGES } from "@fingerpost/rules/stats/days";
import { Segmented, Text } from "@fingerpost/ui";
import type { UseQueryResult } from "@tanstack/react-query";
import { format } from "date-fns/format";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { useOnline } from "../../lib/online";
import { USUAL_RANGE } from "./queries";

const OPTIONS = RANGES.map((days) => ({ value: String(days), label: `${days} days` }));

/** The range is part of the address, so it survives a reload. */
export function useRange(): Range {
  const { range } = useLocalSearchParams<{ range?: string }>();
  return RANGES.find((days) => String(days) === range) ?? USUAL_RANGE;
}

/** Chooses the range, and says how old the figures are when they can't be kept fresh. */
export function RangePicker({ query }: { query: UseQueryResult }): ReactNode {
  const range = useRange();
  const isStale = (!useOnline() || query.isError) && query.data !== undefined;
  return (
    <>
      <Segmented
        label="Range"
        options={OPTIONS}
        value={String(range)}
        onChange={(days) => router.setParams({ range: days })}
      />
      {isStale && (
        <Text variant="caption" tone="muted" align="center">
          Figures as of {format(query.dataUpdatedAt, "d MMM, HH:mm")}
        </Text>
      )}
    </>
  );
}
