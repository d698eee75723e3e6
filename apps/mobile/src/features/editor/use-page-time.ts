import type { Page } from "@fingerpost/rules/page";
import { HOUR_MS } from "@fingerpost/rules/time";
import { nextChangeAt } from "@fingerpost/rules/visibility";
import { useEffect, useReducer } from "react";

import { serverNow } from "../../lib/server-clock";

/** The time, with a new render whenever a schedule or a plan's end changes what visitors see. */
export function usePageTime(page: Page): Date {
  const [, tick] = useReducer((count: number) => count + 1, 0);
  const now = serverNow();
  useEffect(() => {
    const waitMs = (nextChangeAt(page, now)?.getTime() ?? Infinity) - now.getTime();
    const timer = setTimeout(tick, Math.min(waitMs, HOUR_MS));
    return () => clearTimeout(timer);
  });
  return now;
}
