import { applyPatch } from "./apply-patch";
import type { BlockLabels, FromFrame, ToFrame } from "./messages";

const webView = (window as { ReactNativeWebView?: { postMessage(text: string): void } })
  .ReactNativeWebView;

let labels: BlockLabels = {};
let revealed: string | null = null;
/** A block may be asked for before the patch that brings it. */
let awaited: string | null = null;

function send(message: FromFrame): void {
  const text = JSON.stringify(message);
  // oxlint-disable-next-line unicorn/require-post-message-target-origin -- the bridge takes none
  if (webView) webView.postMessage(text);
  else parent.postMessage(text, "*");
}

function drawLabels(): void {
  for (const block of document.querySelectorAll<HTMLElement>(".block")) {
    const label = labels[block.id];
    if (label) {
      block.dataset.label = label;
    } else {
      delete block.dataset.label;
    }
  }
}

function revealAwaited(): void {
  const block = awaited && document.getElementById(awaited);
  if (!block) return;
  awaited = null;
  block.querySelector("details")?.setAttribute("open", "");
  const { top, bottom, height } = block.getBoundingClientRect();
  // `scrollIntoView` would scroll the app around the frame as well.
  if (top < 0 || bottom > innerHeight) {
    const still = matchMedia("(prefers-reduced-motion)").matches;
    scrollBy({
      top: top - Math.max(16, (innerHeight - height) / 2),
      behavior: still ? "auto" : "smooth",
    });
  }
}

function receive({ data, source }: MessageEvent<string>): void {
  if (!webView && source !== parent) return;
  const message = JSON.parse(data) as ToFrame;
  if (message.type === "patch") applyPatch(message);
  if (message.type === "label") labels = message.labels;
  if (message.type === "reveal") {
    for (const details of document.querySelectorAll("details")) details.open = false;
    awaited = revealed = message.blockId;
  }
  drawLabels();
  revealAwaited();
}

function reportTap(event: MouseEvent): void {
  const element = event.target as Element;
  if (!element.closest("summary")) event.preventDefault();
  const block = element.closest(".block");
  if (block) send({ type: "tap", target: { kind: "block", id: block.id } });
  else if (element.closest("#profile")) send({ type: "tap", target: { kind: "profile" } });
}

// Android's web view dispatches on the document and iOS's on the window: capturing hears both.
addEventListener("message", receive, true);
addEventListener("click", reportTap);
addEventListener("resize", () => {
  awaited = revealed;
  revealAwaited();
});
for (const leaving of ["submit", "auxclick", "contextmenu", "dragstart"]) {
  addEventListener(leaving, (event) => event.preventDefault());
}
send({ type: "ready" });
