import {
  Checkbox,
  Icon,
  IconButton,
  IconTile,
  makeStyles,
  radius,
  space,
  Stack,
  Switch,
  Tappable,
  Text,
  TOUCH_PT,
} from "@fingerpost/ui";
import type { ReactNode } from "react";
import { Platform, View, type ViewStyle } from "react-native";

import type { RowLook } from "../row-look";
import { STEPS } from "../steps";
import type { RowActions } from "./row-actions";
import { RowPicture } from "./row-picture";

const SPOKEN_ACTIONS = [
  ...STEPS.map(({ to, label }) => ({ name: to, label })),
  { name: "delete", label: "Delete" },
];

export interface RowCardProps extends RowLook {
  id: string;
  height: number;
  /** Null unless blocks are being selected. */
  isSelected: boolean | null;
  /** A card that is being carried or swiped takes no presses. */
  actions: RowActions | null;
}

export function RowCard({ id, height, isSelected, actions, ...look }: RowCardProps): ReactNode {
  const styles = useStyles();
  const { title, detail, picture, isFolded } = look;
  const icon = isFolded === null && look.icon;
  const toggle = (): void => actions?.toggleSelected(id);

  function onSpokenAction(name: string): void {
    const step = STEPS.find(({ to }) => to === name);
    if (step) actions?.step(id, step.to);
    else if (name === "delete") actions?.remove(id);
  }

  return (
    <View
      style={[
        styles.card,
        look.isHeading && styles.heading,
        isSelected && styles.selected,
        { height },
      ]}
    >
      <Tappable
        still
        testID="block-handle"
        aria-label={`Reorder ${title}`}
        onPress={() => actions?.openMove(id)}
        style={styles.handle}
      >
        <Icon name="grip-vertical" tone="muted" />
      </Tappable>
      {isFolded !== null && (
        <Tappable
          aria-label={`${isFolded ? "Unfold" : "Fold"} ${title}`}
          onPress={() => actions?.setFolded(id, !isFolded)}
          style={styles.fold}
        >
          <IconTile name={isFolded ? "chevron-right" : "chevron-down"} tone="accent" />
        </Tappable>
      )}
      <Tappable
        aria-label={`${title}, ${detail}`}
        accessibilityActions={SPOKEN_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => onSpokenAction(nativeEvent.actionName)}
        onPress={isSelected === null ? () => actions?.edit(id) : toggle}
        onLongPress={() => actions?.selectThrough(id)}
        style={styles.body}
      >
        {icon && picture && <RowPicture address={picture} icon={icon} />}
        {icon && !picture && <IconTile name={icon} tone={look.isHeading ? "accent" : "neutral"} />}
        <Stack grow>
          <Text
            testID="block-title"
            variant="label"
            tone={look.isShown ? "default" : "muted"}
            lines={look.titleLines}
            tight
          >
            {title}
          </Text>
          <Text variant="caption" tone={look.needsAttention ? "warning" : "muted"} lines={1}>
            {detail}
          </Text>
        </Stack>
      </Tappable>
      {isSelected === null ? (
        <>
          {!isFolded && (
            <Switch
              label={`Show ${title}`}
              value={!look.isHidden}
              onChange={(isOn) => actions?.setHidden(id, !isOn)}
            />
          )}
          <IconButton
            icon="ellipsis-vertical"
            label={`More for ${title}`}
            onPress={() => actions?.openMenu(id)}
          />
        </>
      ) : (
        <Checkbox hideLabel label={`Select ${title}`} checked={isSelected} onChange={toggle} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  heading: { backgroundColor: colors.recessed },
  fold: {
    width: TOUCH_PT + space.xs,
    alignSelf: "stretch",
    justifyContent: "center",
    borderRadius: radius.small,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  handle: {
    width: TOUCH_PT,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card,
    outlineOffset: -space.xs,
    ...Platform.select({ web: { cursor: "grab", touchAction: "none" } as unknown as ViewStyle }),
  },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "stretch",
    gap: space.md,
    paddingEnd: space.sm,
    borderRadius: radius.small,
  },
}));
