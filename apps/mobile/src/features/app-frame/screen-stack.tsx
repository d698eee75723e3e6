import { useReducedMotion, useTheme } from "@fingerpost/ui";
import { DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { type ReactNode, useMemo } from "react";

/** Screens draw their own headers, so the navigator lends only its background and transitions. */
export function ScreenStack({ animation }: { animation?: "fade" }): ReactNode {
  const { dark, colors } = useTheme();
  const still = useReducedMotion();
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.page } }),
    [dark, colors.page],
  );
  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={{ headerShown: false, animation: still ? "none" : animation }} />
    </ThemeProvider>
  );
}
