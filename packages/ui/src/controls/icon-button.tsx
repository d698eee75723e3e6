import type { ReactNode } from "react";
import { Icon } from "../display/icon";
import type { IconName } from "../icons";
import { makeStyles } from "../theme/theme";
import { radius, TOUCH_PT } from "../theme/tokens";
import type { Ink } from "../theme/tone";
import { Tappable } from "./tappable";

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Ink;
  size?: "md" | "lg";
  disabled?: boolean;
  testID?: string;
};

export function IconButton({
  icon,
  label,
  tone = "muted",
  size = tone === "accent" ? "lg" : "md",
  ...tappable
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable {...tappable} aria-label={label} style={styles.button} hoverStyle={styles.hover}>
      <Icon name={icon} size={size} tone={tappable.disabled ? "muted" : tone} />
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    width: TOUCH_PT,
    height: TOUCH_PT,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    outlineOffset: -3,
  },
  hover: { backgroundColor: colors.recessed },
}));
