import { uploadDrawing } from "@fingerpost/dev/seed/pictures";
import sharp from "sharp";
import { expect, test } from "vitest";

import { link, makePage } from "../support/server";
import { sharedServer } from "../support/shared-server";

const server = await sharedServer();
const { api } = await server.signUp({ plan: "premium" });

const RED_SQUARE = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400"><rect width="400" height="400" fill="red"/></svg>`;

async function cardUrlOf(pageUrl: string) {
  const html = await (await fetch(pageUrl)).text();
  return /property="og:image" content="([^"]+)"/.exec(html)![1]!;
}

async function cardOf(pageUrl: string) {
  const answer = await fetch(await cardUrlOf(pageUrl));
  expect(answer.headers.get("content-type")).toBe("image/jpeg");
  return Buffer.from(await answer.arrayBuffer());
}

async function expectColorAt(card: Buffer, left: number, top: number, color: number[]) {
  const pixel = await sharp(card).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  expect([...pixel]).toEqual(color.map((channel) => expect.closeTo(channel, -1)));
}

test("the card is a light 1200 by 630 picture with the page's colour and avatar", async () => {
  const { id, url } = await makePage(api, { blocks: ["A"], published: true });
  await api.changePage({
    params: { id },
    body: { theme: "moss", avatarUrl: await uploadDrawing(api, RED_SQUARE) },
  });

  const card = await cardOf(url);
  expect(await sharp(card).metadata()).toMatchObject({ width: 1200, height: 630 });
  expect(card.length).toBeLessThan(300_000);
  await expectColorAt(card, 10, 10, [0x1f, 0x33, 0x26]);
  await expectColorAt(card, 600, 220, [255, 0, 0]);
});

test("its address changes with what it shows, and only then", async () => {
  const { id, url } = await makePage(api, { blocks: ["A"], published: true });
  const [address, card] = [await cardUrlOf(url), await cardOf(url)];
  await api.addBlock({ params: { id }, body: link("B") });
  expect(await cardUrlOf(url)).toBe(address);
  await api.changePage({ params: { id }, body: { title: "Renamed" } });
  expect(await cardUrlOf(url)).not.toBe(address);
  expect(card.equals(await cardOf(url))).toBe(false);
});

test("it goes when the page is unpublished", async () => {
  const { id, url } = await makePage(api, { blocks: ["A"], published: true });
  const address = await cardUrlOf(url);
  await cardOf(url);
  await api.unpublishPage({ params: { id } });
  expect((await fetch(address)).status).toBe(404);
});

test.each([
  ["markup", '</span><b> & "it"'],
  ["one long word", "W".repeat(200)],
  ["other scripts", "دروس गणित 陶器 👩🏽‍🏫"],
  ["blank characters", "\u2800\u3164"],
  ["a tower of accents", `a${"\u0301".repeat(199)}`],
  ["the widest letter", "﷽".repeat(200)],
])("a title and bio of %s still make a card", async (_kind, text) => {
  const { id, url } = await makePage(api, { title: text, blocks: ["A"], published: true });
  await api.changePage({ params: { id }, body: { bio: text } });
  expect(await sharp(await cardOf(url)).metadata()).toMatchObject({ width: 1200, height: 630 });
});
