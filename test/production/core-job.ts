import { type Browser, expect, type Page, test } from "@playwright/test";

import { addBlock, button, dragRow, expectRows } from "../browser/support/editor";
import { newLogin, PHONE_BROWSER } from "./deployment";
import type { MailServer } from "./mail-server";

const ORDER = ["Shop", "Spring", "New mugs every Friday"];

interface Setting {
  page: Page;
  browser: Browser;
  mail: MailServer;
  url: string;
}

/** Fingerpost's main job, through the screens alone. */
export async function doCoreJob({ page, browser, mail, url }: Setting) {
  const shopUrl = `${url}/health`;

  await test.step("sign up with the mailed code", async () => {
    const { email, password } = newLogin();
    await page.goto(url);
    await button(page, "Start for free").click();
    await page.getByLabel("E-mail address").fill(email);
    await page.getByLabel("Password", { exact: true }).fill(password);
    await button(page, "Create account").click();
    await page.getByLabel("Code", { exact: true }).fill(await mail.codeFor(email));
  });

  await test.step("make a page, which can't be published empty", async () => {
    await button(page, "New page").click();
    await page.getByLabel("Title").fill("Studio");
    await page.getByLabel("Slug").fill("studio-one");
    await button(page, "Create page").click();
    await page.getByRole("button", { name: "Studio" }).click();
    await button(page, "Publish").click();
    await expect(page.getByText("Add a visible block first").first()).toBeVisible();
  });

  await test.step("add blocks and drag the last to the top", async () => {
    await addBlock(page, "Heading", { Title: "Spring" });
    await addBlock(page, "Text", { Text: "New mugs every Friday" });
    await addBlock(page, "Link", { URL: shopUrl, Title: "Shop" });
    await dragRow(page, "Shop", "Spring");
    await expectRows(page, ORDER);
  });

  await test.step("preview and publish", async () => {
    await button(page, "Preview").click();
    await expect(page.getByTitle("Page preview").contentFrame().locator(".block")).toHaveText(
      ORDER,
    );
    await page.goBack();
    await button(page, "Publish").click();
    await expect(button(page, "Publish")).toBeHidden();
  });

  await test.step("a visitor taps the link", async () => {
    const visitor = await browser.newPage({ userAgent: PHONE_BROWSER });
    const viewCounted = visitor.waitForResponse(`${url}/events`);
    await visitor.goto(`${url}/studio-one`);
    await expect(visitor.locator(".block")).toHaveText(ORDER);
    await viewCounted;
    await visitor.getByRole("link", { name: "Shop" }).click();
    await expect(visitor).toHaveURL(shopUrl);
    await visitor.close();
  });

  await test.step("Stats shows the visit", async () => {
    await page.getByRole("tab", { name: "Stats" }).click();
    await expect(page.getByRole("group", { name: "Page views" }).first()).toHaveText(/views1$/);
    await expect(page.getByRole("button", { name: /^Shop\D+1\D+100\.0%$/ })).toBeVisible();
    // The chart needs Skia's engine, which the security policy has to let through.
    await expect(page.locator("canvas")).toBeVisible();
  });
}
