import type { Page } from "@playwright/test";

import { makePage } from "../support/server";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";

const isPagesCall = (url: URL) => url.pathname === "/pages";

const everythingStored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

async function signIn(page: Page, { email, password }: { email: string; password: string }) {
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await page.getByLabel("E-mail address").fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
}

test("a link opened while signed out is followed after a reload and a sign-in", async ({
  page,
  open,
  server,
}) => {
  const account = await server.signUp();
  const { id } = await makePage(account.api, { blocks: ["Shop"], published: true });

  await open(`/pages/${id}/share`);
  await expect(page).toHaveURL(/\/welcome$/);
  await page.reload();
  await signIn(page, account);

  await expect(page).toHaveURL(new RegExp(`/pages/${id}/share$`));
});

test("a second tab follows the first in signing in and out", async ({ page, open, server }) => {
  const account = await server.signUp();
  const otherTab = await page.context().newPage();
  await open("/");
  await open("/", otherTab);
  await expect(otherTab).toHaveURL(/\/welcome$/);

  await signIn(page, account);
  await expect(otherTab.getByText("Create your first page")).toBeVisible();

  await open("/account");
  await page.getByRole("button", { name: "Sign out", exact: true }).click();
  await expect(otherTab).toHaveURL(/\/welcome$/);
});

test("an ended session leaves none of its data for the next account", async ({
  page,
  open,
  owner,
  server,
}) => {
  await makePage(owner.api, { title: "Secret plans" });
  await open("/");
  await expect.poll(() => everythingStored(page)).toContain("Secret plans");

  await owner.api.signOut();
  await page.reload();
  await expect(page).toHaveURL(/\/welcome$/);
  await signIn(page, await server.signUp());

  await expect(page.getByText("Create your first page")).toBeVisible();
  expect(await everythingStored(page)).not.toContain("Secret plans");
  expect(await everythingStored(page)).not.toContain(owner.token);
});

test("stored pages stay on screen while the server can't be reached", async ({
  page,
  open,
  owner,
}) => {
  await makePage(owner.api, { title: "Pottery" });
  await open("/");
  await expect.poll(() => everythingStored(page)).toContain("Pottery");

  let attempts = 0;
  await page.route(isPagesCall, (route) => route.abort().then(() => attempts++));
  await page.reload();

  await expect.poll(() => attempts).toBeGreaterThanOrEqual(3);
  await expect(page.getByText("Pottery")).toBeVisible();
});

test("a load that fails says why, and can be tried again", async ({ page, open, owner }) => {
  await makePage(owner.api, { title: "Pottery" });
  await page.route(isPagesCall, (route) => route.abort());
  await open("/");
  await expect(page.getByText("Can't reach Fingerpost")).toBeVisible();
  await expectAccessible(page);

  await page.unrouteAll();
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(page.getByText("Pottery")).toBeVisible();
});

test("a load that hangs offers a retry after 15 seconds", async ({ page, open, owner }) => {
  await makePage(owner.api, { title: "Pottery" });
  await page.clock.install();
  await page.route(isPagesCall, () => {}, { times: 1 });
  const asked = page.waitForRequest((request) => isPagesCall(new URL(request.url())));
  await open("/");
  await asked;

  await page.clock.runFor(15_000);
  await expect(page.getByText("This is taking longer than usual.")).toBeVisible();
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(page.getByText("Pottery")).toBeVisible();
});

test("the offline notice comes and goes with the connection", async ({ page, open, owner }) => {
  const notice = page.getByText("Offline – changes will sync");
  await makePage(owner.api, { title: "Pottery" });
  await open("/");
  await expect(page.getByText("Pottery")).toBeVisible();

  await page.context().setOffline(true);
  await expect(notice).toBeVisible();
  await expectAccessible(page);
  await page.context().setOffline(false);
  await expect(notice).toBeHidden();
});

test("an unknown address offers the way back", async ({ page, open, owner }) => {
  await makePage(owner.api, { title: "Pottery" });
  await open("/no/such/screen");
  await page.getByRole("button", { name: "Go to your pages" }).click();
  await expect(page.getByText("Pottery")).toBeVisible();
});
