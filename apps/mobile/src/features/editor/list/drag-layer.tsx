import { countOf } from "@fingerpost/rules/text";
import { listPadding, makeStyles, Pill, radius, space } from "@fingerpost/ui";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { ROW_GAP_PT, SETTLE } from "./geometry";
import type { Carried } from "./use-carrying";

const LIFTED_SCALE = 1.025;

interface CardProps {
  carried: Carried;
  y: SharedValue<number>;
  children: ReactNode;
}

/** The copy of a row that follows the finger. */
export function CarriedCard({ carried: { ids, isHeld }, y, children }: CardProps): ReactNode {
  const styles = useStyles();
  const scale = useSharedValue(1);
  useEffect(() => scale.set(withTiming(isHeld ? LIFTED_SCALE : 1, SETTLE)), [isHeld, scale]);
  const following = useAnimatedStyle(() => ({
    transform: [{ translateY: y.get() }, { scale: scale.get() }],
  }));

  return (
    <Animated.View aria-hidden testID="carried-row" style={[styles.card, following]}>
      {children}
      {ids.length > 1 && (
        <View style={styles.count}>
          <Pill tone="accent" icon="square-stack" label={countOf(ids.length, "block")} />
        </View>
      )}
    </Animated.View>
  );
}

/** Marks where the carried row would land. It hangs from the foot of the list's header. */
export function LandingPlace({
  gap,
  pitch,
}: {
  gap: SharedValue<number>;
  pitch: number;
}): ReactNode {
  const styles = useStyles();
  const placed = useAnimatedStyle(() => ({ transform: [{ translateY: gap.get() * pitch }] }));
  return (
    <View>
      <Animated.View
        testID="landing-place"
        style={[styles.landing, { height: pitch - ROW_GAP_PT }, placed]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  card: {
    position: "absolute",
    top: 0,
    left: listPadding.paddingHorizontal,
    right: listPadding.paddingHorizontal,
    borderRadius: radius.card,
    boxShadow: shadows.lifted,
    pointerEvents: "none",
  },
  count: { position: "absolute", top: -space.md, right: space.lg },
  landing: {
    position: "absolute",
    width: "100%",
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.accent,
    borderRadius: radius.card,
    backgroundColor: colors.accentWash,
  },
}));
