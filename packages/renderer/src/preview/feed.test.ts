import { setImmediate as settled } from "node:timers/promises";

import { DEFAULT_DESIGN } from "@fingerpost/rules/design/choices";
import type { VisiblePage } from "@fingerpost/rules/visibility";
import { expect, test, vi } from "vitest";

import { createPreviewFeed } from "./feed";

const link = (id: string, title = id) =>
  ({ id, type: "link", config: { title, url: "https://example.com" } }) as const;

const PAGE: VisiblePage = {
  ...DEFAULT_DESIGN,
  id: "page",
  slug: "kiln",
  title: "Kiln",
  bio: "",
  avatarUrl: null,
  timeZone: "UTC",
  blocks: [link("a"), link("b")],
};

function connect() {
  const posted: Record<string, unknown>[] = [];
  const loadFont = vi.fn(async (file: string) => btoa(file));
  const feed = createPreviewFeed({
    post: (text) => posted.push(JSON.parse(text)),
    loadFont,
    onTap() {},
  });
  const messages = async () => (await settled(posted)).splice(0);
  return {
    feed,
    loadFont,
    messages,
    ready() {
      feed.receive('{"type":"ready"}');
      return messages();
    },
    show(changes: Partial<VisiblePage> = {}) {
      feed.show({ ...PAGE, ...changes }, { now: new Date(0) });
      return messages();
    },
  };
}

async function showing() {
  const preview = connect();
  await preview.ready();
  await preview.show();
  return preview;
}

test("nothing is posted before the frame is ready, and everything each time that it is", async () => {
  const { feed, show, ready } = connect();
  feed.label({ a: { text: "12 taps" } });
  feed.reveal("b");
  expect(await show()).toEqual([]);
  const first = await ready();
  expect(first).toMatchObject([
    { type: "patch", order: ["a", "b"], fonts: [{ family: "inter" }] },
    { type: "label", labels: { a: { text: "12 taps" } } },
    { type: "reveal", blockId: "b" },
  ]);
  expect(await ready()).toEqual(first);
});

test("a keystroke posts one block, and an unchanged page nothing", async () => {
  const { show } = await showing();
  expect(await show()).toEqual([]);
  expect(await show({ blocks: [link("a"), link("b", "Bowls")] })).toEqual([
    { type: "patch", blocks: { b: expect.stringContaining("Bowls") }, fonts: [] },
  ]);
});

test("a move posts only the order", async () => {
  const { show } = await showing();
  expect(await show({ blocks: [link("b"), link("a")] })).toEqual([
    { type: "patch", order: ["b", "a"], blocks: {}, fonts: [] },
  ]);
});

test("a new font arrives with the latest page, and only once", async () => {
  const { show, loadFont, messages } = await showing();
  const waiting: ((base64: string) => void)[] = [];
  loadFont.mockReturnValueOnce(new Promise((resolve) => waiting.push(resolve)));
  expect(await show({ font: "lora" })).toEqual([]);
  expect(await show({ font: "lora", title: "Typed meanwhile" })).toEqual([]);
  waiting[0]!("TG9yYQ==");
  expect(await messages()).toMatchObject([
    { body: expect.stringContaining("Typed meanwhile"), fonts: [{ family: "lora" }] },
  ]);
  await show();
  expect(await show({ font: "lora" })).toMatchObject([{ fonts: [] }]);
});

test("a font that fails to load holds nothing up, and is tried again", async () => {
  const { show, loadFont } = await showing();
  loadFont.mockRejectedValueOnce(new Error("Offline"));
  expect(await show({ font: "lora" })).toMatchObject([
    { css: expect.stringContaining("lora"), fonts: [] },
  ]);
  expect(await show({ font: "lora" })).toMatchObject([{ fonts: [{ family: "lora" }] }]);
});
