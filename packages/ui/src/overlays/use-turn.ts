import { useEffect, useLayoutEffect, useState } from "react";
import { Platform } from "react-native";

const MUST_WAIT = Platform.OS === "ios";
const DISMISSAL_MS = 400;
let lastClosedAt = -Infinity;

function noteClosing(): void {
  lastClosedAt = performance.now();
}

/** Whether a layer may show yet: iOS drops a modal presented while another is being dismissed. */
export function useTurn(): boolean {
  const [hasTurn, setHasTurn] = useState(!MUST_WAIT);
  useLayoutEffect(() => noteClosing, []);
  useEffect(() => {
    if (!MUST_WAIT) return undefined;
    const waitMs = Math.max(0, lastClosedAt + DISMISSAL_MS - performance.now());
    const timer = setTimeout(() => setHasTurn(true), waitMs);
    return () => clearTimeout(timer);
  }, []);
  return hasTurn;
}
