import path from "node:path";

import { expect, type Page, test } from "@playwright/test";

import { PHONE, WIDE } from "../../support/browser-app";
import { expectAccessible } from "./accessibility";

/** A folder in which to keep a picture of every look, for a person to go through. */
const { SCREENSHOTS } = process.env;

const SMALL_PHONE = { viewport: { width: 320, height: 640 } };
const AUDITED = ["320-dark", "1280-light"];

/** Text and controls that reach past the window's side, but for those in a row made to scroll. */
function overflowing(page: Page) {
  return page.locator("html, [dir], button, input").evaluateAll((elements) =>
    elements
      .filter((element) => {
        if (element === document.documentElement) return element.scrollWidth > innerWidth;
        for (let box = element.parentElement; box; box = box.parentElement) {
          if (getComputedStyle(box).overflow === "auto hidden") return false;
        }
        const { left, right } = element.getBoundingClientRect();
        return left < -1 || right > innerWidth + 1;
      })
      .map((element) => element.ariaLabel ?? element.textContent),
  );
}

/** Checks what is on screen at 320, 1,280 and 390 wide, in the dark and the light. */
export function expectFinished(page: Page, name: string) {
  return test.step(name, async () => {
    for (const { viewport } of [SMALL_PHONE, WIDE, PHONE]) {
      await page.setViewportSize(viewport);
      await expect.soft
        .poll(() => overflowing(page), { message: `what overflows at ${viewport.width}` })
        .toEqual([]);
      for (const colorScheme of ["dark", "light"] as const) {
        const look = `${viewport.width}-${colorScheme}`;
        await page.emulateMedia({ colorScheme });
        if (AUDITED.includes(look)) await expectAccessible(page);
        if (!SCREENSHOTS) continue;
        const file = `${name.toLowerCase().match(/\w+/g)!.join("-")}.${look}.png`;
        await page.screenshot({ path: path.join(SCREENSHOTS, file), animations: "disabled" });
      }
    }
  });
}
