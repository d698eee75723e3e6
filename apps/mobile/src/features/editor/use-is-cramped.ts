import { useWindowDimensions } from "react-native";

const ROOMY_FROM_PT = 360;

/** On a small phone or with large type, words come before decoration. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_FROM_PT;
}
