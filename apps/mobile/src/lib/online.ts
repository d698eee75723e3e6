import { onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { useSyncExternalStore } from "react";

// A server on the local network answers without the internet, so only the connection counts.
function noteNetwork({ isConnected }: NetworkState): void {
  onlineManager.setOnline(isConnected !== false);
}

export function watchNetwork(): () => void {
  void getNetworkStateAsync().then(noteNetwork);
  const subscription = addNetworkStateListener(noteNetwork);
  return () => subscription.remove();
}

export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
