import { readFile } from "node:fs/promises";
import path from "node:path";

import { publicPage } from "@fingerpost/renderer/documents/public-page";
import { createPreviewFeed } from "@fingerpost/renderer/preview/feed";
import type { TapTarget } from "@fingerpost/renderer/preview/messages";
import { PREVIEW_SHELL } from "@fingerpost/renderer/preview/shell";
import { LAYOUTS } from "@fingerpost/rules/design/choices";
import type { VisiblePage } from "@fingerpost/rules/visibility";
import { FONT_FOLDER } from "@fingerpost/server/public-page/font-folder";
import { expect, type Page, test } from "@playwright/test";
import fc from "fast-check";

import { everyBlock, pageShowing, SOME_PICTURE } from "../support/every-block";
import { link } from "../support/server";

const options = {
  now: new Date(),
  resolvePicture: () => "data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg'/%3E",
};

/** The preview's frame in an empty host, fed from this process. */
async function openFrame(page: Page) {
  const taps: TapTarget[] = [];
  const requests: string[] = [];
  const feed = createPreviewFeed({
    post: (text) => void page.evaluate((data) => frames[0]!.postMessage(data, "*"), text),
    loadFont: (file) => readFile(path.join(FONT_FOLDER, file), "base64"),
    onTap: (target) => taps.push(target),
  });
  page.on("request", (request) => requests.push(request.url()));
  await page.exposeFunction("receive", feed.receive);
  await page.setContent(`<script>addEventListener("message", ({ data }) => receive(data))</script>
    <iframe sandbox="allow-scripts" width="360" height="700"></iframe>`);
  await page
    .locator("iframe")
    .evaluate((iframe, shell) => iframe.setAttribute("srcdoc", shell), PREVIEW_SHELL);
  const show = (shown: VisiblePage) => feed.show(shown, options);
  return { feed, show, taps, requests, frame: page.frameLocator("iframe") };
}

/** Markup cut at each tag, with attributes sorted, since a patch adds new ones last. */
const piecesOf = (html: string) =>
  html.split(/[<>]/).map((piece) =>
    piece
      .split(/ (?=[\w-]+=")/)
      .sort()
      .join(" "),
  );

const longPage = () =>
  pageShowing(Array.from({ length: 80 }, (_, index) => link(`Link ${index + 1}`)));

test("after any run of edits, the patched frame holds the public page's markup", async ({
  page,
}) => {
  const { show, frame } = await openFrame(page);
  const start = pageShowing([...everyBlock(), link("A"), link("B")]);
  const changes = fc.record({
    blocks: fc.shuffledSubarray(start.blocks),
    layout: fc.constantFrom(...LAYOUTS),
    bio: fc.constantFrom("", "Pots"),
    avatarUrl: fc.constantFrom(null, SOME_PICTURE),
    background: fc.constantFrom(
      start.background,
      { kind: "animated", value: "tide" },
      { kind: "image", value: SOME_PICTURE },
    ),
  });

  for (const change of fc.sample(changes, { seed: 4, numRuns: 30 })) {
    const edited = { ...start, ...change };
    show(edited);
    const { html } = publicPage(edited, { ...options, url: "", cardUrl: "", arrangement: "a" });
    const body = await page.evaluate(
      (source) => new DOMParser().parseFromString(source, "text/html").body.innerHTML,
      html,
    );
    await expect
      .poll(() => frame.locator("body").innerHTML().then(piecesOf))
      .toEqual(piecesOf(body.replace(/<main[^>]*>/, "<main>").replace(/<script>.*/s, "")));
  }
});

test("a move, a new title and a new background leave the scroll position alone", async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  const { feed, show, frame } = await openFrame(page);
  const start = longPage();
  const moved = start.blocks[61]!;
  feed.reveal(moved.id);
  show(start);
  await expect(frame.getByText("Link 62")).toBeInViewport();
  const scrolled = () => frame.locator("html").evaluate((html) => html.scrollTop);
  const before = await scrolled();

  const blocks = start.blocks.toSpliced(61, 1).toSpliced(59, 0, moved);
  show({ ...start, blocks, title: "Renamed", background: { kind: "animated", value: "aurora" } });
  await expect(frame.getByRole("link").nth(59)).toHaveText("Link 62");
  expect(await scrolled()).toBe(before);
});

test("taps are reported, and nothing is opened, submitted or counted", async ({ page }) => {
  const { show, frame, taps, requests } = await openFrame(page);
  const shown = pageShowing([
    link("Shop"),
    ...everyBlock().filter(({ type }) => type === "product"),
  ]);
  const [shop, product] = shown.blocks.map(({ id }) => ({ kind: "block", id }));
  show(shown);

  await frame.getByRole("link", { name: "Report this page" }).click();
  await frame.getByRole("heading", { name: shown.title }).click();
  await frame.getByRole("link", { name: "Shop" }).click();
  await frame.getByRole("link", { name: "Shop" }).click({ button: "middle" });
  await frame.locator("summary").click();
  await frame.getByRole("textbox").fill("buyer@example.com");
  await frame.locator("button").click();

  await expect.poll(() => taps).toEqual([{ kind: "profile" }, shop, product, product]);
  expect(requests).toEqual([]);
  expect(page.context().pages()).toHaveLength(1);
});

test("labels outlive an edit, take no room and can be lifted", async ({ page }) => {
  const { feed, show, frame } = await openFrame(page);
  const start = pageShowing([link("Shop")]);
  const { id } = start.blocks[0]!;
  const block = frame.locator(".block");
  const label = () => block.evaluate((element) => getComputedStyle(element, "::after").content);
  show(start);
  const room = await block.boundingBox();

  feed.label({ [id]: "Seen by 80%" });
  show({ ...start, blocks: [{ id, ...link("Store") }] });
  await expect(block).toHaveText("Store");
  expect(await label()).toBe('"Seen by 80%"');
  expect(await block.boundingBox()).toEqual(room);
  feed.label(null);
  await expect.poll(label).toBe("none");
});
