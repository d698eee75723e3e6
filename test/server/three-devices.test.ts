import { randomUUID } from "node:crypto";
import { setImmediate as nextTurn } from "node:timers/promises";

import { unreachable } from "@fingerpost/contract/errors";
import { routes } from "@fingerpost/contract/table";
import { placesAt } from "@fingerpost/rules/places";
import { HOUR_MS } from "@fingerpost/rules/time";
import fc from "fast-check";
import { expect, it } from "vitest";

import { startDevice } from "../support/device";
import { link, makePage } from "../support/server";
import { sharedServer } from "../support/shared-server";

const server = await sharedServer();

const loseReply = (send) => send().then(() => Promise.reject(unreachable()));
const change = (device, block, changes) =>
  block && device.sync.edit({ kind: "changeBlock", blockId: block.id, changes });

/** What a device can do or suffer. `block` is one that it shows, and `n` any number. */
const STEPS = {
  add(device, _block, n) {
    const id = randomUUID();
    const place = placesAt(device.page.blocks, [id], n % 5)[id];
    device.added.push(id);
    device.sync.edit({ kind: "addBlock", block: { ...link(`Added ${n}`), id, place } });
  },
  retitle: (device, block, n) => change(device, block, { config: { title: `Title ${n}` } }),
  relink: (device, block, n) =>
    change(device, block, { config: { url: `https://example.com/${n}` } }),
  toggle: (device, block) => change(device, block, { hidden: !block?.hidden }),
  remove: (device, block) => change(device, block, { deleted: true }),
  move: (device, block, n) =>
    block &&
    device.sync.edit({
      kind: "moveBlocks",
      move: { places: placesAt(device.page.blocks, [block.id], n % 5) },
    }),
  rewriteBio: (device, _block, n) =>
    device.sync.edit({ kind: "changePage", changes: { bio: `Bio ${n}` } }),
  undo: (device) => device.sync.undo(),
  redo: (device) => device.sync.redo(),
  switchNetwork: (device) => (device.online = !device.online) && device.sync.retry(),
  loseReplies: (device, _block, n) => (device.repliesToLose = (n % 2) + 1),
  misSetClock: (device, _block, n) => (device.clockErrorMs += (n - 499.5) * HOUR_MS),
  restart: (device) => device.restart(),
  catchUp: (device) =>
    device.sync
      .drained()
      .then(device.sync.refresh)
      .catch(() => {}),
  reverse: (device) =>
    device.sync.edit({
      kind: "moveBlocks",
      move: { order: device.page.blocks.map(({ id }) => id).reverse() },
    }),
};

const scripts = (names) =>
  fc.array(fc.tuple(fc.nat(2), fc.constantFrom(...names), fc.nat(999)), {
    minLength: 40,
    maxLength: 70,
  });

/** Plays a script on three devices, lets them all sync, and gives every write that each sent. */
async function play(script) {
  const { api, token } = await server.signUp({ plan: "pro" });
  const [{ id }, spare] = [await makePage(api), await makePage(api)];
  const devices = await Promise.all([0, 1, 2].map(() => startDevice(server.url, token, id)));
  for (const device of devices) {
    Object.assign(device, { added: [], writes: [], repliesToLose: 0 });
    device.network = (send, name, { params, body }) => {
      if (routes[name].method === "GET") return send();
      device.writes.push({ name, params, body });
      return device.repliesToLose-- > 0 ? loseReply(send) : send();
    };
  }
  const settleAll = async () => {
    for (const device of [...devices, ...devices])
      await Object.assign(device, { repliesToLose: 0 }).settle();
  };

  devices.forEach((device, n) => STEPS.add(device, undefined, n));
  await settleAll();
  for (const [index, step, n] of script) {
    const { blocks } = devices[index].page;
    await STEPS[step](devices[index], blocks[n % blocks.length], n);
    await nextTurn();
  }
  await settleAll();

  const page = await api.getPage({ params: { id } });
  for (const device of devices) {
    expect(device.page).toEqual(page);
    expect(device.status).toMatchObject({ activity: "saved", refused: [] });
  }
  expect(page.blocks.map((block) => block.position)).toEqual([...page.blocks.keys()]);
  return { api, page, spare, devices, writes: devices.flatMap((device) => device.writes) };
}

/** For each field, such as "<block id> title", the values that were written at its latest time. */
function latestValues(writes) {
  const latest = new Map();
  for (const { name, params, body } of writes) {
    const { updatedAt, config, places = {}, id = params.blockId ?? "page", ...fields } = body;
    const set = {
      ...(name === "addBlock" && { hidden: false, deleted: false }),
      ...fields,
      ...config,
    };
    for (const [field, value] of [
      ...Object.entries(set).map(([key, one]) => [`${id} ${key}`, one]),
      ...Object.entries(places).map(([moved, place]) => [`${moved} place`, place]),
    ]) {
      if (!(latest.get(field)?.updatedAt >= updatedAt))
        latest.set(field, { updatedAt, values: new Set() });
      if (latest.get(field).updatedAt === updatedAt) latest.get(field).values.add(value);
    }
  }
  return new Map([...latest].map(([field, { values }]) => [field, [...values]]));
}

async function expectResendingToChangeNothing({ api, page, writes }) {
  for (const { name, params, body } of writes) await api[name]({ params, body });
  expect(await api.getPage({ params: { id: page.id } })).toEqual(page);
}

/** Sends the same writes to another page, a whole device at a time, under new block ids. */
async function replayOn({ id }, api, devices) {
  let writes = JSON.stringify(devices.flatMap((device) => device.writes));
  for (const added of devices.flatMap((device) => device.added))
    writes = writes.replaceAll(added, randomUUID());
  // A device can only edit a block whose addition has arrived.
  const arrivals = JSON.parse(writes).sort(
    (a, b) => (b.name === "addBlock") - (a.name === "addBlock"),
  );
  for (const { name, params, body } of arrivals)
    await api[name]({ params: { ...params, id }, body });
  return api.getPage({ params: { id } });
}

const contentOf = ({ bio, blocks }) => [
  bio,
  blocks.map(({ config, hidden, place }) => [config, hidden, place]),
];
const runs = (numRuns) => ({ seed: 2027, numRuns, endOnFailure: true });

it("leaves each field with its latest edit, whichever device's edits arrive first", async () => {
  await fc.assert(
    fc.asyncProperty(
      scripts(Object.keys(STEPS).filter((step) => step !== "reverse")),
      async (script) => {
        const played = await play(script);
        const { api, page, devices, writes } = played;
        const latest = latestValues(writes);

        expect(latest.get("page bio") ?? [""]).toContain(page.bio);
        for (const id of devices.flatMap((device) => device.added)) {
          const found = page.blocks.filter((block) => block.id === id);
          expect(latest.get(`${id} deleted`).map((deleted) => (deleted ? 0 : 1))).toContain(
            found.length,
          );
        }
        for (const { id, hidden, place, config } of page.blocks) {
          for (const [field, value] of Object.entries({ hidden, place, ...config })) {
            expect(latest.get(`${id} ${field}`)).toContain(value);
          }
        }
        await expectResendingToChangeNothing(played);

        // Two edits of one field in the same millisecond are a tie, which the first to arrive wins.
        fc.pre([...latest.values()].every((values) => values.length === 1));
        expect(contentOf(await replayOn(played.spare, api, devices.reverse()))).toEqual(
          contentOf(page),
        );
      },
    ),
    runs(12),
  );
}, 180_000);

it("brings all devices to the same page when whole-list orders are among the edits", async () => {
  await fc.assert(
    fc.asyncProperty(scripts(Object.keys(STEPS)), async (script) => {
      await expectResendingToChangeNothing(await play(script));
    }),
    runs(12),
  );
}, 180_000);
