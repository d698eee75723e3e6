import { useEffect } from "react";
import { useStore } from "zustand";

import { usePageSync } from "../../lib/edits/use-page";

const APP_TITLE = document.title;

export function useWindowTitle(pageId: string): void {
  const title = useStore(usePageSync(pageId).store, ({ page }) => page?.title);
  useEffect(() => {
    if (title) document.title = `${title} · ${APP_TITLE}`;
    return () => void (document.title = APP_TITLE);
  }, [title]);
}
