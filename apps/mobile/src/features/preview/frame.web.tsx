import { PREVIEW_SHELL } from "@fingerpost/renderer/preview/shell";
import { type ReactNode, useImperativeHandle, useLayoutEffect, useRef } from "react";

import { FRAME_TITLE, type FrameProps } from "./frame-props";

// An empty frame is painted white unless its colour scheme is that of the document in it.
const FILL = { width: "100%", height: "100%", border: 0, colorScheme: "light" };

export function Frame({ ref, tabbable, ground, onMessage }: FrameProps): ReactNode {
  const iframe = useRef<HTMLIFrameElement>(null);

  // A sandboxed frame has no origin to name.
  useImperativeHandle(
    ref,
    () => ({ postMessage: (text) => iframe.current?.contentWindow?.postMessage(text, "*") }),
    [],
  );

  useLayoutEffect(() => {
    function hear({ source, data }: MessageEvent<string>): void {
      if (source === iframe.current?.contentWindow) onMessage(data);
    }
    window.addEventListener("message", hear);
    return () => window.removeEventListener("message", hear);
  }, [onMessage]);

  return (
    <iframe
      ref={iframe}
      title={FRAME_TITLE}
      tabIndex={tabbable ? undefined : -1}
      sandbox="allow-scripts"
      srcDoc={PREVIEW_SHELL}
      style={{ ...FILL, backgroundColor: ground }}
    />
  );
}
