import { useReducedMotion, useTheme } from "@fingerpost/ui";
import { DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { Platform } from "react-native";

import { UnlessGone } from "../page-frame/unless-gone";
import { Scene } from "./scene";

// In a browser any other presentation takes a covered screen out of the layout. Its list would then
// measure each row as empty, and draw them all.
const presentation = Platform.select({ web: "transparentModal" as const });

interface ScreenProps {
  route: { name: string; params?: { id?: string } };
  children: ReactNode;
}

function renderScreen({ route, children }: ScreenProps): ReactElement {
  const pageId = route.name.startsWith("pages/") && route.params?.id;
  return <Scene>{pageId ? <UnlessGone pageId={pageId}>{children}</UnlessGone> : children}</Scene>;
}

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
        screenLayout={renderScreen}
        screenOptions={{
          headerShown: false,
          presentation,
          animation: still ? "none" : animation,
          // From iOS 26 a swipe anywhere would go back, also one that moves a slider.
          fullScreenGestureEnabled: false,
        }}
      />
    </ThemeProvider>
  );
}
