import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button, type Action } from "../controls/button";
import type { IconName } from "../icons";
import { Stack } from "../layout/stack";
import { useTheme } from "../theme/theme";
import { radius, space } from "../theme/tokens";
import { inkOn, washColor, type Tone } from "../theme/tone";
import { Icon } from "./icon";
import { Text } from "./text";

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  children?: ReactNode;
};

export function EmptyState({
  icon,
  title,
  message,
  tone = "accent",
  action,
  children,
}: EmptyStateProps): ReactNode {
  const backgroundColor = washColor(useTheme(), tone);
  return (
    <View style={styles.state}>
      <View style={[styles.badge, { backgroundColor }]}>
        <Icon name={icon} size="xl" tone={inkOn(tone)} />
      </View>
      <View style={styles.words}>
        <Text variant="heading" align="center" heading={2}>
          {title}
        </Text>
        {!!message && (
          <Text variant="label" weight="regular" tone="muted" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} />}
      {!!children && <Stack gap="sm">{children}</Stack>}
    </View>
  );
}

type ErrorStateProps = { title?: string; message: string; onRetry?: () => void };

export function ErrorState({
  title = "That didn't load",
  message,
  onRetry,
}: ErrorStateProps): ReactNode {
  return (
    <EmptyState icon="circle-alert" tone="danger" title={title} message={message}>
      {onRetry && (
        <Button variant="secondary" icon="refresh-cw" label="Try again" onPress={onRetry} />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  badge: { padding: space.lg, borderRadius: radius.sheet },
  words: { gap: space.xs, width: "100%", maxWidth: 340 },
});
