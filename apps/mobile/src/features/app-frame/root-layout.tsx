import { UiProvider } from "@fingerpost/ui";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { ApiProvider } from "../../lib/api";
import { ScreenStack } from "./screen-stack";
import { useLaunch } from "./use-launch";

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactNode {
  if (!useLaunch()) return null;
  return (
    <GestureHandlerRootView>
      <StatusBar />
      <UiProvider onReady={SplashScreen.hide}>
        <ApiProvider>
          <ScreenStack animation="fade" />
        </ApiProvider>
      </UiProvider>
    </GestureHandlerRootView>
  );
}
