import { createPreviewFeed, type PreviewFeed } from "@fingerpost/renderer/preview/feed";
import type { TapTarget } from "@fingerpost/renderer/preview/messages";
import type { QueryClient } from "@tanstack/react-query";

import type { FrameHandle } from "./frame-props";
import { loadFont } from "./load-font";

export type TapHandler = (target: TapTarget) => void;

interface Bridge extends PreviewFeed {
  connect(frame: FrameHandle | null): void;
  sendTapsTo(handler: TapHandler | undefined): void;
}

/** A feed that outlives any one frame and any one render's handler. */
export function createBridge(cache: QueryClient): Bridge {
  let connected: FrameHandle | null = null;
  let onTap: TapHandler | undefined;
  return {
    ...createPreviewFeed({
      // Kept, so that the next preview opens at once, and offline.
      loadFont: (file) =>
        cache.ensureQueryData({
          queryKey: ["font", file],
          queryFn: () => loadFont(file),
          networkMode: "always",
          meta: { persist: false },
        }),
      // oxlint-disable-next-line unicorn/require-post-message-target-origin -- not a window
      post: (text) => connected?.postMessage(text),
      onTap: (target) => onTap?.(target),
    }),
    connect(frame) {
      connected = frame;
    },
    sendTapsTo(handler) {
      onTap = handler;
    },
  };
}
