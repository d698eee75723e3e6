import { Icon, Row, Stack, Text, useTheme } from "@fingerpost/ui";
import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { useOnline } from "../../lib/online";

export function OfflineNotice({ children }: { children: ReactNode }): ReactNode {
  const online = useOnline();
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  // The notice clears the status bar, so the screens below it need not.
  const insetsBelow = useMemo(() => (online ? insets : { ...insets, top: 0 }), [online, insets]);

  return (
    <Stack grow>
      {!online && (
        <View role="alert" style={{ paddingTop: insets.top, backgroundColor: colors.warningWash }}>
          <Row gap="sm" justify="center" paddingX="lg" paddingY="sm">
            <Icon name="wifi-off" size="sm" tone="warning" />
            <Text variant="caption" weight="semibold" tone="warning">
              Offline – changes will sync
            </Text>
          </Row>
        </View>
      )}
      <SafeAreaInsetsContext value={insetsBelow}>{children}</SafeAreaInsetsContext>
    </Stack>
  );
}
