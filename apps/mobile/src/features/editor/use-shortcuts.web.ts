import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import type { Shortcuts } from "./use-shortcuts";

function isTyping({ target }: Event): boolean {
  return target instanceof Element && target.matches("input, textarea");
}

function shortcutOf(event: KeyboardEvent): Exclude<keyof Shortcuts, "paste"> | null {
  const key = event.key.toLowerCase();
  if (key === "escape") return "escape";
  if (isTyping(event)) return null;
  if (!event.ctrlKey && !event.metaKey) return null;
  if (key === "z") return event.shiftKey ? "redo" : "undo";
  if (key === "y") return "redo";
  // The browser's own search would miss the rows that are not drawn.
  return key === "f" ? "search" : null;
}

/** Null while a sheet has the keyboard. */
export function useShortcuts(shortcuts: Shortcuts | null): void {
  const isListening = useIsFocused() && shortcuts !== null;

  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const name = shortcutOf(event);
    if (!name) return;
    event.preventDefault();
    shortcuts?.[name]();
  });

  const onPaste = useEffectEvent((event: ClipboardEvent) => {
    if (!isTyping(event)) shortcuts?.paste(event.clipboardData?.getData("text") ?? "");
  });

  useEffect(() => {
    if (!isListening) return undefined;
    const listening = new AbortController();
    // Text fields stop their keys from bubbling.
    const options = { capture: true, signal: listening.signal };
    document.addEventListener("keydown", (event) => onKeyDown(event), options);
    document.addEventListener("paste", (event) => onPaste(event), options);
    return () => listening.abort();
  }, [isListening]);
}
