import type { Api } from "@fingerpost/contract/client";
import { uploadFile } from "@fingerpost/dev/seed/pictures";
import { DAY_MS } from "@fingerpost/rules/time";
import { clearUnusedPictures } from "@fingerpost/server/media/clear";
import { liftTakeDown, takeDown } from "@fingerpost/server/public-page/take-down";
import { expect, test } from "vitest";

import { plainPicture } from "../support/pictures";
import { makePage } from "../support/server";
import { sharedServer } from "../support/shared-server";

const server = await sharedServer();
const file = await plainPicture(40, 40).png().toBuffer();

const upload = async (api: Api, pageId?: string) =>
  (await uploadFile(api, file, pageId ? { pageId } : {})).url;
const photo = (imageUrl: string) => ({ type: "photo", config: { imageUrl } }) as const;
const stillThere = (...urls: string[]) =>
  Promise.all(urls.map(async (url) => (await fetch(server.url + url)).ok));

async function clearAfter(days: number) {
  server.clock.advance(days * DAY_MS);
  await clearUnusedPictures.run(server.context);
}

test("a picture that nothing uses goes after a week; one that Undo could bring back stays", async () => {
  const { api } = await server.signUp();
  const [avatarUrl, backdrop, deleted, unused] = [
    await upload(api),
    await upload(api),
    await upload(api),
    await upload(api),
  ];
  const { id, blocks } = await makePage(api, { blocks: [photo(deleted)] });
  const background = { kind: "image", value: backdrop } as const;
  await api.changePage({ params: { id }, body: { avatarUrl, background } });
  await api.changeBlock({ params: { id, blockId: blocks[0]!.id }, body: { deleted: true } });

  await clearAfter(6);
  expect(await stillThere(unused)).toEqual([true]);
  await clearAfter(2);
  expect(await stillThere(avatarUrl, backdrop, deleted, unused)).toEqual([true, true, true, false]);

  await api.changePage({ params: { id }, body: { avatarUrl: null } });
  await clearAfter(6);
  expect(await stillThere(avatarUrl), "its week starts when it is last used").toEqual([true]);
  await clearAfter(2);
  expect(await stillThere(avatarUrl)).toEqual([false]);
});

test("deleting a page removes its pictures at once, but none that another page needs", async () => {
  const { api } = await server.signUp({ plan: "pro" });
  const borrowed = await upload((await server.signUp()).api);
  const [own, shared] = [await upload(api), await upload(api)];
  const { id } = await makePage(api, { blocks: [own, shared, borrowed].map(photo) });
  const neverSaved = await upload(api, id);
  const other = await makePage(api, { blocks: [photo(shared)] });
  const forOtherPage = await upload(api, other.id);

  await api.deletePage({ params: { id } });
  expect(await stillThere(own, neverSaved)).toEqual([false, false]);
  expect(await stillThere(shared, borrowed, forOtherPage)).toEqual([true, true, true]);
});

test("what an editor put on someone's page outlives the editor's account", async () => {
  const [owner, editor] = [await server.signUp(), await server.signUp()];
  const params = { id: (await makePage(owner.api)).id };
  await owner.api.inviteMember({ params, body: { email: editor.email, role: "editor" } });
  const given = [await upload(editor.api, params.id), await upload(editor.api)];
  for (const url of given) await editor.api.addBlock({ params, body: photo(url) });
  await makePage(editor.api, { blocks: given.map(photo) });
  const unused = await upload(editor.api);

  await editor.api.deleteAccount();
  await clearAfter(0);
  expect(await stillThere(...given, unused)).toEqual([true, true, false]);
  await clearAfter(8);
  expect(await stillThere(...given)).toEqual([true, true]);

  await owner.api.deletePage({ params });
  expect(await stillThere(...given)).toEqual([false, false]);
});

test("a take-down hides the page's own pictures until it is lifted, and no borrowed one", async () => {
  const { api } = await server.signUp();
  const [own, borrowed] = [await upload(api), await upload((await server.signUp()).api)];
  const { id } = await makePage(api, { blocks: [photo(own), photo(borrowed)], published: true });
  expect(await stillThere(own, borrowed)).toEqual([true, true]);
  await takeDown(server.context, id);
  expect(await stillThere(own, borrowed)).toEqual([false, true]);
  await liftTakeDown(server.context, id);
  expect(await stillThere(own)).toEqual([true]);
});
