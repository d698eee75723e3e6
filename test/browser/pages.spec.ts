import { WIDE } from "../support/browser-app";
import { makePage } from "../support/server";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";

test.use({ timezoneId: "Europe/Berlin" });

test("a first page appears as a draft with no steps done, and its slug is then in use", async ({
  page,
  owner,
  open,
  server,
  newDevice,
}) => {
  await open("/");
  await expect(page.getByText("Create your first page")).toBeVisible();
  await page.getByRole("button", { name: "New page" }).click();
  await page.getByLabel("Title").fill("Studio");
  await page.getByLabel("Slug").fill("studio-one");
  await expectAccessible(page);
  await page.getByRole("button", { name: "Create page" }).click();

  const card = page.getByRole("button", { name: "Studio" });
  await expect(card).toContainText("/studio-one");
  await expect(card).toContainText("Draft");
  await expect(card).toContainText("0 of 5 steps done");
  await expectAccessible(page);
  expect((await owner.api.listPages()).pages).toMatchObject([
    { slug: "studio-one", timeZone: "Europe/Berlin" },
  ]);

  const rival = await server.signUp();
  const other = await newDevice({ account: rival });
  await open("/", other);
  await other.getByRole("button", { name: "New page" }).click();
  await other.getByLabel("Title").fill("Another studio");
  await other.getByLabel("Slug").fill("Studio-One");
  await other.getByRole("button", { name: "Create page" }).click();

  await expect(other.getByText("Slug in use")).toBeVisible();
  await expect(other.getByLabel("Title")).toHaveValue("Another studio");
  expect((await rival.api.listPages()).pages).toEqual([]);
});

test("the slug follows the title until one is typed, and a bad one is explained", async ({
  page,
  owner,
  open,
}) => {
  await open("/");
  await page.getByRole("button", { name: "New page" }).click();
  await expect(page.getByLabel("Title")).toBeFocused();
  await page.keyboard.type("Café Río & Co.");
  await expect(page.getByLabel("Slug")).toHaveValue("cafe-rio-co");

  await page.getByLabel("Slug").fill("admin");
  await page.getByLabel("Title").fill("Café");
  await page.getByLabel("Slug").press("Enter");
  await expect(page.getByText("That slug is reserved")).toBeVisible();
  await page.getByLabel("Slug").fill("my café");
  await expect(page.getByText("Use only letters a–z, digits and hyphens")).toBeVisible();
  expect((await owner.api.listPages()).pages).toEqual([]);
});

test("closing a half-filled New page asks first", async ({ page, owner: _owner, open }) => {
  await open("/");
  await page.getByRole("button", { name: "New page" }).click();
  await page.getByLabel("Title").fill("Studio");
  await page.keyboard.press("Escape");
  await page.getByRole("button", { name: "Keep editing" }).click();
  await expect(page.getByLabel("Title")).toHaveValue("Studio");

  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Discard" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("the browser's Back button asks before losing what was typed", async ({
  page,
  owner,
  open,
}) => {
  await makePage(owner.api);
  await open("/");
  await page.getByRole("button", { name: "Studio" }).click();
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("button", { name: /^Link/ }).click();
  await page.getByLabel("Slug").fill("half-typed");
  await page.evaluate(() => history.back());
  await page.getByRole("button", { name: "Keep editing" }).click();
  await expect(page.getByLabel("Slug")).toHaveValue("half-typed");
  await expect(page).toHaveURL(/\/settings$/);
});

test("a long list of pages can be searched, and offers the last one opened", async ({
  open,
  server,
  newDevice,
}) => {
  const account = await server.signUp({ plan: "pro" });
  for (const title of ["Bowls", "Cups", "Jugs", "Plates", "Tiles", "Vases"]) {
    await makePage(account.api, { title });
  }
  const page = await newDevice({ account });
  await open("/", page);
  await page.getByRole("searchbox").fill(" JUG ");
  await expect(page.getByRole("button", { name: "visits today" })).toHaveText([/Jugs/]);

  await page.getByRole("button", { name: "Jugs" }).click();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page).toHaveTitle("Fingerpost");
  await page.getByRole("searchbox").clear();
  const recent = page.getByRole("group", { name: "Recent pages" }).getByRole("button");
  await expect(recent).toHaveText(["Jugs"]);
  await recent.click();
  await expect(page).toHaveTitle("Jugs · Fingerpost");
});

test("shared pages are listed under their owner's address", async ({
  page,
  owner,
  open,
  server,
}) => {
  const client = await server.signUp({ plan: "premium" });
  const { id } = await makePage(client.api, { title: "Bakery" });
  await client.api.inviteMember({ params: { id }, body: { email: owner.email, role: "editor" } });
  await makePage(owner.api, { title: "Mine" });
  await open("/");
  await expect(page.getByRole("main")).toContainText(
    new RegExp(`Your pages.*Mine.*Shared by ${client.email}.*Bakery`),
  );
});

test("New page opens Plan for a Free account that has its one page", async ({
  page,
  owner,
  open,
}) => {
  await makePage(owner.api);
  await open("/");
  await page.getByRole("button", { name: "New page" }).click();
  await expect(page).toHaveURL(/\/plan\?/);
});

test("each tab has an address that survives a reload", async ({ page, owner, open }) => {
  const { id } = await makePage(owner.api, { blocks: ["Shop"] });
  await open("/");
  await page.getByRole("button", { name: "Studio" }).click();
  await page.getByRole("tab", { name: "Settings" }).click();
  await expect(page).toHaveURL(new RegExp(`/pages/${id}/settings$`));

  await page.reload();
  await expect(page.getByRole("tab", { selected: true })).toHaveText("Settings");
  await page.getByRole("tab", { name: "Editor" }).click();
  await expect(page).toHaveURL(new RegExp(`/pages/${id}$`));
  await expect(page.getByText("Time zone", { exact: true })).toBeHidden();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("heading", { name: "Pages" })).toBeVisible();
});

test("someone else's page says that it is not available", async ({
  page,
  owner: _owner,
  open,
  server,
}) => {
  const { id } = await makePage((await server.signUp()).api);
  await open(`/pages/${id}`);
  await expect(page.getByText("This page isn't available")).toBeVisible();
  await page.getByRole("button", { name: "Go to your pages" }).click();
  await expect(page.getByText("Create your first page")).toBeVisible();
});

test.describe("on a wide screen", () => {
  test.use(WIDE);

  test("one preview stays beside Editor and Design", async ({ page, owner, open }) => {
    const { id } = await makePage(owner.api, { blocks: ["Shop"] });
    await open(`/pages/${id}`);
    const preview = page.getByTitle("Page preview");
    await expect(preview.contentFrame().getByText("Shop")).toBeVisible();
    const frame = await preview.elementHandle();

    await page.getByRole("tab", { name: "Design" }).click();
    await expect(page).toHaveURL(/\/design$/);
    expect(await frame!.isVisible()).toBe(true);

    await page.getByRole("tab", { name: "Settings" }).click();
    await expect(preview).toBeHidden();
  });
});
