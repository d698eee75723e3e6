import { PREVIEW_SHELL } from "@fingerpost/renderer/preview/shell";
import { type ReactNode, type Ref, useReducer } from "react";
import { WebView } from "react-native-webview";

import { FRAME_TITLE, type FrameProps } from "./frame-props";

const SOURCE = { html: PREVIEW_SHELL };
// An address that is off this list would be opened in the phone's browser without asking us.
const ASK_ABOUT = ["*"];

export function Frame({ ref, ground, onMessage }: FrameProps): ReactNode {
  // The system ends a web view's process when memory is short. A new one asks for the page again.
  const [life, restart] = useReducer((lives: number) => lives + 1, 0);
  return (
    <WebView
      key={life}
      ref={ref as Ref<WebView>}
      source={SOURCE}
      aria-label={FRAME_TITLE}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      originWhitelist={ASK_ABOUT}
      onShouldStartLoadWithRequest={({ url }) => url === "about:blank"}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      dataDetectorTypes={["none"]}
      setBuiltInZoomControls={false}
      textZoom={100}
      nestedScrollEnabled
      style={{ backgroundColor: ground }}
    />
  );
}
