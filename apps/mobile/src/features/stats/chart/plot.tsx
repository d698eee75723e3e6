import type { MoveResult, PageStats } from "@fingerpost/contract/routes/stats";
import { makeStyles, Row, space, Stack, Text, useTheme } from "@fingerpost/ui";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { useSkia } from "../../skia/use-skia";
import { shortDate } from "../wording";
import { barShape, PLOT_HEIGHT_PT } from "./bars";
import { MoveMarks } from "./move-marks";
import { PlainBars } from "./plain-bars";
import { Scrubber } from "./scrubber";

const AXIS_STOPS = [0, 1 / 3, 2 / 3, 1];
/** A day with anything at all shows a bar. */
const LEAST_HEIGHT = 0.02;

export const SERIES_COLORS = { views: "accentSoft", taps: "accent" } as const;

export interface Plotted {
  days: PageStats["days"];
  series: (keyof typeof SERIES_COLORS)[];
  moves?: MoveResult[];
}

interface Props extends Plotted {
  label: string;
  readout: string;
  index: number;
  onChange(index: number): void;
}

export function Plot({ days, series, moves = [], ...scrubbing }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const skia = useSkia();

  const dates = days.map(({ date }) => date);
  const most = Math.max(...days.flatMap((day) => series.map((name) => day[name])));
  const slot = width / days.length;
  const layers = series.map((name, layer) => ({
    ...barShape(slot, layer),
    name,
    color: colors[SERIES_COLORS[name]],
    heights: days.map((day) => day[name] && Math.max(LEAST_HEIGHT, day[name] / most)),
  }));

  return (
    <Stack gap="xs">
      <View
        style={[styles.plot, moves.length > 0 && styles.belowMark]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View style={[styles.picked, { width: slot, left: slot * scrubbing.index }]} />
        {skia && width > 0 ? <skia.SkiaBars layers={layers} /> : <PlainBars layers={layers} />}
        <MoveMarks dates={dates} moves={moves} />
        <Scrubber {...scrubbing} count={days.length} />
      </View>
      <Row justify="between" aria-hidden>
        {AXIS_STOPS.flatMap((stop) => dates[Math.round(stop * (dates.length - 1))] ?? []).map(
          (date) => (
            <Text key={date} variant="micro" tone="muted">
              {shortDate(date)}
            </Text>
          ),
        )}
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  plot: { height: PLOT_HEIGHT_PT, borderBottomWidth: 1, borderColor: colors.border },
  belowMark: { marginTop: space.lg },
  picked: {
    position: "absolute",
    top: 0,
    bottom: -space.xs,
    backgroundColor: colors.recessed,
    borderBottomWidth: 2,
    borderColor: colors.text,
  },
}));
