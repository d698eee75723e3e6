import { MINUTE_MS } from "@fingerpost/rules/time";
import type { Page } from "@playwright/test";

import { newAddress } from "../support/sign-in";
import { expect, test } from "./support/fixtures";
import { button, enterCode, field } from "./support/sign-in";

test.use({ entry: "dev" });

async function continueWith(provider: string, page: Page, email: string) {
  const opening = page.waitForEvent("popup");
  await button(page, `Continue with ${provider}`).click();
  const popup = await opening;
  await field(popup, "E-mail address").fill(email);
  await Promise.all([popup.waitForEvent("close"), button(popup, "Continue").click()]);
}

for (const provider of ["Google", "Apple"]) {
  test(`${provider} signs up, confirms who is there, and is followed by the second step`, async ({
    page,
    open,
    server,
  }) => {
    const email = newAddress();
    await open("/sign-up");
    await continueWith(provider, page, email);
    await button(page, "Account").click();
    await expect(page.getByText(`You sign in with ${provider}.`)).toBeVisible();

    server.clock.advance(11 * MINUTE_MS);
    const twoStep = page.getByRole("switch", { name: "Two-step sign-in" });
    await twoStep.click();
    await continueWith(provider, page, newAddress());
    await expect(page.getByText(`That isn't the ${provider} account`)).toBeVisible();
    await continueWith(provider, page, email);
    await expect(twoStep).toBeChecked();

    await button(page, "Sign out").click();
    await button(page, "Sign in").click();
    await continueWith(provider, page, email);
    await enterCode(page, server, email);
    await expect(page.getByText("Create your first page")).toBeVisible();
  });
}
