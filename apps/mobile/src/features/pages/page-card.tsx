import type { PageSummary } from "@fingerpost/contract/routes/pages";
import { Card, Row, Stack, Text, Trend } from "@fingerpost/ui";
import type { ReactNode } from "react";

import { countDone, STEPS } from "../checklist/steps";
import { PageIdentity } from "./page-identity";
import { useOpenPage } from "./recent-pages";
import { useDeviceCopy } from "./use-device-copy";

export function PageCard({ summary }: { summary: PageSummary }): ReactNode {
  const page = useDeviceCopy(summary);
  const openPage = useOpenPage();
  const { viewsToday, trend } = summary;
  const done = countDone(page.checklist);
  const isStarting =
    page.role === "owner" && done < STEPS.length && !trend.some((views) => views > 0);
  return (
    <Card onPress={() => openPage(page.id)}>
      <PageIdentity page={page} />
      <Row justify="between" align="end" gap="md">
        <Stack>
          <Text variant="title">{viewsToday.toLocaleString("en")}</Text>
          <Text variant="caption" tone="muted">
            {viewsToday === 1 ? "visit today" : "visits today"}
          </Text>
        </Stack>
        {isStarting ? (
          <Text variant="caption" tone="muted">{`${done} of ${STEPS.length} steps done`}</Text>
        ) : (
          <Trend values={trend} />
        )}
      </Row>
    </Card>
  );
}
