import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { create } from "zustand";
import { Button, type Action } from "../controls/button";
import { TONE_ICONS } from "../display/banner";
import { Icon } from "../display/icon";
import { Text } from "../display/text";
import { Stack } from "../layout/stack";
import { makeStyles, oppositeOf, ThemeContext, useTheme } from "../theme/theme";
import { radius, space } from "../theme/tokens";

const SHOWN_MS = { plain: 4000, withAction: 8000 };
const CLEAR_OF_FOOTER_PT = 140;

type Notice = { message: string; tone?: "success" | "danger"; action?: Action };

// Kept outside the host, so that a toast outlives the sheet in which it appeared.
const useToast = create<{ notice: Notice | null }>(() => ({ notice: null }));

export function toast(message: string, options: Omit<Notice, "message"> = {}): void {
  useToast.setState({ notice: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
}

const config: ToastConfig = {
  notice: ({ isVisible, props }) => isVisible && <ToastCard {...(props as Notice)} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const { notice } = useToast();

  useEffect(() => {
    if (!notice) return;
    Toast.show({
      type: "notice",
      props: notice,
      visibilityTime: SHOWN_MS[notice.action ? "withAction" : "plain"],
      onHide: () => useToast.setState({ notice: null }),
    });
  }, [notice]);

  return (
    <ThemeContext value={oppositeOf(useTheme())}>
      <Toast config={config} position="bottom" bottomOffset={insets.bottom + CLEAR_OF_FOOTER_PT} />
    </ThemeContext>
  );
}

function ToastCard({ message, tone, action }: Notice): ReactNode {
  return (
    <View role="alert" style={useStyles().card}>
      {tone && <Icon name={TONE_ICONS[tone]} tone={tone} />}
      <Stack shrink paddingX="sm" paddingY="md">
        <Text variant="label" weight="regular" lines={4}>
          {message}
        </Text>
      </Stack>
      {action && (
        <Button
          variant="quiet"
          size="sm"
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "92%",
    minHeight: 48,
    paddingStart: space.md,
    paddingEnd: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.card,
    boxShadow: "0 6px 20px rgba(0, 0, 0, 0.25)",
  },
}));
