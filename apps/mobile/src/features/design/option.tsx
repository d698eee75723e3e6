import { Grid, Icon, makeStyles, radius, space, Tappable, Text } from "@fingerpost/ui";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

const RING_PT = 2;

/** The room that a phone of 390 points leaves for choices. */
const PHONE_ROOM_PT = 366;

interface OptionsProps {
  label: string;
  /** On a phone. More room brings more columns, not larger pictures. */
  columns: number;
  children: ReactNode;
}

export function Options({ label, columns, children }: OptionsProps): ReactNode {
  const [room, setRoom] = useState(PHONE_ROOM_PT);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || room)}
    >
      <Grid columns={Math.max(columns, Math.floor((columns * room) / PHONE_ROOM_PT))} gap="xs">
        {children}
      </Grid>
    </View>
  );
}

interface OptionProps {
  name: string;
  selected: boolean;
  planNeeded?: string;
  /** The picture's width over its height. A round one shows no name. */
  shape: number | "round";
  onPress(): void;
  children: ReactNode;
}

/** One choice, as a picture of it. */
export function Option({
  name,
  selected,
  planNeeded,
  shape,
  onPress,
  children,
}: OptionProps): ReactNode {
  const styles = useStyles();
  const round = shape === "round" && styles.round;
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      aria-label={planNeeded ? `${name}, needs ${planNeeded}` : name}
      onPress={onPress}
      style={styles.option}
    >
      <View style={[styles.ring, round, selected && styles.selected]}>
        <View aria-hidden style={[styles.picture, round || { aspectRatio: shape }]}>
          {children}
          <View style={[styles.edge, round]} />
          {!!planNeeded && (
            <View style={styles.lock}>
              <Icon name="lock" size="sm" />
              <Text variant="micro" weight="semibold">
                {planNeeded}
              </Text>
            </View>
          )}
        </View>
      </View>
      {!round && (
        <Text
          variant="caption"
          align="center"
          tone={selected ? "accent" : "default"}
          weight={selected ? "semibold" : "regular"}
        >
          {name}
        </Text>
      )}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  option: { paddingBottom: space.xs, borderRadius: radius.card },
  ring: {
    padding: RING_PT,
    borderWidth: RING_PT,
    borderColor: "transparent",
    borderRadius: radius.card,
  },
  selected: { borderColor: colors.accent },
  round: { aspectRatio: 1, borderRadius: radius.full },
  picture: {
    overflow: "hidden",
    borderRadius: radius.control,
    backgroundColor: colors.card,
    pointerEvents: "none",
  },
  edge: {
    position: "absolute",
    inset: 0,
    borderWidth: 1,
    borderColor: colors.text,
    borderRadius: radius.control,
    opacity: 0.14,
  },
  lock: {
    position: "absolute",
    top: space.xs,
    end: space.xs,
    flexDirection: "row",
    alignItems: "center",
    gap: RING_PT,
    paddingVertical: RING_PT,
    paddingStart: space.xs,
    paddingEnd: space.sm,
    borderRadius: radius.full,
    backgroundColor: colors.recessed,
  },
}));
