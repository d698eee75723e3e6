import fc from "fast-check";
import { expect, test } from "vitest";

import {
  fittedSize,
  pictureId,
  picturesIn,
  pictureSize,
  pictureUrl,
  pictureUrlSchema,
} from "./media";

const side = fc.integer({ min: 1, max: 65_000 });
const anySize = fc.record({ width: side, height: side });
const ID = "0b1e7a52-3c1d-4e0f-9a55-6f1f2f6f8a10";

test("the server keeps the size, and so the address, that the device chose", () => {
  fc.assert(
    fc.property(fc.uuid(), anySize, (id, size) => {
      const onDevice = fittedSize(size);
      const url = pictureUrlSchema.parse(pictureUrl(id, fittedSize(onDevice)));
      expect([pictureId(url), pictureSize(url)]).toEqual([id, onDevice]);
    }),
    { seed: 4 },
  );
});

test.each([
  [4032, 3024, 1280, 960],
  [1000, 8000, 320, 2560],
  [90, 60, 90, 60],
])("%i×%i is kept at %i×%i", (width, height, ...kept) => {
  expect(Object.values(fittedSize({ width, height }))).toEqual(kept);
});

test("finds each picture in an edit once, and not one that a text mentions", () => {
  const [first, second, third] = [1, 2, 3].map((width) => pictureUrl(ID, { width, height: 1 }));
  const changes = { avatarUrl: first, bio: `See ${third}`, background: { value: second } };
  expect(picturesIn({ changes, blocks: [null, { imageUrl: first }] })).toEqual([first, second]);
});

test.each([`https://example.com/media/${ID}-1x1.webp`, `/media/${ID}-0x0.webp`, "/media/a.webp"])(
  "%s is no picture of ours",
  (url) =>
    expect(pictureUrlSchema.safeParse(url).error?.issues[0]?.message).toBe("Choose a picture"),
);
