import { useEffect, useLayoutEffect, useState } from "react";
import { DISMISSAL_MS } from "./dismissal";

const MUST_WAIT = DISMISSAL_MS > 0;
let lastClosedAt = -Infinity;

function noteClosing(): void {
  lastClosedAt = performance.now();
}

/** Whether a layer may show yet, or must wait for the last one to go. */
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
