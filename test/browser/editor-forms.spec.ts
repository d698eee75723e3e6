import { WIDE } from "../support/browser-app";
import { link } from "../support/server";
import { expectAccessible } from "./support/accessibility";
import {
  button,
  choose,
  editBlock,
  expectRows,
  expectSaved,
  fromRowMenu,
  openBlock,
  rowOf,
  saveForm,
} from "./support/editor";
import { numbered, test } from "./support/editor-fixtures";
import { expect } from "./support/fixtures";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

test("a draft with no blocks can't be published", async ({ page, openEditor }) => {
  const { stored } = await openEditor([]);
  await button(page, "Publish").click();
  await expect(page.getByText("Add a visible block first")).toBeVisible();
  expect((await stored()).status).toBe("draft");
});

test("a page is published once a block shows, and then its link is copied", async ({
  page,
  openEditor,
}) => {
  const { url } = await openEditor([{ ...link("A"), hidden: true }]);
  await expect(rowOf(page, "A")).toContainText("Hidden");
  await button(page, "Publish").click();
  await expect(page.getByText("Add a visible block first")).toBeVisible();

  await page.getByRole("switch", { name: "Show A" }).click();
  await button(page, "Publish").click();
  await button(page, "Copy link").click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(url);
});

test("a link's form names each fault, suggests a title and tidies the address", async ({
  page,
  openEditor,
}) => {
  const { stored } = await openEditor([]);
  await button(page, "Add block").click();
  await expectAccessible(page);
  await choose(page, "Link");
  await page.getByLabel("URL").fill("javascript:alert(1)");
  await button(page, "Save").click();
  await expect(page.getByText("URL must start with http:// or https://")).toBeVisible();
  await expect(page.getByText("Title can't be empty")).toBeVisible();
  await expectAccessible(page);

  await saveForm(page, { URL: " example.com/Shop " });
  await expectSaved(page);
  expect((await stored()).blocks).toMatchObject([
    { config: { title: "Example", url: "https://example.com/Shop" } },
  ]);
});

test("a typed title is never replaced by a suggestion", async ({ page, openEditor }) => {
  await openEditor([]);
  await button(page, "Add block").click();
  await choose(page, "Link");
  await saveForm(page, { Title: "Mine", URL: "example.com" });
  await expectRows(page, ["Mine"]);
});

test("closing a form asks first only when something changed", async ({ page, openEditor }) => {
  await openEditor(["A"]);
  const title = page.getByRole("textbox", { name: "Title" });
  await openBlock(page, "A");
  await button(page, "Close").click();
  await openBlock(page, "A");
  await title.fill("Changed");
  await button(page, "Close").click();
  await button(page, "Keep editing").click();
  await expect(title).toHaveValue("Changed");
  await button(page, "Close").click();
  await button(page, "Discard").click();
  await expect(title).toBeHidden();
  await expectRows(page, ["A"]);
});

test("several lines pasted as a link's address make a link each", async ({ page, openEditor }) => {
  const { storedTitles } = await openEditor([]);
  const list = "My shop - example.com/shop\nhttps://youtube.com/@kiln\nBlog: https://blog.example";
  await page.evaluate((text) => navigator.clipboard.writeText(text), list);
  await button(page, "Add block").click();
  await choose(page, "Link");
  await page.getByLabel("URL").press("Control+v");
  await button(page, "Add 3 links").click();
  await expect.poll(storedTitles).toEqual(["My shop", "YouTube", "Blog"]);
  await button(page, "Undo").click();
  await expect.poll(storedTitles).toEqual([]);
});

test("a pasted list keeps its headings, and skips a link that the page has", async ({
  page,
  openEditor,
}) => {
  const mugs = {
    type: "link",
    config: { title: "Mugs", url: "https://example.com/mugs" },
  } as const;
  const { stored } = await openEditor([mugs]);
  const list = "Classes:\nWheel - example.com/wheel\nCups - example.com/mugs\nglaze.example";
  await page.evaluate((text) => navigator.clipboard.writeText(text), list);
  await page.keyboard.press("Control+v");
  await expect(page.getByText("Skipping 1 link that your page has already.")).toBeVisible();
  await button(page, "Add 2 links").click();
  await expectRows(page, ["Mugs", "Classes", "Wheel", "Glaze"]);
  await expectSaved(page);
  expect((await stored()).blocks[1]!.type).toBe("heading");
});

test("a Free page takes what fits of a list, and then adding opens Plan", async ({
  page,
  openEditor,
}) => {
  const { storedTitles } = await openEditor(numbered(19));
  await button(page, "Add block").click();
  await choose(page, "Paste a list");
  await page.getByRole("textbox", { name: "Links" }).fill("one.example\ntwo.example\nThanks!");
  await expect(page.getByText("The Free plan allows 20 blocks on a page.")).toBeVisible();
  await expect(page.getByText("Skipping 1 line without a web address")).toBeVisible();
  await button(page, "Add 1 link").click();
  await expect(rowOf(page, "One")).toBeInViewport();
  await expect.poll(storedTitles).toEqual([...numbered(19), "One"]);

  await button(page, "Add block").click();
  await expect(page).toHaveURL(/\/plan\?reason=/);
});

test("a list that is too long for the plan leads to Plan, and the rest waits", async ({
  page,
  openEditor,
}) => {
  const { storedTitles } = await openEditor(numbered(19));
  await page.evaluate(() => navigator.clipboard.writeText("one.example\ntwo.example"));
  await page.keyboard.press("Control+v");
  await button(page, "Add what fits and see plans").click();
  await expect(page).toHaveURL(/\/plan\?reason=/);
  await expect.poll(storedTitles).toEqual([...numbered(19), "One"]);

  await button(page, "Back").click();
  await fromRowMenu(page, "Row 19", "Delete");
  await button(page, "Add the rest").click();
  await button(page, "Add 1 link").click();
  await expect.poll(storedTitles).toEqual([...numbered(18), "One", "Two"]);
  await expect(button(page, "Add the rest")).toBeHidden();
});

test("a schedule is read in the page's time zone, and its row says why it doesn't show", async ({
  page,
  openEditor,
}) => {
  const ended = { ...link("Old"), showUntil: "2020-03-01T20:00:00Z" };
  const { stored } = await openEditor(["A", ended], { timeZone: "Asia/Kolkata" });
  await expect(rowOf(page, "Old")).toContainText("Ended 2 Mar 2020");

  await openBlock(page, "A");
  await button(page, "Schedule").click();
  await page.getByLabel("Show from", { exact: true }).fill("2099-01-15T02:00");
  await page.getByLabel("Show until", { exact: true }).fill("2099-01-14T02:00");
  await button(page, "Save").click();
  await expect(page.getByText("“Show until” must be later than “Show from”")).toBeVisible();
  await saveForm(page, { "Show until": "" });
  await expect(rowOf(page, "A")).toContainText("Shows from 15 Jan 2099");
  await expectSaved(page);
  expect((await stored()).blocks[0]).toMatchObject({
    showFrom: "2099-01-14T20:30:00.000Z",
    showUntil: null,
  });
});

test("a returning visitor gets a link's new address", async ({ page, openEditor, newDevice }) => {
  const { url } = await openEditor(["Shop"], { published: true });
  const visitor = await newDevice();
  await visitor.goto(url);
  await editBlock(page, "Shop", { URL: "example.com/new" });
  await expectSaved(page);
  await visitor.goto(url);
  await expect(visitor.getByRole("link", { name: "Shop" })).toHaveAttribute(
    "href",
    "https://example.com/new",
  );
});

test("an address opens a block's form", async ({ page, open, openEditor }) => {
  const { id, blocks } = await openEditor(["A", "B"]);
  await open(`/pages/${id}?block=${blocks[1]!.id}`);
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("B");
});

test.describe("beside the preview", () => {
  test.use(WIDE);

  test("a tap there opens the form, whose typing shows until it is discarded", async ({
    page,
    openEditor,
  }) => {
    const { stored } = await openEditor(["Shop"]);
    const preview = page.frameLocator("iframe");
    for (const typed of ["Spring sale", "Summer sale"]) {
      await preview.getByText("Shop").click();
      await page.getByRole("textbox", { name: "Title" }).fill(typed);
      await expect(preview.locator(".block")).toHaveText([typed]);
      await button(page, "Close").click();
      await button(page, "Discard").click();
    }

    await preview.getByRole("heading", { name: "Studio" }).click();
    await page.getByRole("textbox", { name: "Bio" }).fill("Pots from Pune");
    await expect(preview.getByText("Pots from Pune")).toBeVisible();
    await saveForm(page, { Title: "Kiln" });
    await expect.poll(stored).toMatchObject({ title: "Kiln", bio: "Pots from Pune" });
  });
});
