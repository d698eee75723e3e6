import type { BlockStats } from "@fingerpost/contract/routes/stats";
import { countChange, formatRate, percentage, rateChange } from "@fingerpost/rules/stats/rates";
import { countOf } from "@fingerpost/rules/text";
import { shortUrl } from "@fingerpost/rules/urls";
import { Button, Row, Screen, Skeleton, Stat } from "@fingerpost/ui";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { usePage } from "../../lib/edits/use-page";
import { goBack } from "../../lib/go-back";
import { usePageId } from "../../lib/page-id";
import { QueryView } from "../../lib/query-view";
import { ChartCard } from "./chart/chart-card";
import { LongList } from "./long-list";
import { MoveCard } from "./move-card";
import { Notes } from "./notes";
import { Origins } from "./origins";
import { useBlockStats } from "./queries";
import { RangePicker, useRange } from "./range-picker";
import { RankingCard } from "./ranking-card";
import { figure, OVER_100_PERCENT, STATE_LABELS } from "./wording";

const NO_MOVES = "Move this block in the Editor, and what the move brought will show here.";

function whileShown({ taps, views, viewsWhileShown }: BlockStats): string {
  const rate = formatRate(percentage(taps, viewsWhileShown));
  return `Click-through was ${rate} while it showed, for ${figure(viewsWhileShown)} of ${countOf(views, "view")}.`;
}

function Totals({ stats }: { stats: BlockStats }): ReactNode {
  const { taps, clickThroughRate: rate, seenRate, viewsWhileShown, previous } = stats;
  const base = Math.min(viewsWhileShown, previous.viewsWhileShown);
  return (
    <>
      <Row gap="sm" wrap>
        <Stat label="Taps" value={figure(taps)} change={countChange(taps, previous.taps)} />
        <Stat
          label="Click-through"
          value={formatRate(rate)}
          change={rateChange(rate, previous.clickThroughRate, base)}
        />
        <Stat
          label="Seen by"
          value={`${Math.round(seenRate)}%`}
          change={rateChange(seenRate, previous.seenRate, base)}
        />
      </Row>
      {viewsWhileShown > 0 && viewsWhileShown < stats.views && (
        <Notes lines={[whileShown(stats)]} />
      )}
      {rate > 100 && <Notes lines={[OVER_100_PERCENT]} />}
    </>
  );
}

export function BlockStatsScreen(): ReactNode {
  const pageId = usePageId();
  const { blockId } = useLocalSearchParams<{ blockId: string }>();
  const { data: page } = usePage(pageId);
  const query = useBlockStats(pageId, blockId, useRange());
  const block = page?.blocks.find(({ id }) => id === blockId);
  const address = block?.type === "link" && shortUrl(block.config.url);

  return (
    <Screen
      title={query.data?.title ?? "Stats"}
      subtitle={[query.data && STATE_LABELS[query.data.state], address].filter(Boolean).join(" · ")}
      onBack={() => goBack(`/pages/${pageId}/stats`)}
      banner={<RangePicker query={query} />}
    >
      <QueryView query={query} skeleton={<Skeleton shape="chart" count={2} />}>
        {(stats) => (
          <>
            <Totals stats={stats} />
            <ChartCard title="Taps" days={stats.days} series={["taps"]} moves={stats.moves} />
            <LongList items={stats.moves} first={3}>
              {(move) => <MoveCard key={move.id} move={move} />}
            </LongList>
            {block && stats.moves.length === 0 && <Notes lines={[NO_MOVES]} />}
            <RankingCard title="Networks" ranking={stats.networks} />
            {page && <Origins page={page} stats={stats} />}
            {block && (
              <Button
                label="Edit block"
                icon="pencil"
                variant="secondary"
                onPress={() => router.dismissTo(`/pages/${pageId}?block=${blockId}`)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
