import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

export interface Shortcuts {
  undo(): void;
  redo(): void;
  search(): void;
  /** Ends searching or selecting. False when neither was going on. */
  escape(): boolean;
  paste(text: string): void;
}

/** The one key that a phone has outside a text field is Android's Back. */
export function useShortcuts(shortcuts: Shortcuts | null): void {
  const isFocused = useIsFocused();
  const onBack = useEffectEvent(() => shortcuts?.escape());

  useEffect(() => {
    if (!isFocused) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => onBack());
    return () => subscription.remove();
  }, [isFocused]);
}
