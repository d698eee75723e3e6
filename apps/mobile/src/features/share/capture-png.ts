import type { RefObject } from "react";
import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";

/** A picture of a view, in base64. */
export function capturePng(view: RefObject<View | null>): Promise<string> {
  return captureRef(view, { format: "png", result: "base64" });
}
