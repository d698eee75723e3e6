import { randomUUID } from "node:crypto";

import { ApiError } from "@fingerpost/contract/errors";
import { setPlan } from "@fingerpost/dev/seed/set-plan";
import { placesAt } from "@fingerpost/rules/places";
import { HOUR_MS } from "@fingerpost/rules/time";
import { expect, it, onTestFinished, vi } from "vitest";

import { startDevice } from "../support/device";
import { link, makePage, titlesOf } from "../support/server";
import { sharedServer } from "../support/shared-server";

const server = await sharedServer();

async function open(blocks = ["A", "B", "C"]) {
  const owner = await server.signUp();
  const page = await makePage(owner.api, { blocks });
  const device = await startDevice(server.url, owner.token, page.id);
  onTestFinished(() => void (device.online = false));
  const params = { id: page.id };
  const saved = async () => titlesOf(await owner.api.getPage({ params }));
  return { owner, params, device, saved, ids: page.blocks.map((block) => block.id) };
}

const retitle = (blockId, title) => ({
  kind: "changeBlock",
  blockId,
  changes: { config: { title } },
});
const moveFirst = (page, id) => ({
  kind: "moveBlocks",
  move: { places: placesAt(page.blocks, [id], 0) },
});
const failWith = (status) => () =>
  Promise.reject(new ApiError(status, "any", `Failed with ${status}`));

it("opens offline after a restart with its edits, and sends them on reconnecting", async () => {
  const { device, saved, ids } = await open();
  device.online = false;
  device.sync.edit(retitle(ids[0], "A2"));
  device.sync.edit(moveFirst(device.page, ids[2]));
  await expect(device.sync.drained()).rejects.toMatchObject({ code: "unreachable" });
  await expect.poll(() => device.storage.values.size).toBe(3);

  await device.restart();
  expect(titlesOf(device.page)).toEqual(["C", "A2", "B"]);
  expect(device.status).toMatchObject({ activity: "waiting", unsent: 2 });

  await device.settle();
  expect(await saved()).toEqual(["C", "A2", "B"]);
  expect(device.status.activity).toBe("saved");
  expect([...device.storage.values.keys()]).toEqual([`copies.${device.page.id}`]);
});

it("never shows an older order while replies are slow or overtake each other", async () => {
  const { device, saved, ids } = await open();
  const held = [];
  device.network = (send) =>
    send().then((answer) => new Promise((resolve) => held.push(() => resolve(answer))));
  const orders = ["ABC"];
  device.sync.store.subscribe(({ page }) => {
    const order = titlesOf(page).join("");
    if (order !== orders.at(-1)) orders.push(order);
  });

  device.sync.edit(moveFirst(device.page, ids[2]));
  await expect.poll(() => held.length).toBe(1);
  void device.sync.refresh();
  device.sync.edit(moveFirst(device.page, ids[1]));
  await expect.poll(() => (held.pop()?.(), device.storage.values.size + held.length)).toBe(1);

  expect(orders).toEqual(["ABC", "CAB", "BCA"]);
  expect(await saved()).toEqual(["B", "C", "A"]);
});

it.each([401, 429, 500])(
  "keeps an edit that met a %i, and sends it later by itself",
  async (status) => {
    const { device, saved, ids } = await open();
    device.network = failWith(status);
    device.sync.edit(retitle(ids[0], "A2"));
    await expect.poll(() => device.status.activity).toBe("waiting");
    expect(titlesOf(device.page)[0]).toBe("A2");

    device.network = (send) => send();
    await expect.poll(saved).toEqual(["A2", "B", "C"]);
  },
);

it("lets the owner set aside an edit that keeps failing, so that the rest go on", async () => {
  const { device, saved, ids } = await open();
  device.network = (send, _name, { params }) =>
    params.blockId === ids[0] ? failWith(500)() : send();
  device.sync.edit(retitle(ids[0], "A2"));
  device.sync.edit(retitle(ids[1], "B2"));
  await expect.poll(() => device.status.stuck?.reason).toBe("Failed with 500");

  device.sync.setAside(device.status.stuck.id);
  await device.settle();
  expect(await saved()).toEqual(["A", "B2", "C"]);
  expect(device.status).toMatchObject({ stuck: null, refused: [{ reason: "Failed with 500" }] });
});

it("offers a retry once a call has hung for 15 seconds", async () => {
  const { device, saved, ids } = await open();
  device.network = () => new Promise(() => {});
  vi.useFakeTimers({ toFake: ["setTimeout"] });
  device.sync.edit(retitle(ids[0], "A2"));
  await vi.advanceTimersByTimeAsync(14_900);
  const early = device.status;
  await vi.advanceTimersByTimeAsync(200);
  vi.useRealTimers();
  expect(early).toMatchObject({ activity: "saving", stuck: null });
  expect(device.status.stuck.reason).toMatch(/longer than usual/);

  device.network = (send) => send();
  device.sync.retry();
  await expect.poll(saved).toEqual(["A2", "B", "C"]);
});

it("sets a refused block aside with the edits that need it, and a retry brings them all", async () => {
  const { owner, device, saved, ids } = await open(
    Array.from({ length: 20 }, (_, index) => `L${index}`),
  );
  const id = randomUUID();
  device.sync.edit({ kind: "addBlock", block: { ...link("Extra"), id, place: "b00" } });
  device.sync.edit(retitle(id, "Extra 2"));
  device.sync.edit(moveFirst(device.page, id));
  device.sync.edit(retitle(ids[0], "Kept"));
  await device.settle();
  expect(device.status).toMatchObject({
    activity: "saved",
    refused: [{ reason: "The Free plan allows 20 blocks on a page." }],
  });
  expect(titlesOf(device.page)).toEqual(await saved());
  expect(titlesOf(device.page)[0]).toBe("Kept");

  await setPlan(server, owner.user.id, "starter");
  await device.restart();
  device.sync.retry(device.status.refused[0].id);
  await device.settle();
  expect((await saved()).slice(0, 2)).toEqual(["Extra 2", "Kept"]);
});

it("restores a deleted block to its place, offline, after the server has dropped it", async () => {
  const { device, saved, ids } = await open();
  const undo = device.sync.edit({
    kind: "changeBlock",
    blockId: ids[1],
    changes: { deleted: true },
  });
  device.sync.edit(retitle(ids[0], "A2"));
  await device.settle();

  device.online = false;
  undo();
  expect(titlesOf(device.page)).toEqual(["A2", "B", "C"]);
  await device.settle();
  expect(await saved()).toEqual(["A2", "B", "C"]);

  device.sync.redo();
  expect(titlesOf(device.page)).toEqual(["A2", "C"]);
});

it("does not let a clock that went wrong offline beat a colleague's later edit", async () => {
  const { owner, params, device, saved, ids } = await open();
  device.online = false;
  device.clockErrorMs = 5 * HOUR_MS;
  device.sync.edit(retitle(ids[0], "Earlier"));
  const updatedAt = new Date(Date.now() + 50).toISOString();
  await owner.api.changeBlock({
    params: { ...params, blockId: ids[0] },
    body: { config: { title: "Later" }, updatedAt },
  });
  await expect.poll(() => new Date().toISOString() > updatedAt).toBe(true);

  await device.settle();
  expect((await saved())[0]).toBe("Later");
});

it("gives up pages' copies to store an edit on a full device", async () => {
  const { device, ids } = await open();
  const { values, multiSet } = device.storage;
  device.online = false;
  device.storage.multiSet = (pairs) =>
    values.size > 0 ? Promise.reject(new Error("Quota exceeded")) : multiSet(pairs);
  device.sync.edit(retitle(ids[0], "A2"));
  await expect.poll(() => [...values.keys()]).toEqual([expect.stringMatching(/^edits/)]);
  expect(device.warnings).toEqual([]);
});

it("still sends an edit that the device can't store, and says so", async () => {
  const { device, saved, ids } = await open();
  device.storage.multiSet = () => Promise.reject(new Error("Quota exceeded"));
  device.sync.edit(retitle(ids[0], "A2"));
  await device.settle();
  expect((await saved())[0]).toBe("A2");
  expect(device.warnings[0]).toMatch(/storage is full/);
});

it("keeps nothing of a page that is gone, and tells of the edits that went with it", async () => {
  const { owner, params, device, ids } = await open();
  device.online = false;
  device.sync.edit(retitle(ids[0], "A2"));
  await owner.api.deletePage({ params });

  await expect(device.settle()).rejects.toMatchObject({ status: 404 });
  expect(device.page).toBeUndefined();
  await expect.poll(() => device.storage.values.size).toBe(0);
  expect(device.warnings[0]).toMatch(/^1 change can't be saved/);
});
