import { Icon, makeStyles, radius, space, Text } from "@fingerpost/ui";
import { memo } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { ROW_GAP_PT } from "./geometry";
import type { RowActions } from "./row-actions";
import { RowCard, type RowCardProps } from "./row-card";
import { useSwipeAway } from "./use-swipe-away";

type Props = RowCardProps & { actions: RowActions };

export const BlockRow = memo(function BlockRow({ actions, ...card }: Props) {
  const styles = useStyles();
  const { gesture, x, isSwiping } = useSwipeAway(card.id, card.isSelected === null, actions.remove);
  const swiped = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }] }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View id={card.id} testID="block-row" style={styles.row}>
        {isSwiping && (
          <View aria-hidden style={styles.beneath}>
            <Icon name="trash-2" tone="danger" />
            <Text variant="label" tone="danger">
              Delete
            </Text>
          </View>
        )}
        <Animated.View style={swiped}>
          <RowCard {...card} actions={isSwiping ? null : actions} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  row: { marginBottom: ROW_GAP_PT },
  beneath: {
    position: "absolute",
    inset: 0,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: space.sm,
    paddingEnd: space.xl,
    borderRadius: radius.card,
    backgroundColor: colors.dangerWash,
  },
}));
