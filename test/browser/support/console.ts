import type { BrowserContext } from "@playwright/test";

/** Chromium's and Playwright's own remarks on refusals and lost connections that tests bring about. */
const EXPECTED = [
  /^Failed to load resource: .*(status of 4\d\d|net::ERR_)/,
  /^Service Worker registration blocked by Playwright/,
  /GPU stall due to ReadPixels|fallback to software WebGL/,
];

export function createConsoleWatch() {
  const allowed = [...EXPECTED];
  const heard: string[] = [];
  return {
    watch(context: BrowserContext) {
      context.on("weberror", (thrown) => heard.push(thrown.error().stack ?? `${thrown.error()}`));
      context.on("console", (message) => {
        if (["error", "warning"].includes(message.type())) heard.push(message.text());
      });
    },
    allow: (pattern: RegExp) => void allowed.push(pattern),
    problems: () => heard.filter((text) => !allowed.some((pattern) => pattern.test(text))),
  };
}
