import { useEffect, useState, type ReactNode } from "react";
import { ActivityIndicator, Animated, View } from "react-native";
import { ease } from "../platform/ease";
import { useReducedMotion } from "../platform/use-reduced-motion";
import { makeStyles, useTheme } from "../theme/theme";
import { radius, space } from "../theme/tokens";
import { inkColor, type Ink } from "../theme/tone";

const PULSE_MS = 800;
const HEIGHT_PT = { line: 16, row: 64, card: 136, chart: 200 };

type SkeletonProps = { shape?: keyof typeof HEIGHT_PT; count?: number };

export function Skeleton({ shape = "row", count = 1 }: SkeletonProps): ReactNode {
  const styles = useStyles();
  const reducedMotion = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (reducedMotion) return undefined;
    const pulse = Animated.loop(
      Animated.sequence([ease(opacity, 0.5, PULSE_MS), ease(opacity, 1, PULSE_MS)]),
    );
    pulse.start();
    return () => pulse.stop();
  }, [opacity, reducedMotion]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.shapes, { opacity }]}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.shape, { height: HEIGHT_PT[shape] }]} />
      ))}
    </Animated.View>
  );
}

type SpinnerProps = { label?: string; tone?: Ink };

export function Spinner({ label = "Loading", tone = "accent" }: SpinnerProps): ReactNode {
  return <ActivityIndicator aria-label={label} color={inkColor(useTheme(), tone)} />;
}

const useStyles = makeStyles(({ colors }) => ({
  shapes: { gap: space.sm },
  shape: { borderRadius: radius.card, backgroundColor: colors.recessed },
}));
