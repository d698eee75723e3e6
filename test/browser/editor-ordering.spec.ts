import { devices } from "@playwright/test";

import { WIDE } from "../support/browser-app";
import { checkedApi } from "../support/checked-api";
import { expectAccessible } from "./support/accessibility";
import {
  button,
  choose,
  editBlock,
  expectRows,
  expectSaved,
  fromRowMenu,
  handleOf,
  rowOf,
  rowTitles,
  saveForm,
  scrollList,
  scrollOffset,
} from "./support/editor";
import { heading, numbered, test } from "./support/editor-fixtures";
import { expect } from "./support/fixtures";

test.use({ plan: "pro" });

test("the row menu makes every move", async ({ page, openEditor }) => {
  const { storedTitles } = await openEditor(["A", "B", "C", "D"]);
  await expectAccessible(page);
  for (const [action, order] of [
    ["Move to top", "CABD"],
    ["Move down", "ACBD"],
    ["Move to bottom", "ABDC"],
    ["Move up", "ABCD"],
  ] as const) {
    await fromRowMenu(page, "C", action);
    await expectRows(page, [...order]);
  }

  await fromRowMenu(page, "A", "Move to position");
  await expect(button(page, "Move up")).toBeDisabled();
  await page.getByLabel("Position").fill("9");
  await button(page, "Move").click();
  await expect(page.getByText("Enter a number from 1 to 4")).toBeVisible();
  await page.getByLabel("Position").fill(" 3 ");
  await button(page, "Move").click();
  await expect.poll(storedTitles).toEqual(["B", "C", "A", "D"]);
});

test("keys move a row across a long page, keep the focus on it and say where it is", async ({
  page,
  openEditor,
}) => {
  const { storedTitles } = await openEditor(numbered(60));
  const handle = handleOf(page, "Row 2");
  await handle.focus();
  for (const [key, position] of [
    ["ArrowDown", 3],
    ["End", 60],
    ["ArrowUp", 59],
    ["Home", 1],
  ] as const) {
    await page.keyboard.press(key);
    await expect(page.getByText(`Moved “Row 2” to position ${position} of 60`)).toBeAttached();
    await expect(handle).toBeFocused();
    await expect(handle).toBeInViewport();
  }
  await expectSaved(page);
  expect(await storedTitles()).toEqual(["Row 2", "Row 1", ...numbered(60).slice(2)]);
});

test("Tab and screen readers meet the rows in the order on screen", async ({
  page,
  openEditor,
}) => {
  await openEditor(numbered(60));
  await scrollList(page, 2000);
  await expect(rowOf(page, "Row 28")).toBeInViewport();
  await scrollList(page, 1700);
  await handleOf(page, "Row 24").focus();
  await page.keyboard.press("ArrowUp");
  await button(page, "More for Row 24").focus();
  await page.keyboard.press("Tab");
  await expect(handleOf(page, "Row 23")).toBeFocused();
  await expect(async () => {
    expect(await page.getByTestId("block-title").allTextContents()).toEqual(await rowTitles(page));
  }).toPass();
});

test("selected blocks move, hide and go together, each in one step to undo", async ({
  page,
  openEditor,
}) => {
  const { stored } = await openEditor(["A", "B", "C", "D"]);
  await button(page, "Select blocks").click();
  await page.getByRole("checkbox", { name: "Select D" }).click();
  await page.getByRole("checkbox", { name: "Select B" }).click();
  await expect(page.getByText("2 selected")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Move").click();
  await button(page, "Move to top").click();
  await expectRows(page, ["B", "D", "A", "C"]);
  await button(page, "Hide").click();
  await button(page, "Delete").click();
  await expectRows(page, ["A", "C"]);

  await page.keyboard.press("Control+z");
  await expectRows(page, ["B", "D", "A", "C"]);
  await expectSaved(page);
  expect((await stored()).blocks.map(({ hidden }) => hidden)).toEqual([true, true, false, false]);
});

test("Shift with a click selects every row between", async ({ page, openEditor }) => {
  await openEditor(["A", "B", "C", "D", "E"]);
  await fromRowMenu(page, "D", "Select");
  await rowOf(page, "B")
    .getByTestId("block-title")
    .click({ modifiers: ["Shift"] });
  await expect(page.getByText("3 selected")).toBeVisible();
  await button(page, "Delete").click();
  await expectRows(page, ["A", "E"]);
});

test("Undo and Redo say what they changed", async ({ page, openEditor }) => {
  await openEditor(["A", "B"]);
  await page.getByRole("switch", { name: "Show B" }).click();
  await button(page, "Undo").click();
  await expect(page.getByRole("alert")).toHaveText("Undo showed “B”");
  await button(page, "Redo").click();
  await expect(page.getByRole("alert")).toHaveText("Redo hid “B”");
});

test("a search ends where it began, or at the block that is asked for", async ({
  page,
  openEditor,
}) => {
  await openEditor(numbered(80));
  await scrollList(page, 1500);
  await button(page, "Search blocks").click();
  await page.getByRole("searchbox").fill("row 70");
  await expectRows(page, ["Row 70"]);
  await button(page, "Cancel").click();
  await expect.poll(() => scrollOffset(page)).toBe(1500);

  await button(page, "Search blocks").click();
  await page.getByRole("searchbox").fill("row 70");
  await fromRowMenu(page, "Row 70", "Show in the list");
  await expect(rowOf(page, "Row 69")).toBeInViewport();
  await expect(rowOf(page, "Row 70")).toBeInViewport({ ratio: 0.8 });
});

test("search finds a block by any of its words, and moves it from there", async ({
  page,
  openEditor,
}) => {
  const { storedTitles } = await openEditor([...numbered(40), "Café menu"]);
  await scrollList(page, 1500);
  await page.keyboard.press("Control+f");
  await page.getByRole("searchbox").fill("teapot");
  await expect(page.getByText("No blocks match")).toBeVisible();
  await page.getByRole("searchbox").fill(" MENU cafe");
  await expectRows(page, ["Café menu"]);
  await expect(rowOf(page, "Café menu")).toContainText("No. 41");
  await fromRowMenu(page, "Café menu", "Move to top");
  await expect.poll(storedTitles).toEqual(["Café menu", ...numbered(40)]);
});

test("a block is added at the top, below a row, or as a copy", async ({ page, openEditor }) => {
  const { storedTitles } = await openEditor(["A", "B"]);
  await button(page, "Add block").click();
  await page.getByRole("radio", { name: "At the top" }).click();
  await choose(page, "Heading");
  await saveForm(page, { Title: "First" });
  await fromRowMenu(page, "A", "Add block below");
  await choose(page, "Text");
  await saveForm(page, { Text: "Between" });
  await fromRowMenu(page, "A", "Duplicate");
  await expect.poll(storedTitles).toEqual(["First", "A", "A", "Between", "B"]);
});

test("rows show their taps, and links are ordered by them in one step to undo", async ({
  page,
  server,
  openEditor,
}) => {
  const { id, blocks, storedTitles } = await openEditor(["A", heading("More"), "B", "C"], {
    published: true,
  });
  const visitor = checkedApi(server.url, undefined, { "user-agent": devices["Pixel 7"].userAgent });
  await visitor.countEvent({ body: { pageId: id, kind: "view" } });
  for (const index of [3, 3, 2]) {
    await visitor.countEvent({ body: { pageId: id, kind: "tap", blockId: blocks[index]!.id } });
  }
  await page.reload();
  await expect(rowOf(page, "B")).toContainText("1 tap · 100.0%");

  await button(page, "More actions").click();
  await choose(page, "Order by taps");
  await expect.poll(storedTitles).toEqual(["C", "More", "B", "A"]);
  await button(page.getByRole("alert"), "Undo").click();
  await expect.poll(storedTitles).toEqual(["A", "More", "B", "C"]);
});

test.describe("on a wide screen", () => {
  test.use(WIDE);

  test("every kind of edit is undone and redone", async ({ page, openEditor }) => {
    const { stored } = await openEditor(["A", "B"]);
    async function content() {
      await expectSaved(page);
      const { bio, blocks } = await stored();
      return { bio, blocks: blocks.map(({ id, hidden, config }) => ({ id, hidden, config })) };
    }
    const steps = [
      () => editBlock(page, "A", { Title: "Shop" }),
      () => page.getByRole("switch", { name: "Show B" }).click(),
      () => handleOf(page, "B").press("Home"),
      () => fromRowMenu(page, "Shop", "Duplicate"),
      () => fromRowMenu(page, "B", "Delete"),
      () =>
        page
          .getByRole("button", { name: "Edit profile" })
          .click()
          .then(() => saveForm(page, { Bio: "Pots" })),
    ];
    const states = [await content()];
    for (const step of steps) states.push(await step().then(content));
    expect(new Set(states.map((state) => JSON.stringify(state))).size).toBe(states.length);

    for (const state of states.slice(0, -1).reverse()) {
      await page.keyboard.press("Control+z");
      await expect.poll(content).toEqual(state);
    }
    for (const state of states.slice(1)) {
      await button(page, "Redo").click();
      await expect.poll(content).toEqual(state);
    }
  });

  test("neither the list nor the preview loses its place on a move", async ({
    page,
    openEditor,
  }) => {
    await openEditor(numbered(80));
    const previewed = page.frameLocator("iframe").locator(".block");
    const previewOffset = () => previewed.first().evaluate(() => scrollY);
    await previewed.nth(60).scrollIntoViewIfNeeded();
    const before = await previewOffset();
    await scrollList(page, 4400);

    await fromRowMenu(page, "Row 62", "Move to position");
    await page.getByLabel("Position").fill("60");
    await page.keyboard.press("Enter");
    await expect(previewed.nth(59)).toHaveText("Row 62");
    expect(await scrollOffset(page)).toBe(4400);
    expect(await previewOffset()).toBe(before);
  });
});
