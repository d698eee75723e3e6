import { PHONE, TOUCH_PHONE } from "../support/browser-app";
import { link } from "../support/server";
import {
  addBlock,
  button,
  dragRow,
  expectRows,
  expectSaved,
  handleOf,
  holdRowOver,
  middleOf,
  press,
  rowOf,
  rowTitles,
  scrollList,
  scrollOffset,
  swipeRow,
  fromRowMenu,
} from "./support/editor";
import { numbered, test } from "./support/editor-fixtures";
import { expect } from "./support/fixtures";

for (const [pointerName, device] of Object.entries({ touch: TOUCH_PHONE, mouse: PHONE })) {
  test.describe(`by ${pointerName}`, () => {
    test.use({ ...device, plan: "pro" });

    test("a block dragged to the top is first in the preview and on the public page", async ({
      page,
      openEditor,
      newDevice,
    }) => {
      const { url } = await openEditor([]);
      await addBlock(page, "Link", { URL: "example.com/shop", Title: "Shop" });
      await addBlock(page, "Text", { Text: "Open on Sundays" });
      await addBlock(page, "Heading", { Title: "This week" });
      await dragRow(page, "This week", "Shop");
      const order = ["This week", "Shop", "Open on Sundays"];
      await expectRows(page, order);

      await button(page, "Publish").click();
      await expect(page.getByText("Published · all changes saved")).toBeVisible();
      const visitor = await newDevice();
      await visitor.goto(url);
      await expect(visitor.locator(".block")).toContainText(order);
      await button(page, "Preview").click();
      await expect(page.frameLocator("iframe").locator(".block")).toContainText(order);
    });

    test("a drag past a hidden block survives a restart", async ({
      page,
      openEditor,
      newDevice,
    }) => {
      const blocks = ["A", { ...link("B"), hidden: true }, "C"];
      const { url } = await openEditor(blocks, { published: true });
      await dragRow(page, "C", "A");
      await page.reload();
      await expectRows(page, ["C", "A", "B"]);
      await expectSaved(page);

      const visitor = await newDevice();
      await visitor.goto(url);
      await expect(visitor.locator(".block")).toHaveText(["C", "A"]);
      await button(page, "Preview").click();
      await expect(page.frameLocator("iframe").locator(".block")).toHaveText(["C", "A"]);
    });

    test("a move far down a long page keeps the scroll position", async ({ page, openEditor }) => {
      const { storedTitles } = await openEditor(numbered(80));
      await scrollList(page, 4400);
      await dragRow(page, "Row 62", "Row 60");
      await expectSaved(page);
      expect((await storedTitles()).slice(59, 62)).toEqual(["Row 62", "Row 60", "Row 61"]);
      expect(await scrollOffset(page)).toBe(4400);
    });

    test("a row held at an edge scrolls the list to that end", async ({ page, openEditor }) => {
      const { storedTitles } = await openEditor(numbered(80));
      const list = (await page.getByTestId("block-list").boundingBox())!;
      await scrollList(page, 100_000);
      const start = await middleOf(handleOf(page, "Row 80"));
      const end = await scrollOffset(page);

      const up = await press(page, start);
      await up.moveTo({ y: list.y + 2 });
      await expect.poll(() => scrollOffset(page)).toBe(0);
      await up.release();
      await expect.poll(storedTitles).toEqual(["Row 80", ...numbered(79)]);

      const down = await press(page, await middleOf(handleOf(page, "Row 80")));
      await down.moveTo({ y: list.y + list.height + 30 });
      await expect.poll(() => scrollOffset(page)).toBe(end);
      await down.release();
      await expect.poll(storedTitles).toEqual(numbered(80));
    });

    test("no row jumps back while the first of two moves is slow", async ({ page, openEditor }) => {
      const { storedTitles } = await openEditor(["A", "B", "C"]);
      let answer!: () => void;
      const answered = new Promise<void>((resolve) => (answer = resolve));
      await page.route("**/blocks", (route) => answered.then(() => route.continue()));
      await dragRow(page, "C", "A");
      await dragRow(page, "B", "C");
      await expectRows(page, ["B", "C", "A"]);

      const seen = await page.evaluateHandle(() => {
        const orders = new Set<string>();
        (function watch() {
          const titles = [...document.querySelectorAll('[data-testid="block-title"]')];
          titles.sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top);
          orders.add(titles.map((title) => title.textContent).join(""));
          requestAnimationFrame(watch);
        })();
        return orders;
      });
      answer();
      await expectSaved(page);
      expect(await storedTitles()).toEqual(["B", "C", "A"]);
      expect(await seen.evaluate((orders) => [...orders])).toEqual(["BCA"]);
    });

    test("a change from elsewhere waits for the drop, and both are kept", async ({
      page,
      owner,
      openEditor,
    }) => {
      const { params, storedTitles } = await openEditor(["A", "B", "C"]);
      const landing = await rowOf(page, "B").boundingBox();
      const pointer = await holdRowOver(page, "C", "B");
      await expect.poll(() => page.getByTestId("landing-place").boundingBox()).toEqual(landing);

      await owner.api.addBlock({ params, body: { ...link("New"), place: "Zz" } });
      await expect(page.getByText("4 blocks")).toBeVisible();
      await expectRows(page, ["A", "C", "B"]);
      await pointer.release();
      await expectRows(page, ["New", "A", "C", "B"]);
      await expect.poll(storedTitles).toEqual(["New", "A", "C", "B"]);
    });

    test("a selected section is dragged as one", async ({ page, openEditor }) => {
      await openEditor(["A", { type: "heading", config: { title: "Classes" } }, "B", "C"]);
      await fromRowMenu(page, "Classes", "Select section");
      await dragRow(page, "Classes", "A");
      await expectRows(page, ["Classes", "B", "C", "A"]);
    });

    test("a swipe deletes, and Undo brings the same block back to its place", async ({
      page,
      openEditor,
    }) => {
      const { blocks, stored, storedTitles } = await openEditor(["A", "B", "C"]);
      await swipeRow(page, "B", { x: -180 });
      await expectRows(page, ["A", "C"]);
      await button(page.getByRole("alert"), "Undo").click();
      await expectRows(page, ["A", "B", "C"]);
      await expect(rowOf(page, "B").getByTestId("block-title")).toBeInViewport();
      await expectSaved(page);
      expect((await stored()).blocks[1]).toMatchObject({
        id: blocks[1]!.id,
        place: blocks[1]!.place,
      });

      await button(page, "Redo").click();
      await expect.poll(storedTitles).toEqual(["A", "C"]);
    });

    test("a short swipe springs back and opens nothing", async ({ page, openEditor }) => {
      await openEditor(["A", "B"]);
      const before = await handleOf(page, "A").boundingBox();
      await swipeRow(page, "A", { x: -50 });
      await expect.poll(() => handleOf(page, "A").boundingBox()).toEqual(before);
      await expect(page.getByRole("dialog")).toBeHidden();
      expect(await rowTitles(page)).toEqual(["A", "B"]);
    });

    test("a slanting flick neither moves nor deletes a row", async ({ page, openEditor }) => {
      const { storedTitles } = await openEditor(numbered(20));
      await swipeRow(page, "Row 4", { x: -20, y: -300 });
      if (pointerName === "touch") await expect.poll(() => scrollOffset(page)).toBeGreaterThan(200);
      await expect(button(page, "Undo")).toBeDisabled();
      await expect(page.getByRole("checkbox")).toHaveCount(0);
      expect(await storedTitles()).toEqual(numbered(20));
    });
  });
}
