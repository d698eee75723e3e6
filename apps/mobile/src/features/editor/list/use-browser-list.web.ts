import { type RefObject, useCallback, useEffect, useEffectEvent, useRef } from "react";
import type { View } from "react-native";

import { holdPointer, keepReadingOrder, moveByKeys, selectByShift } from "./browser-list.web";
import type { ListState } from "./use-browser-list";

export function useBrowserList(container: RefObject<View | null>, state: ListState): () => void {
  const latest = useEffectEvent(() => state);
  const afterDrawing = useRef<(() => void)[]>([]);

  useEffect(() => {
    const listening = new AbortController();
    const list = {
      element: container.current as unknown as HTMLElement,
      state: () => latest(),
      listening: { capture: true, signal: listening.signal },
    };
    selectByShift(list);
    afterDrawing.current = [holdPointer(list), moveByKeys(list), keepReadingOrder(list)];
    return () => listening.abort();
  }, [container]);

  return useCallback(() => afterDrawing.current.forEach((run) => run()), []);
}
