import type { MoveResult } from "@fingerpost/contract/routes/stats";
import { shiftDay } from "@fingerpost/rules/stats/days";
import { MOVE_WINDOW_DAYS, type Sample } from "@fingerpost/rules/stats/moves";
import { formatRate, percentage } from "@fingerpost/rules/stats/rates";
import { countOf } from "@fingerpost/rules/text";
import { Card, Icon, Pill, Row, Stack, Text } from "@fingerpost/ui";
import type { ReactNode } from "react";

import { figure, ordinal, shortDate } from "./wording";

const VERDICT_PILLS = {
  more: { tone: "success", label: "Tapped more since the move" },
  fewer: { tone: "danger", label: "Tapped less since the move" },
  unclear: { tone: "neutral", label: "No clear change since the move" },
} as const;

export function Verdict({ move: { verdict, date } }: { move: MoveResult }): ReactNode {
  const due = shortDate(shiftDay(date, MOVE_WINDOW_DAYS));
  return (
    <Row>
      {verdict ? (
        <Pill {...VERDICT_PILLS[verdict]} />
      ) : (
        <Pill tone="accent" icon="clock" label={`Verdict on ${due}`} />
      )}
    </Row>
  );
}

export function tappedShare({ tapped, views }: Sample): string {
  return views > 0 ? formatRate(percentage(tapped, views)) : "–";
}

function Side({ name, sample }: { name: string; sample: Sample }): ReactNode {
  const { tapped, views } = sample;
  return (
    <Stack grow accessible>
      <Text variant="caption" tone="muted">
        {name}
      </Text>
      <Text variant="title">{tappedShare(sample)}</Text>
      <Text variant="caption" tone="muted">
        {views > 0 ? `${figure(tapped)} of ${countOf(views, "view")}` : "No views"}
      </Text>
    </Stack>
  );
}

export function MoveCard({ move }: { move: MoveResult }): ReactNode {
  const title = `Moved from ${ordinal(move.from)} to ${ordinal(move.to)}`;
  return (
    <Card label={title}>
      <Row gap="sm">
        <Icon name={move.to < move.from ? "arrow-up" : "arrow-down"} tone="accent" />
        <Text variant="label" heading={2} grow>
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {shortDate(move.date)}
        </Text>
      </Row>
      <Row gap="lg">
        <Side name="Before" sample={move.before} />
        <Icon name="arrow-right" tone="muted" />
        <Side name="After" sample={move.after} />
      </Row>
      <Verdict move={move} />
    </Card>
  );
}
