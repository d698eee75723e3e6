import { StyleSheet } from "react-native";
import { faces } from "./typeface";

export const typeScale = StyleSheet.create({
  display: { ...faces.bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  title: { ...faces.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { ...faces.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { ...faces.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  label: { ...faces.semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  caption: { ...faces.regular, fontSize: 13, lineHeight: 18 },
  micro: { ...faces.regular, fontSize: 11, lineHeight: 14 },
});
