import { useIsFocused } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { Platform, View, type ViewStyle } from "react-native";

// A browser would let the keyboard reach a screen that lies behind another. Unlike `display`, this
// keeps its lists measured and scrolled.
const BEHIND = Platform.select({ web: { visibility: "hidden" } as ViewStyle });

export function Scene({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return <View style={[{ flex: 1 }, !isFocused && BEHIND]}>{children}</View>;
}

export function renderScene({ children }: { children: ReactNode }): ReactElement {
  return <Scene>{children}</Scene>;
}
