const DOUBLE_TAP_MS = 1000;
const REPEAT_WINDOW_MS = 30 * 60_000;
const MIDDLE_BUTTON = 1;

const { page: pageId, arrangement } = document.querySelector("main")?.dataset ?? {};
const blocks = Array.from(document.querySelectorAll(".block"));
const arrival = {
  // The server keeps only the host, so the rest need not leave the device.
  referrer: document.referrer.split("/", 3).join("/"),
  utmSource: new URLSearchParams(location.search).get("utm_source")?.slice(0, 100),
};

let depth = 0;
let reportedDepth = 0;
let viewedAt = 0;
let lastTap: { target: Element; at: number } | undefined;

function count(event: object): void {
  navigator.sendBeacon("/events", JSON.stringify({ pageId, arrangement, ...arrival, ...event }));
}

function reportDepth(): void {
  if (viewedAt && depth > reportedDepth) count({ kind: "seen", depth: (reportedDepth = depth) });
}

// A page that is prerendered, or opened in a tab behind, is hidden until someone looks at it.
function followVisibility(): void {
  if (document.hidden) return reportDepth();
  // Coming back to the open page much later is a new visit.
  if (Date.now() - viewedAt < REPEAT_WINDOW_MS) return;
  viewedAt = Date.now();
  reportedDepth = 0;
  count({ kind: "view" });
}

function countTap(event: MouseEvent): void {
  const target = (event.target as Element).closest("a[href],details:not([open])>summary");
  const block = target?.closest(".block");
  if (!target || !block || event.button > MIDDLE_BUTTON) return;
  if (lastTap?.target === target && event.timeStamp - lastTap.at < DOUBLE_TAP_MS) return;
  lastTap = { target, at: event.timeStamp };
  count({ kind: "tap", blockId: block.id, network: target.getAttribute("data-network") });
}

const watcher = new IntersectionObserver((entries) => {
  for (const { isIntersecting, target } of entries) {
    if (isIntersecting) depth = Math.max(depth, blocks.indexOf(target) + 1);
  }
});
for (const block of blocks) watcher.observe(block);

followVisibility();
document.addEventListener("visibilitychange", followVisibility);
// Older iPhones leave a page without ever calling it hidden.
addEventListener("pagehide", reportDepth);
addEventListener("click", countTap);
addEventListener("auxclick", countTap);
