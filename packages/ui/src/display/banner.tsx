import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button, type Action } from "../controls/button";
import { IconButton } from "../controls/icon-button";
import type { IconName } from "../icons";
import { Stack } from "../layout/stack";
import { useSpoken } from "../platform/use-spoken";
import { useTheme } from "../theme/theme";
import { radius, space } from "../theme/tokens";
import { inkOn, washColor, type Tone } from "../theme/tone";
import { Icon } from "./icon";
import { Text } from "./text";

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: "info",
  accent: "info",
  success: "circle-check",
  warning: "triangle-alert",
  danger: "circle-alert",
};

type BannerProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action & { loading?: boolean; disabled?: boolean };
  onDismiss?: () => void;
};

export function Banner({
  message,
  title,
  tone = "neutral",
  icon = TONE_ICONS[tone],
  action,
  onDismiss,
}: BannerProps): ReactNode {
  const backgroundColor = washColor(useTheme(), tone);
  useSpoken(tone === "danger" ? message : null);
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon name={icon} tone={inkOn(tone)} />
      <Stack grow paddingX="sm" paddingY="md">
        {!!title && <Text variant="label">{title}</Text>}
        <Text variant={title ? "caption" : "label"} weight="regular">
          {message}
        </Text>
      </Stack>
      {action && <Button variant="quiet" size="sm" {...action} />}
      {onDismiss && <IconButton icon="x" label="Dismiss" onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    paddingStart: space.md,
    paddingEnd: space.xs,
    borderRadius: radius.control,
  },
});
