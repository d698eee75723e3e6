import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, Easing, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { create } from "zustand";
import { Button, type Action } from "../controls/button";
import { TONE_ICONS } from "../display/banner";
import { Icon } from "../display/icon";
import { Text } from "../display/text";
import { Stack } from "../layout/stack";
import { useReducedMotion } from "../platform/use-reduced-motion";
import { makeStyles, oppositeOf, ThemeContext, useTheme } from "../theme/theme";
import { DURATION_MS, radius, space } from "../theme/tokens";

const SHOWN_MS = { plain: 4000, withAction: 8000 };
const CLEAR_OF_FOOTER_PT = 140;
const SLIDE = {
  type: "timing",
  duration: DURATION_MS.base,
  easing: Easing.out(Easing.cubic),
} as const;
const APPEAR = { type: "timing", duration: 0 } as const;

type Notice = { message: string; tone?: "success" | "danger"; action?: Action };

// Kept outside the host, so that a toast outlives the sheet in which it appeared.
const useToast = create<{ notice: Notice | null; endsAt: number }>(() => ({
  notice: null,
  endsAt: 0,
}));

export function toast(message: string, options: Omit<Notice, "message"> = {}): void {
  const endsAt = Date.now() + SHOWN_MS[options.action ? "withAction" : "plain"];
  useToast.setState({ notice: { message, ...options }, endsAt });
  AccessibilityInfo.announceForAccessibility(message);
}

export function dismissToast(): void {
  useToast.setState({ notice: null });
}

const config: ToastConfig = {
  notice: ({ isVisible, props }) => isVisible && <ToastCard {...(props as Notice)} />,
};

export function ToastHost({ position }: { position: "top" | "bottom" }): ReactNode {
  const insets = useSafeAreaInsets();
  const animation = useReducedMotion() ? APPEAR : SLIDE;
  const { notice, endsAt } = useToast();

  useEffect(() => {
    if (!notice) return;
    Toast.show({
      props: notice,
      visibilityTime: endsAt - Date.now(),
      onHide: () => useToast.setState({ notice: null }),
    });
  }, [notice, endsAt]);

  return (
    <ThemeContext value={oppositeOf(useTheme())}>
      <Toast
        config={config}
        type="notice"
        animationConfig={animation}
        position={position}
        topOffset={insets.top + space.sm}
        bottomOffset={insets.bottom + CLEAR_OF_FOOTER_PT}
      />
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
          cancelable={false}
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
