import { makePage } from "../support/server";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";

test("a changed slug serves the page, and the old link leads to it", async ({
  page,
  owner,
  open,
  server,
}) => {
  const taken = await makePage((await server.signUp()).api);
  const { id, slug, url } = await makePage(owner.api, { blocks: ["Shop"], published: true });
  await open(`/pages/${id}/settings`);
  await page.getByRole("button", { name: /^Link/ }).click();
  await page.getByLabel("Slug").fill(taken.slug);
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Slug in use")).toBeVisible();

  await page.getByLabel("Slug").fill(` ${slug}-B `);
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("button", { name: /^Link/ })).toContainText(`/${slug}-b`);
  expect(await fetch(url)).toMatchObject({ status: 200, url: `${url}-b` });
});

test("the time zone is found by its country or city", async ({ page, owner, open }) => {
  const { id } = await makePage(owner.api);
  await open(`/pages/${id}/settings`);
  const row = page.getByRole("button", { name: "Time zone" });
  await expect(row).toContainText("UTC");
  await expectAccessible(page);
  await row.click();
  await page.getByRole("searchbox").fill("india");
  await expect(page.getByRole("radio").first()).toContainText("Asia/Kolkata");
  await page.getByRole("searchbox").fill("new york");
  await page.getByRole("radio", { name: "America/New York" }).click();

  await expect(row).toContainText("America/New York");
  expect((await owner.api.getPage({ params: { id } })).timeZone).toBe("America/New_York");
});

test("unpublishing takes the page off its link, and publishing puts it back", async ({
  page,
  owner,
  open,
}) => {
  const { id, url } = await makePage(owner.api, { blocks: ["Shop"], published: true });
  await open(`/pages/${id}/settings`);
  await page.getByRole("button", { name: "Unpublish" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Unpublish" }).click();
  await expect(page.getByText("Unpublished", { exact: true })).toBeVisible();
  expect((await fetch(url)).status).toBe(404);

  await page.getByRole("button", { name: /^Publish/ }).click();
  await expect(page.getByText("Published", { exact: true })).toBeVisible();
  expect((await fetch(url)).status).toBe(200);
});

test("deleting asks first, and then leaves Pages without the page", async ({
  page,
  owner,
  open,
}) => {
  await makePage(owner.api, { blocks: ["Shop"], published: true });
  await open("/");
  await page.getByRole("button", { name: "Studio" }).click();
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Delete page" }).click();
  await page.getByRole("button", { name: "Cancel" }).click();
  expect((await owner.api.listPages()).pages).toHaveLength(1);

  await page.getByRole("button", { name: "Delete page" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete page" }).click();
  await expect(page.getByText("Create your first page")).toBeVisible();
  expect((await owner.api.listPages()).pages).toEqual([]);
});
