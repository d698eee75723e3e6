import { Platform, type ViewStyle } from "react-native";
import { DURATION_MS } from "../theme/tokens";

/** Lets the browser ease a control between its states, at no cost in script. */
export const quickTransition = Platform.select({
  web: {
    transitionProperty: "transform, background-color, border-color, opacity",
    transitionDuration: `${DURATION_MS.quick}ms`,
    transitionTimingFunction: "ease-out",
  } as ViewStyle,
  default: {},
});
