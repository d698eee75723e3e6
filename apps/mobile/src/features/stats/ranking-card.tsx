import { percentage } from "@fingerpost/rules/stats/rates";
import { Card, Text } from "@fingerpost/ui";
import type { ReactNode } from "react";

import { LongList } from "./long-list";
import { ShareRow } from "./share-row";

/** Largest first. */
export type Ranking = readonly ({ name: string } & ({ views: number } | { taps: number }))[];

interface Props {
  title: string;
  ranking: Ranking;
  note?: ReactNode;
}

export function RankingCard({ title, ranking, note }: Props): ReactNode {
  const rows = ranking.map((row) => ({
    name: row.name,
    count: "views" in row ? row.views : row.taps,
  }));
  const total = rows.reduce((sum, { count }) => sum + count, 0);
  const most = rows[0]?.count;
  if (!most) return null;
  return (
    <Card label={title} gap="xs">
      <Text variant="label" heading={2}>
        {title}
      </Text>
      <LongList items={rows} first={6}>
        {(row) => (
          <ShareRow key={row.name} {...row} rate={percentage(row.count, total)} most={most} />
        )}
      </LongList>
      {note}
    </Card>
  );
}
