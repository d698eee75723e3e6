import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import { link, makePage, titlesOf } from "../support/server";
import { sharedServer } from "../support/shared-server";

const server = await sharedServer();

async function open(blocks = ["A", "B", "C"], plan = "free") {
  const { api } = await server.signUp({ plan });
  const page = await makePage(api, { blocks });
  const params = { id: page.id };
  return {
    pageId: page.id,
    ids: page.blocks.map((block) => block.id),
    add: (body) => api.addBlock({ params, body }),
    change: (blockId, body) => api.changeBlock({ params: { ...params, blockId }, body }),
    move: (body) => api.moveBlocks({ params, body }),
    titles: async () => titlesOf(await api.getPage({ params })).join(""),
  };
}

const inSeconds = (seconds) => new Date(Date.now() + seconds * 1000).toISOString();

describe("adding a block", () => {
  it("puts it last, with its address made whole", async () => {
    const { add } = await open();
    expect(
      await add({ type: "link", config: { title: "D", url: " example.com/Shop " } }),
    ).toMatchObject({
      position: 3,
      config: { url: "https://example.com/Shop" },
    });
  });

  it("names each field that is wrong", async () => {
    const { add } = await open([]);
    await expect(
      add({ type: "link", config: { title: " ", url: "javascript:alert(1)" } }),
    ).rejects.toMatchObject({
      status: 400,
      fields: {
        "config.title": "Title can't be empty",
        "config.url": "URL must start with http:// or https://",
      },
    });
  });

  it("adds a repeated id once, and never takes another page's block", async () => {
    const [mine, theirs] = [await open([]), await open()];
    const block = { ...link("D"), id: randomUUID() };
    await Promise.all([mine.add(block), mine.add(block)]);
    await expect(mine.add({ ...block, id: theirs.ids[0] })).rejects.toMatchObject({
      code: "id_in_use",
    });
    expect([await mine.titles(), await theirs.titles()]).toEqual(["D", "ABC"]);
  });

  it("stops at 20 on Free when requests race, counting hidden blocks but not deleted ones", async () => {
    const { add, change, titles, ids } = await open();
    await change(ids[0], { hidden: true });
    await change(ids[1], { deleted: true });
    await Promise.allSettled(Array.from({ length: 25 }, () => add(link("x"))));
    expect(await titles()).toHaveLength(20);
    await expect(change(ids[1], { deleted: false })).rejects.toMatchObject({
      status: 402,
      message: "The Free plan allows 20 blocks on a page.",
    });
  });

  it("stops at 2,000 on a paid plan", async () => {
    const { add, pageId } = await open(["A"], "pro");
    await server.context.db.$client.query(
      `insert into blocks (id, page_id, type, config, place, hidden, deleted, stamps, updated_at)
       select gen_random_uuid(), page_id, type, config, place, hidden, deleted, stamps, updated_at
       from blocks, generate_series(1, 1998) where page_id = $1`,
      [pageId],
    );
    expect(await add(link("Last"))).toMatchObject({ position: 1999 });
    await expect(add(link("Over"))).rejects.toMatchObject({
      message: "A page holds up to 2,000 blocks.",
    });
  });
});

describe("changing a block", () => {
  it("keeps the latest value of each key, whichever arrives first", async () => {
    const { change, ids } = await open();
    await change(ids[0], { config: { title: "Later" }, updatedAt: inSeconds(50) });
    const block = await change(ids[0], {
      config: { title: "Earlier", url: "b.example" },
      updatedAt: inSeconds(10),
    });
    expect(block.config).toEqual({ title: "Later", url: "https://b.example" });
    expect((await change(ids[0], { config: { title: "Untimed" } })).config.title).toBe("Untimed");
  });

  it("does not let a clock that is a day ahead lock a field", async () => {
    const { change, ids } = await open();
    await change(ids[0], { hidden: true, updatedAt: inSeconds(86_400) });
    expect(await change(ids[0], { hidden: false, updatedAt: inSeconds(1) })).toMatchObject({
      hidden: false,
    });
  });

  it("refuses a change that clashes with what is stored", async () => {
    const { change, ids } = await open();
    await change(ids[0], { showFrom: inSeconds(9) });
    await expect(change(ids[0], { showUntil: inSeconds(1) })).rejects.toThrow(/later than/);
  });

  it("refuses a change that would leave it invalid", async () => {
    const { change, ids, titles } = await open();
    await expect(change(ids[0], { config: { title: "Z", url: null } })).rejects.toMatchObject({
      fields: { "config.url": "URL must be text" },
    });
    await expect(
      change(ids[0], { showFrom: inSeconds(9), showUntil: inSeconds(1) }),
    ).rejects.toMatchObject({
      fields: { showUntil: expect.stringMatching(/later than/) },
    });
    expect(await titles()).toBe("ABC");
  });
});

describe("ordering", () => {
  it("neither brings back a deleted block nor drops an added one", async () => {
    const { add, change, move, titles, ids } = await open();
    const [a, b, c] = ids;
    await change(b, { deleted: true });
    const d = (await add(link("D"))).id;
    const { positions } = await move({ order: [c, a, b] });
    expect(positions).toEqual([c, a, d].map((id, position) => ({ id, position })));
    expect(await titles()).toBe("CAD");
  });

  it("compares places bytewise, so capitals come first", async () => {
    const { add, move, titles, ids } = await open();
    await move({ places: { [ids[0]]: "a1a", [ids[1]]: "a1B", [ids[2]]: "Zz" } });
    expect(await add({ ...link("D"), place: "a1Z" })).toMatchObject({ position: 2 });
    expect(await titles()).toBe("CBDA");
  });

  it("leaves another page's block alone", async () => {
    const [mine, theirs] = [await open(), await open()];
    await mine.move({ places: { [theirs.ids[0]]: "b00" } });
    expect(await theirs.titles()).toBe("ABC");
  });
});
