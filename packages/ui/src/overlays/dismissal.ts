import { Platform } from "react-native";

/** While iOS dismisses one modal it ignores requests to present or dismiss another. */
export const DISMISSAL_MS = Platform.OS === "ios" ? 450 : 0;
