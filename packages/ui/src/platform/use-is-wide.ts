import { useSyncExternalStore } from "react";
import { Dimensions } from "react-native";
import { WIDE_FROM_PT } from "../theme/tokens";

function subscribe(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** Renders again only when the window crosses the threshold, not at each step of a resize. */
export function useIsWide(): boolean {
  return useSyncExternalStore(subscribe, () => Dimensions.get("window").width >= WIDE_FROM_PT);
}
