import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";

// Android tells only once the keyboard has moved.
const WHEN = Platform.OS === "ios" ? "Will" : "Did";

/** Always false in a browser, which is not told. */
export function useIsKeyboardUp(): boolean {
  const [isUp, setUp] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${WHEN}Show`, () => setUp(true)),
      Keyboard.addListener(`keyboard${WHEN}Hide`, () => setUp(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isUp;
}
