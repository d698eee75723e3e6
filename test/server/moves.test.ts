import { placesAt } from "@fingerpost/rules/places";
import { DAY_MS } from "@fingerpost/rules/time";
import { expect, it } from "vitest";

import { makePage } from "../support/server";
import { sharedServer } from "../support/shared-server";
import { sendVisits } from "../support/visitors";

const server = await sharedServer();

async function open() {
  const { api } = await server.signUp();
  const page = await makePage(api, { blocks: [..."ABCD"], published: true });
  const params = { id: page.id };
  return {
    api,
    params,
    page,
    ids: page.blocks.map(({ id }) => id),
    order: (order) => api.moveBlocks({ params, body: { order } }),
    async drag(id, index) {
      const { blocks } = await api.getPage({ params });
      await api.moveBlocks({ params, body: { places: placesAt(blocks, [id], index) } });
    },
    movesOf: async (blockId) =>
      (await api.getBlockStats({ params: { ...params, blockId }, query: { range: 30 } })).moves,
  };
}

it("shows a move's figures as they come in, and its verdict when the week is over", async () => {
  const { page, ids, drag, movesOf } = await open();
  const blockId = ids[3];
  await sendVisits(page, { views: 40, tappers: 4, blockId });
  await drag(blockId, 0);
  await sendVisits(page, { views: 40, tappers: 20, blockId });
  const figures = {
    from: 3,
    to: 0,
    before: { views: 40, tapped: 4 },
    after: { views: 40, tapped: 20 },
  };
  expect(await movesOf(blockId)).toMatchObject([{ ...figures, verdict: null }]);

  server.clock.advance(8 * DAY_MS);
  await sendVisits(page, { views: 40 });
  expect(await movesOf(blockId)).toMatchObject([{ ...figures, verdict: "more" }]);
});

it("is not swayed by visitors who tap again and again", async () => {
  const { page, ids, drag, movesOf } = await open();
  const blockId = ids[3];
  await sendVisits(page, { views: 40, tappers: 8, blockId });
  await drag(blockId, 0);
  await sendVisits(page, { views: 40, tappers: 8, blockId, tapsEach: 5 });
  server.clock.advance(8 * DAY_MS);
  expect(await movesOf(blockId)).toMatchObject([{ after: { tapped: 8 }, verdict: "unclear" }]);
});

it("marks the block that an ordered list moved, not those that it shifted", async () => {
  const {
    ids: [a, b, c, d],
    order,
    movesOf,
  } = await open();
  await order([d, a, b, c]);
  expect(await Promise.all([a, b, c, d].map(movesOf))).toMatchObject([
    [],
    [],
    [],
    [{ from: 3, to: 0 }],
  ]);
});

it("takes moves within a minute as one, and one that was undone as none", async () => {
  const { ids, drag, movesOf } = await open();
  await drag(ids[3], 2);
  await drag(ids[3], 1);
  expect(await movesOf(ids[3])).toMatchObject([{ from: 3, to: 1 }]);
  await drag(ids[3], 3);
  expect(await movesOf(ids[3])).toEqual([]);
});

it("counts positions among the blocks that visitors see", async () => {
  const { api, params, ids, drag, movesOf } = await open();
  const change = (blockId, body) => api.changeBlock({ params: { ...params, blockId }, body });
  await change(ids[0], { hidden: true });
  await change(ids[1], { showFrom: new Date(Date.now() + DAY_MS).toISOString() });
  await drag(ids[3], 2);
  expect(await movesOf(ids[3])).toMatchObject([{ from: 1, to: 0 }]);
});

it("lists each moved block's latest move for the page, newest first", async () => {
  const { api, params, page, ids, drag, movesOf } = await open();
  for (const blockId of [ids[3], ids[2], ids[1], ids[3]]) {
    await sendVisits(page, { views: 3, tappers: 1, blockId });
    await drag(blockId, 0);
    server.clock.advance(3 * DAY_MS);
  }
  await api.changeBlock({ params: { ...params, blockId: ids[1] }, body: { deleted: true } });
  const listed = async (range) => (await api.listMoves({ params, query: { range } })).moves;

  expect(await listed(30)).toEqual([
    { ...(await movesOf(ids[3]))[0], blockId: ids[3], title: "D" },
    { ...(await movesOf(ids[2]))[0], blockId: ids[2], title: "C" },
  ]);
  expect(await listed(7)).toMatchObject([{ title: "D" }]);
});
