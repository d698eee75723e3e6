import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useFonts } from "expo-font";
import { Platform } from "react-native";

export const faces = {
  regular: { fontFamily: "Inter_400Regular" },
  semibold: { fontFamily: "Inter_600SemiBold" },
  bold: { fontFamily: "Inter_700Bold" },
  mono: { fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }) },
};

/** True once text can be drawn: in Inter, or in the system's face if Inter failed to load. */
export function useTypeface(): boolean {
  const [loaded, error] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold });
  return loaded || error !== null;
}
