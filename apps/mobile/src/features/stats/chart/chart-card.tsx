import { countOf } from "@fingerpost/rules/text";
import { Card, IconButton, radius, Row, space, Stack, Text, useTheme } from "@fingerpost/ui";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { dayAndDate } from "../wording";
import { DayTable } from "./day-table";
import { Plot, type Plotted, SERIES_COLORS } from "./plot";

/** Figures by day, as bars to scrub or as a table. The readout doubles as the legend. */
export function ChartCard({ title, ...plotted }: Plotted & { title: string }): ReactNode {
  const { colors } = useTheme();
  const [pickedDate, setPickedDate] = useState<string>();
  const [isTable, setTable] = useState(false);
  const { days, series } = plotted;
  const day = days.find(({ date }) => date === pickedDate) ?? days.at(-1);
  if (!day) return null;

  const counts = { views: countOf(day.views, "view"), taps: countOf(day.taps, "tap") };
  const when = day === days.at(-1) ? "Today" : dayAndDate(day.date);
  const label = `${title} by day`;

  return (
    <Card label={label}>
      <Row align="start">
        <Stack grow gap="xs">
          <Text variant="label" heading={2}>
            {title}
          </Text>
          <Row gap="sm" wrap>
            <Text variant="caption" tone="muted">
              {when}
            </Text>
            {series.map((name) => (
              <Row key={name} gap="xs">
                <View style={[styles.key, { backgroundColor: colors[SERIES_COLORS[name]] }]} />
                <Text variant="caption">{counts[name]}</Text>
              </Row>
            ))}
          </Row>
        </Stack>
        <IconButton
          tone="muted"
          icon={isTable ? "chart-column" : "table"}
          label={isTable ? "Show as a chart" : "Show as a table"}
          onPress={() => setTable(!isTable)}
        />
      </Row>
      {isTable ? (
        <DayTable label={label} days={days} />
      ) : (
        <Plot
          {...plotted}
          label="Day"
          readout={`${when}: ${counts.views}, ${counts.taps}`}
          index={days.indexOf(day)}
          onChange={(index) => setPickedDate(days[index]?.date)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  key: { width: space.sm, height: space.sm, borderRadius: radius.full },
});
