import { expect, type Page } from "@playwright/test";
import axeCore from "axe-core";

declare const axe: typeof axeCore;

const TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

async function violations(page: Page) {
  const result = await page.evaluate((runOnly) => axe.run({ runOnly, iframes: false }), TAGS);
  return result.violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
}

/** It tries again for a while, since text that is still fading in has too little contrast. */
export async function expectAccessible(page: Page) {
  await page.evaluate(axeCore.source);
  await expect.poll(() => violations(page)).toEqual([]);
}
