import type { PageStats } from "@fingerpost/contract/routes/stats";
import { countChange, formatRate, percentage, rateChange } from "@fingerpost/rules/stats/rates";
import { countOf } from "@fingerpost/rules/text";
import { zoneName } from "@fingerpost/rules/zone-names";
import { Row, Screen, Skeleton, Stat } from "@fingerpost/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { usePage } from "../../lib/edits/use-page";
import { goToPages } from "../../lib/go-back";
import { usePageId } from "../../lib/page-id";
import { QueryView } from "../../lib/query-view";
import { BlocksCard } from "./blocks-card";
import { ChartCard } from "./chart/chart-card";
import { ExportButton } from "./export-button";
import { NoVisits } from "./no-visits";
import { Notes } from "./notes";
import { Origins } from "./origins";
import { usePageStats, useRecentMoves } from "./queries";
import { RangePicker, useRange } from "./range-picker";
import { RecentMoves } from "./recent-moves";
import { figure, OVER_100_PERCENT } from "./wording";

function Totals({ stats: { views, taps, previous } }: { stats: PageStats }): ReactNode {
  const rate = percentage(taps, views);
  const rateBefore = percentage(previous.taps, previous.views);
  return (
    <>
      <Row gap="sm" wrap>
        <Stat
          label="Page views"
          value={figure(views)}
          change={countChange(views, previous.views)}
        />
        <Stat label="Taps" value={figure(taps)} change={countChange(taps, previous.taps)} />
        <Stat
          label="Click-through"
          value={formatRate(rate)}
          change={rateChange(rate, rateBefore, Math.min(views, previous.views))}
        />
      </Row>
      {rate > 100 && <Notes lines={[OVER_100_PERCENT]} />}
    </>
  );
}

function footnotes(
  { allTime, notCounted, days, views, previous }: PageStats,
  timeZone: string,
): string[] {
  const compared =
    countChange(views, previous.views) && `Changes are against the ${days.length} days before. `;
  return [
    `All time: ${countOf(allTime.views, "view")}, ${countOf(allTime.taps, "tap")}`,
    `Not counted: ${countOf(notCounted.bots, "bot")}, ${countOf(notCounted.repeats, "repeat view")}`,
    `${compared ?? ""}Days follow ${zoneName(timeZone)} time.`,
  ];
}

export function StatsScreen(): ReactNode {
  const pageId = usePageId();
  const range = useRange();
  const { data: page } = usePage(pageId);
  const query = usePageStats(pageId, range);
  const moves = useRecentMoves(pageId, range);
  const openBlock = (blockId: string): void =>
    router.push(`/pages/${pageId}/blocks/${blockId}?range=${range}`);

  return (
    <Screen
      title="Stats"
      subtitle={page?.title}
      onBack={goToPages}
      banner={<RangePicker query={query} />}
      actions={page && query.data && <ExportButton slug={page.slug} stats={query.data} />}
    >
      <QueryView query={query} skeleton={<Skeleton shape="chart" count={3} />}>
        {(stats) => (
          <>
            {page && stats.allTime.views === 0 && <NoVisits page={page} />}
            <Totals stats={stats} />
            {stats.allTime.views > 0 && (
              <ChartCard title="Visits" days={stats.days} series={["views", "taps"]} />
            )}
            <RecentMoves moves={moves} onOpen={openBlock} />
            <BlocksCard blocks={stats.blocks} onOpen={openBlock} />
            {page && <Origins page={page} stats={stats} />}
            {page && <Notes lines={footnotes(stats, page.timeZone)} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
