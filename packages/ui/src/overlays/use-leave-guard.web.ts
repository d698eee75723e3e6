import { useEffect } from "react";

/** Has the browser ask before a reload, and turns its Back button into `onBack` where it may. */
export function useLeaveGuard(isOn: boolean, onBack: () => void): void {
  useEffect(() => {
    if (!isOn) return undefined;
    const listening = new AbortController();
    const { signal } = listening;
    window.addEventListener("beforeunload", (event) => event.preventDefault(), { signal });
    window.navigation?.addEventListener(
      "navigate",
      (event) => {
        if (event.navigationType !== "traverse" || !event.cancelable) return;
        event.preventDefault();
        onBack();
      },
      { signal },
    );
    return () => listening.abort();
  }, [isOn, onBack]);
}
