import { DAY_MS } from "@fingerpost/rules/time";
import { queueSubscriptionChecks } from "@fingerpost/server/plans/renewals";

import { makePage } from "../support/server";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";

test.use({ entry: "dev" });

test("an owner buys Premium, uses it, lets it lapse and restores it with nothing lost", async ({
  page,
  owner,
  open,
  server,
}) => {
  test.slow();
  const { api, user } = owner;
  const button = (name) => page.getByRole("button", { name, exact: true });
  const { id } = await makePage(api, { blocks: ["Shop"], published: true });
  await open("/");
  await button("New page").click();
  await expect(page.getByText("The Free plan allows 1 page.")).toBeVisible();
  await expectAccessible(page);
  await button("Get Premium").click();
  await button("Subscribe").click();
  await expect(page.getByText(/You're on Premium, paid until/)).toBeVisible();

  const second = await makePage(api, { title: "Second", blocks: ["Classes"], published: true });
  await open(`/pages/${id}?block=profile`);
  const bio = page.getByRole("textbox", { name: "Bio", exact: true });
  async function acceptSuggestion() {
    await button("AI Assist").click();
    await page.getByRole("textbox", { name: "What should the bio say?" }).fill("handmade pots");
    await button("Suggest").click();
    await page.getByRole("button", { name: /Welcome to Studio/ }).click();
    await expect(bio).toHaveValue("Welcome to Studio: handmade pots.");
  }
  await acceptSuggestion();
  await button("Undo the suggestion").click();
  await expect(bio).toHaveValue("");
  await acceptSuggestion();
  await button("Save").click();
  await expect
    .poll(async () => (await api.getPage({ params: { id } })).bio)
    .toMatch(/handmade pots/);

  server.clock.advance(31 * DAY_MS);
  await queueSubscriptionChecks.run(server.context);
  await expect.poll(async () => (await api.getAccount()).plan).toBe("free");
  await open("/");
  await expect(page.getByText("Your plan changed from Premium to Free")).toBeVisible();
  await expect(page.getByText(/“Second” was unpublished/)).toBeVisible();

  await server.standIns.plans.change(user.id, { expiresAt: Date.now() + 61 * DAY_MS });
  await open("/plan");
  await button("Restore purchases").click();
  await expect(page.getByText(/You're on Premium, paid until/)).toBeVisible();
  await open(`/pages/${second.id}`);
  await button("Publish").click();
  await expect.poll(async () => (await fetch(second.url)).text()).toContain("Classes");
});

test("buying is disabled offline", async ({ page, owner: _signedIn, open, context }) => {
  await open("/plan");
  await expect(page.getByRole("button", { name: "Get Pro" })).toBeEnabled();
  await context.setOffline(true);
  await expect(page.getByRole("button", { name: "Get Pro" })).toBeDisabled();
  await expect(page.getByRole("button", { name: "Restore purchases" })).toBeDisabled();
});
