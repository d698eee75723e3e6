import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../controls/icon-button";
import { Text } from "../display/text";
import { space } from "../theme/tokens";
import { Row, Stack } from "./stack";

export type HeaderProps = {
  title?: string;
  subtitle?: string;
  large?: boolean;
  onBack?: () => void;
  leading?: ReactNode;
  actions?: ReactNode;
};

export function Header({
  title,
  subtitle,
  large,
  onBack,
  leading,
  actions,
}: HeaderProps): ReactNode {
  if (!title && !onBack && !leading && !actions) return null;
  return (
    <View style={[styles.header, onBack && styles.withBack]}>
      {onBack && <IconButton icon="chevron-left" label="Back" tone="accent" onPress={onBack} />}
      <Row grow gap="md">
        {leading}
        <Stack grow>
          {!!title && (
            <Text variant={large ? "title" : "heading"} heading={1} lines={1}>
              {title}
            </Text>
          )}
          {!!subtitle && (
            <Text variant="caption" tone="muted" lines={1}>
              {subtitle}
            </Text>
          )}
        </Stack>
      </Row>
      <Row>{actions}</Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 64,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
  },
  withBack: { paddingStart: space.xs },
});
