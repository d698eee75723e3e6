import { ErrorState, Screen, UiProvider } from "@fingerpost/ui";
import { reloadAppAsync } from "expo";
import * as SplashScreen from "expo-splash-screen";
import type { ReactNode } from "react";

/** Takes the root layout's place, so it brings its own provider. */
export function CrashScreen(): ReactNode {
  return (
    <UiProvider onReady={SplashScreen.hide}>
      <Screen centered>
        <ErrorState
          title="Fingerpost ran into a problem"
          message="The changes you saved are safe."
          onRetry={() => void reloadAppAsync()}
        />
      </Screen>
    </UiProvider>
  );
}
