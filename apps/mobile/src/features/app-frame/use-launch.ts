import { focusManager } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { watchNetwork } from "../../lib/online";
import { restoreServerClock } from "../../lib/server-clock";
import { restoreSession } from "../../lib/session";
import { onStoredSessionChange } from "../../lib/stored-session";
import { restoreWantedAddress } from "./wanted-address";

function watchFocus(): () => void {
  const subscription = AppState.addEventListener("change", (state) =>
    focusManager.setFocused(state === "active"),
  );
  return () => subscription.remove();
}

/** Follows the device, and is true once what the last run stored has been read. */
export function useLaunch(): boolean {
  const [restored, setRestored] = useState(false);
  useEffect(watchNetwork, []);
  useEffect(watchFocus, []);
  useEffect(() => onStoredSessionChange(restoreSession), []);
  useEffect(() => {
    void Promise.allSettled([restoreSession(), restoreServerClock(), restoreWantedAddress()]).then(
      () => setRestored(true),
    );
  }, []);
  return restored;
}
