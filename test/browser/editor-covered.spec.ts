import { makePage } from "../support/server";
import { button, rowOf } from "./support/editor";
import { expect, test } from "./support/fixtures";

test.use({ plan: "pro" });

test("a long list keeps its place, and draws no more rows, while Preview covers it", async ({
  page,
  owner,
  open,
}) => {
  const { id } = await makePage(owner.api, {
    blocks: Array.from({ length: 120 }, (_, n) => `Link ${n + 1}`),
  });
  await open(`/pages/${id}`);
  await rowOf(page, "Link 1").hover();
  await page.mouse.wheel(0, 100_000);
  await expect(rowOf(page, "Link 119")).toBeInViewport();

  await button(page, "Preview").click();
  await expect(page.getByTitle("Page preview").contentFrame().getByText("Link 120")).toBeAttached();
  expect(await page.getByTestId("block-row").count()).toBeLessThan(60);
  await button(page, "Back").click();
  await expect(rowOf(page, "Link 119")).toBeInViewport();
});
