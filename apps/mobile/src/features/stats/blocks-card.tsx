import type { BlockRow } from "@fingerpost/contract/routes/stats";
import { holdingWords, searchable } from "@fingerpost/rules/search";
import { Card, Row, SearchField, Segmented, Stack, Tappable, Text } from "@fingerpost/ui";
import { type ReactNode, useState } from "react";

import { LongList } from "./long-list";
import { ShareRow } from "./share-row";
import { STATE_LABELS } from "./wording";

const SHOWN_AT_FIRST = 20;

const ORDERS = [
  { value: "taps", label: "Most tapped" },
  { value: "page", label: "Page order" },
];

interface Props {
  blocks: BlockRow[];
  onOpen(blockId: string): void;
}

export function BlocksCard({ blocks, onOpen }: Props): ReactNode {
  const [order, setOrder] = useState("taps");
  const [search, setSearch] = useState("");
  const byTaps = [...blocks].sort((a, b) => b.taps - a.taps);
  const most = byTaps[0]?.taps ?? 0;
  const found = holdingWords(order === "taps" ? byTaps : blocks, search, ({ title }) =>
    searchable(title),
  );

  return (
    <Card label="Blocks" gap="xs">
      <Row justify="between" gap="sm" wrap>
        <Text variant="label" heading={2}>
          Blocks
        </Text>
        {blocks.length > 1 && (
          <Segmented compact label="Order" options={ORDERS} value={order} onChange={setOrder} />
        )}
      </Row>
      {(blocks.length > SHOWN_AT_FIRST || search !== "") && (
        <Stack paddingY="xs">
          <SearchField label="Find a block" value={search} onChangeText={setSearch} />
        </Stack>
      )}
      {found.length > 0 ? (
        <Text variant="micro" tone="muted" align="end">
          Taps · click-through
        </Text>
      ) : (
        <Text tone="muted">
          {search ? "No blocks match." : "Add a link, and its taps will show here."}
        </Text>
      )}
      <LongList items={found} first={SHOWN_AT_FIRST}>
        {(block) => (
          <Tappable key={block.blockId} onPress={() => onOpen(block.blockId)}>
            <ShareRow
              name={block.title}
              tag={STATE_LABELS[block.state]}
              count={block.taps}
              rate={block.clickThroughRate}
              most={most}
            />
          </Tappable>
        )}
      </LongList>
    </Card>
  );
}
