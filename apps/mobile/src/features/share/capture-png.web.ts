import type { RefObject } from "react";
import type { View } from "react-native";

export async function capturePng(view: RefObject<View | null>): Promise<string> {
  // In a browser this library brings a whole page painter, so it loads on first use.
  const { captureRef } = await import("react-native-view-shot");
  return captureRef(view, { format: "png", result: "base64" });
}
