import type { PageStats } from "@fingerpost/contract/routes/stats";
import { Divider, Row, Stack, Text } from "@fingerpost/ui";
import type { ReactNode } from "react";

import { dayAndDate, figure } from "../wording";

function TableRow({ cells, isHeader }: { cells: string[]; isHeader?: boolean }): ReactNode {
  return (
    <Row accessible role="row" paddingY="xs">
      {cells.map((cell, column) => (
        <Stack key={column} grow role={isHeader ? "columnheader" : "cell"}>
          <Text
            variant="caption"
            tone={isHeader ? "muted" : "default"}
            align={column === 0 ? "start" : "end"}
          >
            {cell}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

export function DayTable({ label, days }: { label: string; days: PageStats["days"] }): ReactNode {
  return (
    <Stack role="table" aria-label={label}>
      <TableRow isHeader cells={["Day", "Views", "Taps"]} />
      <Divider />
      {[...days].reverse().map(({ date, views, taps }) => (
        <TableRow key={date} cells={[dayAndDate(date), figure(views), figure(taps)]} />
      ))}
    </Stack>
  );
}
