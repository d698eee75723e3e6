import type { Page } from "@playwright/test";

import { form } from "../../support/forms";

export const THANKS = form("").config.thanks;

export async function openForm(visitor: Page, url: string, title = "Classes") {
  await visitor.goto(url);
  await visitor.getByText(title).click();
}

/** Fills in answers by their fields' labels, and presses the button. */
export async function sendForm(visitor: Page, answers: Record<string, string>, name = "Send") {
  const opened = visitor.locator("details[open]");
  for (const [label, answer] of Object.entries(answers))
    await opened.getByLabel(label).fill(answer);
  await opened.getByRole("button", { name }).click();
}
