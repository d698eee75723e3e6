import type { MoveResult } from "@fingerpost/contract/routes/stats";
import { makeStyles, space, Text } from "@fingerpost/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ordinal } from "../wording";

interface Props {
  dates: string[];
  /** Newest first. */
  moves: MoveResult[];
}

/** A line at each day with a move. Only the latest is named, since names would run together. */
export function MoveMarks({ dates, moves }: Props): ReactNode {
  const styles = useStyles();
  const [latest] = moves;
  if (!latest) return null;
  const percentAt = (date: string): number => (dates.indexOf(date) * 100) / dates.length;
  const named = percentAt(latest.date);

  return (
    <>
      {[...new Set(moves.map(({ date }) => date))].map((date) => (
        <View key={date} style={[styles.line, { left: `${percentAt(date)}%` }]} />
      ))}
      <View
        style={[styles.name, named > 50 ? { right: `${100 - named}%` } : { left: `${named}%` }]}
      >
        <Text variant="micro" weight="semibold">
          Moved to {ordinal(latest.to)}
        </Text>
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: { position: "absolute", top: -space.lg, bottom: 0, width: 1, backgroundColor: colors.text },
  name: { position: "absolute", top: -space.lg, paddingHorizontal: space.xs },
}));
