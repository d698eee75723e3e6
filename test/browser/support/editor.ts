import { expect, type Locator, type Page } from "@playwright/test";

export const button = (within: Page | Locator, name: string) =>
  within.getByRole("button", { name, exact: true });

export const rowOf = (page: Page, title: string) =>
  page.getByTestId("block-row").filter({ has: button(page, `Reorder ${title}`) });

export const handleOf = (page: Page, title: string) => button(page, `Reorder ${title}`);

/** The titles of the rows that are drawn, from the top of the screen down. */
export function rowTitles(page: Page) {
  return page
    .getByTestId("block-row")
    .getByTestId("block-title")
    .evaluateAll((titles) =>
      titles
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((title) => title.textContent),
    );
}

export const expectRows = (page: Page, titles: string[]) =>
  expect.poll(() => rowTitles(page)).toEqual(titles);

export const expectSaved = (page: Page) =>
  expect(page.getByText("all changes saved")).toBeVisible();

/** Fills the open form's fields, by label, and saves it. */
export async function saveForm(page: Page, fields: Record<string, string> = {}) {
  const form = page.getByRole("dialog");
  for (const [label, value] of Object.entries(fields)) {
    await form.getByLabel(label, { exact: true }).fill(value);
  }
  await button(form, "Save").click();
  await expect(form).toBeHidden();
}

/** Presses lines of the picker: a type's name, and then any preset's. */
export async function choose(page: Page, ...names: string[]) {
  for (const name of names) {
    await page.getByRole("dialog").getByRole("button").getByText(name, { exact: true }).click();
  }
}

export async function addBlock(
  page: Page,
  kind: string | string[],
  fields?: Record<string, string>,
) {
  await button(page, "Add block").click();
  await choose(page, ...[kind].flat());
  await saveForm(page, fields);
}

export const openBlock = (page: Page, title: string) =>
  rowOf(page, title).getByTestId("block-title").click();

export async function editBlock(page: Page, title: string, fields: Record<string, string>) {
  await openBlock(page, title);
  await saveForm(page, fields);
}

export async function fromRowMenu(page: Page, title: string, action: string) {
  await button(page, `More for ${title}`).click();
  await page.getByRole("dialog").getByRole("button", { name: action }).click();
}

interface Point {
  x: number;
  y: number;
}

/** The middle of an element, once it has stopped moving. */
export async function middleOf(element: Locator): Promise<Point> {
  await element.hover({ trial: true });
  const { x, y, width, height } = (await element.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Puts a finger down on a touch screen, and the mouse's button elsewhere. */
export async function press(page: Page, start: Point) {
  const hasTouch = await page.evaluate(() => navigator.maxTouchPoints > 0);
  const devTools = hasTouch ? await page.context().newCDPSession(page) : null;
  const touch = (type: "touchStart" | "touchMove" | "touchEnd", ...touchPoints: Point[]) =>
    devTools?.send("Input.dispatchTouchEvent", { type, touchPoints });
  let at = start;
  await (touch("touchStart", at) ?? page.mouse.move(at.x, at.y).then(() => page.mouse.down()));

  return {
    async moveTo({ x = at.x, y = at.y }: Partial<Point>, steps = 12) {
      for (let left = steps; left > 0; left--) {
        at = { x: at.x + (x - at.x) / left, y: at.y + (y - at.y) / left };
        await (touch("touchMove", at) ?? page.mouse.move(at.x, at.y));
      }
    },
    release: async () => void (await (touch("touchEnd") ?? page.mouse.up())),
  };
}

/** Lifts a row and holds it where another one stands. */
export async function holdRowOver(page: Page, title: string, otherTitle: string) {
  const start = await middleOf(handleOf(page, title));
  const end = await middleOf(handleOf(page, otherTitle));
  const pointer = await press(page, start);
  await pointer.moveTo(end);
  await expect(page.getByTestId("carried-row")).toBeVisible();
  return pointer;
}

export async function dragRow(page: Page, title: string, otherTitle: string) {
  await (await holdRowOver(page, title, otherTitle)).release();
  await expect(page.getByTestId("carried-row")).toBeHidden();
}

export async function swipeRow(page: Page, title: string, by: Partial<Point>) {
  const start = await middleOf(rowOf(page, title));
  const pointer = await press(page, start);
  await pointer.moveTo({ x: start.x + (by.x ?? 0), y: start.y + (by.y ?? 0) });
  await pointer.release();
}

const scrollerOf = (page: Page) => page.getByTestId("block-list").locator("> * > *").first();

export const scrollOffset = (page: Page) => scrollerOf(page).evaluate((list) => list.scrollTop);

export const scrollList = (page: Page, top: number) =>
  scrollerOf(page).evaluate((list, offset) => void (list.scrollTop = offset), top);
