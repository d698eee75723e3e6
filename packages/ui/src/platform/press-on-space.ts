import { Platform } from "react-native";

/** Browsers press only buttons with the space bar; people expect it of switches and tabs too. */
export function pressOnSpace(onPress?: () => void): object {
  if (Platform.OS !== "web") return {};
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== " " || event.target !== event.currentTarget) return;
      event.preventDefault();
      if (!event.repeat) onPress?.();
    },
  };
}
