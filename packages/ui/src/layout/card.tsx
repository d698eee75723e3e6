import type { ReactNode } from "react";
import { View } from "react-native";
import { Tappable } from "../controls/tappable";
import { makeStyles, useTheme } from "../theme/theme";
import { radius, space, type Space } from "../theme/tokens";
import { washColor, type Tone } from "../theme/tone";

type CardProps = {
  children: ReactNode;
  padding?: Space;
  gap?: Space;
  tone?: Tone;
  grow?: boolean;
  onPress?: () => void;
  /** What a screen reader calls the card. */
  label?: string;
  testID?: string;
};

export function Card({
  padding = "lg",
  gap = "md",
  tone,
  grow,
  onPress,
  label,
  ...rest
}: CardProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const style = [
    styles.card,
    grow && styles.grow,
    { padding: space[padding], gap: space[gap] },
    tone && { backgroundColor: washColor(theme, tone) },
  ];
  return onPress ? (
    <Tappable
      {...rest}
      aria-label={label}
      onPress={onPress}
      style={style}
      hoverStyle={styles.hover}
    />
  ) : (
    <View {...rest} role={label ? "group" : undefined} aria-label={label} style={style} />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: "hidden",
  },
  grow: { flexGrow: 1 },
  hover: { borderColor: colors.outline },
}));
