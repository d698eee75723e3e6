import type { RecentMove } from "@fingerpost/contract/routes/stats";
import { Card, Icon, Row, Stack, Tappable, Text } from "@fingerpost/ui";
import type { ReactNode } from "react";

import { LongList } from "./long-list";
import { tappedShare, Verdict } from "./move-card";
import { ordinal, shortDate } from "./wording";

const SHOWN_AT_FIRST = 2;

interface Props {
  moves: RecentMove[];
  onOpen(blockId: string): void;
}

export function RecentMoves({ moves, onOpen }: Props): ReactNode {
  if (moves.length === 0) return null;
  return (
    <Card label="Recent moves" gap="xs">
      <Text variant="label" heading={2}>
        Recent moves
      </Text>
      <LongList items={moves} first={SHOWN_AT_FIRST}>
        {(move) => (
          <Tappable key={move.id} onPress={() => onOpen(move.blockId)}>
            <Row gap="sm" paddingY="sm" align="start">
              <Icon name={move.to < move.from ? "arrow-up" : "arrow-down"} tone="accent" />
              <Stack grow gap="xs">
                <Row gap="sm" align="baseline">
                  <Text variant="label" lines={2} grow>
                    {move.title}
                  </Text>
                  <Text variant="caption" tone="muted">
                    {shortDate(move.date)}
                  </Text>
                </Row>
                <Text variant="caption" tone="muted">
                  From {ordinal(move.from)} to {ordinal(move.to)} ·{" "}
                  {move.after.views > 0
                    ? `tapped ${tappedShare(move.before)} → ${tappedShare(move.after)}`
                    : "no views since"}
                </Text>
                <Verdict move={move} />
              </Stack>
            </Row>
          </Tappable>
        )}
      </LongList>
    </Card>
  );
}
