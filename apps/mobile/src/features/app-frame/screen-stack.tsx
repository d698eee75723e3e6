import { useReducedMotion, useTheme } from "@fingerpost/ui";
import { DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { type ReactNode, useMemo } from "react";
import { Platform } from "react-native";

import { renderScene } from "./scene";

// In a browser any other presentation takes a covered screen out of the layout. Its list would then
// measure each row as empty, and draw them all.
const presentation = Platform.select({ web: "transparentModal" as const });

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
      <Stack
        screenLayout={renderScene}
        screenOptions={{ headerShown: false, presentation, animation: still ? "none" : animation }}
      />
    </ThemeProvider>
  );
}
