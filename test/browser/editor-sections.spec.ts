import { sendVisits } from "../support/visitors";
import { expectAccessible } from "./support/accessibility";
import {
  addBlock,
  button,
  choose,
  dragRow,
  expectRows,
  fromRowMenu,
  handleOf,
  rowOf,
} from "./support/editor";
import { heading, test } from "./support/editor-fixtures";
import { expect } from "./support/fixtures";

const SECTIONS = [heading("Shop"), "A", "B", heading("Learn"), "C", "D"];

test("a heading takes its section with it", async ({ page, openEditor }) => {
  await openEditor(SECTIONS);
  await fromRowMenu(page, "Learn", "Move section");
  await button(page, "Move up").click();
  await expectRows(page, ["Learn", "C", "D", "Shop", "A", "B"]);
  await handleOf(page, "Learn").press("Shift+ArrowDown");
  await expectRows(page, ["Shop", "A", "B", "Learn", "C", "D"]);
});

test("a folded section drags as one row", async ({ page, openEditor }) => {
  const { storedTitles } = await openEditor(SECTIONS);
  await button(page, "More actions").click();
  await choose(page, "Fold all sections");
  await expectRows(page, ["Shop", "Learn"]);
  await expect(rowOf(page, "Learn")).toContainText("2 blocks");
  await expectAccessible(page);

  await dragRow(page, "Learn", "Shop");
  await expectRows(page, ["Learn", "Shop"]);
  await expect.poll(storedTitles).toEqual(["Learn", "C", "D", "Shop", "A", "B"]);
  await button(page, "Unfold Shop").click();
  await expectRows(page, ["Learn", "Shop", "A", "B"]);
});

test("a block dropped or added below a folded section ends it, and stays in sight", async ({
  page,
  openEditor,
}) => {
  const { storedTitles } = await openEditor(SECTIONS);
  await button(page, "Fold Learn").click();
  await dragRow(page, "A", "Learn");
  await addBlock(page, "Text", { Text: "E" });
  await expectRows(page, ["Shop", "B", "Learn", "A", "E"]);
  await expect.poll(storedTitles).toEqual(["Shop", "B", "Learn", "C", "D", "A", "E"]);
});

test("a folded section is searched, and deleted whole in one step to undo", async ({
  page,
  openEditor,
}) => {
  const { storedTitles } = await openEditor([...SECTIONS, "Wheel class"]);
  await button(page, "Fold Learn").click();
  await button(page, "Search blocks").click();
  await page.getByRole("searchbox").fill("wheel");
  await expectRows(page, ["Wheel class"]);
  await button(page, "Cancel").click();

  await fromRowMenu(page, "Learn", "Delete section");
  await expect.poll(storedTitles).toEqual(["Shop", "A", "B"]);
  await button(page.getByRole("alert"), "Undo").click();
  await expect.poll(storedTitles).toEqual(["Shop", "A", "B", "Learn", "C", "D", "Wheel class"]);
});

test("a block moves under a heading by its name", async ({ page, openEditor }) => {
  await openEditor(SECTIONS);
  await handleOf(page, "A").click();
  await choose(page, "Under “Learn”");
  await expectRows(page, ["Shop", "B", "Learn", "A", "C", "D"]);
});

test("links are ordered by taps within their sections", async ({ page, openEditor }) => {
  const made = await openEditor(SECTIONS, { published: true });
  await sendVisits(made, { views: 1, tappers: 1, blockId: made.blocks[2]!.id });
  await sendVisits(made, { views: 3, tappers: 3, blockId: made.blocks[5]!.id });
  await page.reload();
  await expect(rowOf(page, "D")).toContainText("3 taps");
  await button(page, "More actions").click();
  await choose(page, "Order each section by taps");
  await expect.poll(made.storedTitles).toEqual(["Shop", "B", "A", "Learn", "D", "C"]);
});

test("steps, copies and selections treat a folded section as one row", async ({
  page,
  openEditor,
}) => {
  const { storedTitles } = await openEditor(SECTIONS);
  await button(page, "Fold Learn").click();
  await handleOf(page, "B").press("ArrowDown");
  await expectRows(page, ["Shop", "A", "Learn", "B"]);
  await fromRowMenu(page, "B", "Move up");
  await fromRowMenu(page, "Learn", "Duplicate");
  await expect.poll(storedTitles).toEqual(["Shop", "A", "B", "Learn", "C", "D", "Learn"]);

  await fromRowMenu(page, "A", "Select");
  await button(page, "Fold Shop").click();
  await expect(page.getByText("0 selected")).toBeVisible();
  await page.getByRole("checkbox", { name: "Select Shop" }).click();
  await expect(page.getByText("3 selected")).toBeVisible();
});
