import { randomUUID } from "node:crypto";

import { pictures } from "@fingerpost/database/schema/media";
import { uploadFile } from "@fingerpost/dev/seed/pictures";
import { MAX_PICTURE_BYTES, MAX_STORED_PICTURE_BYTES } from "@fingerpost/rules/media";
import { eq } from "drizzle-orm";
import sharp from "sharp";
import { describe, expect, test } from "vitest";

import { SOME_PICTURE } from "../support/every-block";
import { colorAt, download, HEIC_BYTES, plainPicture, sidewaysPhoto } from "../support/pictures";
import { makePage } from "../support/server";
import { sharedServer } from "../support/shared-server";

const server = await sharedServer();
const { api } = await server.signUp();
const small = await plainPicture(300, 200).png().toBuffer();

const served = (url: string) => download(server.url + url);
const widthOf = async (url: string) => (await sharp(await served(url)).metadata()).width;
const refusal = (status: number, reason: RegExp) => ({
  status,
  message: expect.stringMatching(reason),
});

describe("an uploaded picture", () => {
  test("is turned upright and loses its tags", async () => {
    const photo = await sidewaysPhoto();
    expect(await sharp(photo).metadata()).toMatchObject({
      orientation: 6,
      exif: expect.anything(),
    });

    const { url, width, height } = await uploadFile(api, photo);
    const stored = await served(url);
    expect([width, height]).toEqual([1280, 1920]);
    expect(await colorAt(stored, 1200, 10)).toEqual([1, 0, 0, 1]);
    expect(await colorAt(stored, 10, 1900)).toEqual([0, 0, 1, 1]);
    const { exif, xmp, icc, format } = await sharp(stored).metadata();
    expect({ exif, xmp, icc, format }).toEqual({ format: "webp" });
  });

  test("comes in the next kept width, and is never enlarged", async () => {
    const { url } = await uploadFile(api, await plainPicture(900, 600).jpeg().toBuffer());
    const queries = ["?w=192", "?w=200", "?w=640", "?w=1280", "?w=wide", ""];
    const widths = await Promise.all(queries.map((query) => widthOf(url + query)));
    expect(widths).toEqual([192, 288, 640, 900, 900, 900]);
  });

  test("is served to anyone as immutable", async () => {
    const { headers } = await fetch(server.url + (await uploadFile(api, small)).url);
    expect(headers.get("cache-control")).toBe("public, max-age=31536000, immutable");
    expect(headers.get("content-type")).toBe("image/webp");
  });

  test.each(["jpeg", "png", "webp", "gif", "avif"] as const)("may be a %s", async (format) => {
    const file = await plainPicture(64, 48).toFormat(format).toBuffer();
    expect(await uploadFile(api, file)).toMatchObject({ width: 64, height: 48 });
  });

  test.each([
    ["transparent", plainPicture(2000, 50, "#00000000").png(), [0, 0, 0, 0]],
    ["made for print", plainPicture(50, 50, "#ff0000").toColourspace("cmyk").jpeg(), [1, 0, 0, 1]],
    ["16 bits deep", plainPicture(50, 50, "#0000ff").toColourspace("rgb16").png(), [0, 0, 1, 1]],
    ["grey", plainPicture(50, 50, "#eeeeee").toColourspace("b-w").jpeg(), [1, 1, 1, 1]],
    ["one pixel high", plainPicture(9000, 1, "#ff0000").png(), [1, 0, 0, 1]],
    ["one pixel wide", plainPicture(1, 20_000, "#ff0000").png(), [1, 0, 0, 1]],
  ])("keeps its colour when it is %s", async (_, picture, color) => {
    const { url } = await uploadFile(api, await picture.toBuffer());
    expect(await colorAt(await served(`${url}?w=192`), 0, 0)).toEqual(color);
  });
});

describe("a picture's id", () => {
  test("can be chosen, and sending it again changes nothing", async () => {
    const id = randomUUID();
    const sent = await Promise.all([1, 2, 3].map(() => uploadFile(api, small, { id })));
    const other = await uploadFile(api, await plainPicture(50, 50).png().toBuffer(), { id });
    const url = `/media/${id}-300x200.webp`;
    expect([...sent, other].map((picture) => picture.url)).toEqual([url, url, url, url]);
    expect(await widthOf(url)).toBe(300);
  });

  test("can't be that of another account's picture", async () => {
    const id = randomUUID();
    await uploadFile(api, small, { id });
    const other = await server.signUp();
    await expect(uploadFile(other.api, small, { id })).rejects.toMatchObject(
      refusal(409, /that id/),
    );
  });

  test("that is unknown gets a 404 that is not cached", async () => {
    for (const name of [`${randomUUID()}-300x200.webp`, "me.jpg"]) {
      const { status, headers } = await fetch(`${server.url}/media/${name}`);
      expect([status, headers.get("cache-control")]).toEqual([404, null]);
    }
  });
});

describe("an upload is refused", () => {
  test.each([
    ["HEIC bytes named me.jpg", HEIC_BYTES, /HEIC/],
    ["text", "Dear diary", /isn't a picture/],
    ["an empty file", "", /isn't a picture/],
    ["SVG", `<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>`, /isn't a picture/],
    ["half a picture", small.subarray(0, small.length / 2), /cut short/],
  ])("by name when it is %s", async (_, file, reason) => {
    await expect(uploadFile(api, file)).rejects.toMatchObject(refusal(400, reason));
  });

  test.each([1, 5_000_000])("when it is %i bytes past 20 MB", async (extra) => {
    const file = Buffer.concat([small], MAX_PICTURE_BYTES + extra);
    await expect(uploadFile(api, file)).rejects.toMatchObject(refusal(413, /20 MB/));
  });

  test("when its header claims more than 110 megapixels", async () => {
    const file = await plainPicture(16, 16).jpeg().toBuffer();
    const frame = file.indexOf(Buffer.from([0xff, 0xc0]));
    file.writeUInt16BE(10_001, frame + 5);
    file.writeUInt16BE(11_000, frame + 7);
    await expect(uploadFile(api, file)).rejects.toMatchObject(refusal(400, /110 megapixels/));
  });

  test("once the account is full, even when uploads race for the last room", async () => {
    const account = await server.signUp();
    const { db } = server.context;
    const theirs = eq(pictures.ownerId, account.user.id);
    await uploadFile(account.api, small);
    const [first] = await db.select().from(pictures).where(theirs);
    const storedBytes = MAX_STORED_PICTURE_BYTES - first!.storedBytes;
    await db.update(pictures).set({ storedBytes }).where(theirs);

    const raced = await Promise.allSettled([1, 2, 3].map(() => uploadFile(account.api, small)));
    const full = { reason: refusal(400, /1 GB/) };
    expect(raced.filter(({ status }) => status === "rejected")).toMatchObject([full, full]);
    expect(await db.$count(pictures, theirs)).toBe(2);
  });

  test("without a file, or as JSON", async () => {
    const form = new FormData();
    form.append("file", "me.jpg");
    for (const body of [form, { file: "me.jpg" } as never]) {
      await expect(api.uploadPicture({ body })).rejects.toMatchObject(refusal(400, /field “file”/));
    }
  });

  test("from someone signed out, or for a stranger's page", async () => {
    await expect(uploadFile(server.api, small)).rejects.toMatchObject({ status: 401 });
    const { id: pageId } = await makePage((await server.signUp()).api);
    await expect(uploadFile(api, small, { pageId })).rejects.toMatchObject(
      refusal(404, /Page not found/),
    );
  });
});

test("a picture that is not stored is refused wherever it would be shown", async () => {
  const owner = await server.signUp();
  const page = await makePage(owner.api, { blocks: ["A"] });
  const params = { id: page.id, blockId: page.blocks[0].id };
  const { url } = await uploadFile(owner.api, small);
  const at = (field: string) => ({ fields: { [field]: expect.stringContaining("isn't stored") } });

  for (const imageUrl of [SOME_PICTURE, url.replace("300x", "301x")]) {
    await expect(
      owner.api.addBlock({ params, body: { type: "photo", config: { imageUrl } } }),
    ).rejects.toMatchObject(at("config.imageUrl"));
    await expect(
      owner.api.changeBlock({ params, body: { config: { imageUrl } } }),
    ).rejects.toMatchObject(at("config.imageUrl"));
    await expect(
      owner.api.changePage({ params, body: { avatarUrl: imageUrl } }),
    ).rejects.toMatchObject(at("avatarUrl"));
    await expect(
      owner.api.changePage({ params, body: { background: { kind: "image", value: imageUrl } } }),
    ).rejects.toMatchObject(at("background"));
  }
  expect(await owner.api.getPage({ params })).toEqual(page);
});

test("a picture that a server has just served is gone there once its page is deleted", async () => {
  const [owner, twin] = [await server.signUp(), await server.twin()];
  const { url: imageUrl } = await uploadFile(owner.api, small);
  const page = await makePage(owner.api, { blocks: [{ type: "photo", config: { imageUrl } }] });
  expect((await fetch(twin.url + imageUrl)).status).toBe(200);
  await owner.api.deletePage({ params: page });
  expect((await fetch(twin.url + imageUrl)).status).toBe(404);
});
