import { randomUUID } from "node:crypto";

import { setPlan } from "@fingerpost/dev/seed/set-plan";
import { MINUTE_MS } from "@fingerpost/rules/time";
import { countEvent, MAX_WAITING_EVENTS } from "@fingerpost/server/visits/count-event";
import { MAX_SOURCES_PER_DAY } from "@fingerpost/server/visits/counting-statement";
import { clearVisitors } from "@fingerpost/server/visits/visitor";
import { describe, expect, it } from "vitest";

import { makePage, uniqueName } from "../support/server";
import { sharedServer } from "../support/shared-server";
import { SAFARI, visitorTo } from "../support/visitors";

const server = await sharedServer();
const pool = server.context.db.$client;

async function open(options = {}) {
  const { api, user } = await server.signUp({ plan: "premium" });
  const page = await makePage(api, { blocks: ["A", "B", "C"], published: true, ...options });
  const params = { id: page.id };
  return {
    api,
    user,
    page,
    params,
    ids: page.blocks.map(({ id }) => id),
    visitor: (headers) => visitorTo(server.url, page.id, headers),
    stats: () => api.getStats({ params, query: { range: 7 } }),
  };
}

const times = (length, act) => Promise.all(Array.from({ length }, (_, index) => act(index)));

describe("a view", () => {
  it("repeats for 30 minutes after the counted one, across midnight too", async () => {
    const { visitor, stats } = await open();
    const send = visitor();
    for (const time of [
      "2027-01-05T23:50Z",
      "2027-01-06T00:05Z",
      "2027-01-06T00:19Z",
      "2027-01-06T00:21Z",
    ]) {
      server.clock.set(time);
      await send("view");
    }
    const { days, notCounted } = await stats();
    expect(days.slice(-2)).toMatchObject([
      { date: "2027-01-05", views: 1 },
      { date: "2027-01-06", views: 1 },
    ]);
    expect(notCounted.repeats).toBe(2);
  });

  it.each([
    ["Europe/Berlin", ["2026-10-25T00:30Z", "2026-10-25T01:30Z"], [0, 0, 0, 0, 0, 0, 2]],
    ["Asia/Kolkata", ["2026-10-25T18:29Z", "2026-10-25T18:31Z"], [0, 0, 0, 0, 0, 1, 1]],
  ])("falls on the day that it is in %s", async (timeZone, visits, views) => {
    const { api, visitor, stats } = await open({ timeZone });
    for (const time of visits) {
      server.clock.set(time);
      await visitor()("view");
    }
    expect((await stats()).days.map((day) => day.views)).toEqual(views);
    expect((await api.listPages()).pages[0].viewsToday).toBe(views.at(-1));
  });

  it("stays in the range when the page moves to a zone that is still on yesterday", async () => {
    const { api, params, ids, visitor, stats } = await open({ timeZone: "Asia/Kolkata" });
    server.clock.set("2026-03-08T12:00:00Z");
    await visitor()("view");
    server.clock.set("2026-03-08T20:00:00Z");
    await api.moveBlocks({ params, body: { order: [ids[2], ids[0], ids[1]] } });
    const lingering = visitor();
    await lingering("view");

    await api.changePage({ params, body: { timeZone: "America/New_York" } });
    await lingering("tap", { blockId: ids[2] });

    const { days, allTime, blocks } = await stats();
    expect(days.at(-1)).toEqual({ date: "2026-03-08", ...allTime, views: 2 });
    expect(blocks[0]).toMatchObject({ taps: 1, seenRate: 50 });
    const { moves } = await api.getBlockStats({ params: { ...params, blockId: ids[2] } });
    expect(moves).toMatchObject([{ date: "2026-03-08", after: { views: 1, tapped: 1 } }]);
  });

  it("is not a fetch of the page or a bot's beacon, and only a real one ticks the checklist", async () => {
    const { api, page, params, visitor, stats } = await open();
    const isTicked = async () => (await api.getPage({ params })).checklist.firstVisit;
    await fetch(page.url, { headers: { "user-agent": "WhatsApp/2.24" } });
    await fetch(page.url, { method: "HEAD" });
    for (const agent of ["facebookexternalhit/1.1", `${SAFARI} (compatible; Googlebot/2.1)`, ""]) {
      await visitor({ "user-agent": agent })("view");
    }
    expect(await stats()).toMatchObject({ views: 0, notCounted: { bots: 3 } });
    expect(await isTicked()).toBe(false);
    await visitor()("view");
    expect(await isTicked()).toBe(true);
  });

  it.each([
    [
      "Instagram 350.0.0.31.103 (iPhone15,2; iOS 18_0; en_IN; en; scale=3.00; 1179x2556; 641000000)",
      "Instagram",
    ],
    ["[FBAN/FBIOS;FBAV/480.0.0.40.104;FBDV/iPhone15,2;FBLC/en_US]", "Facebook"],
    ["MetaIAB Facebook", "Facebook"],
    [
      "musical_ly_36.5.0 JsSdk/2.0 NetType/WIFI Channel/App Store ByteLocale/en Region/US BytedanceWebview/d8a21c6",
      "TikTok",
    ],
    ["Snapchat/13.10.0.40 (like Safari/8619.1.26.30.5, panda)", "Snapchat"],
    ["[LinkedInApp]/9.30.1", "LinkedIn"],
    ["[Pinterest/iOS]", "Pinterest"],
    ["Twitter for iPhone/10.60", "X"],
  ])("from the in-app browser marked %s has the source %s", async (mark, name) => {
    const { visitor, stats } = await open();
    await visitor({ "user-agent": `${SAFARI} ${mark}` })("view");
    expect((await stats()).sources).toEqual([{ name, views: 1 }]);
  });

  it("has a source and a country on every plan, shown only on Premium", async () => {
    const { api, user, params, ids, visitor, stats } = await open();
    await setPlan(server, user.id, "pro");
    await visitor({ "x-forwarded-for": "::ffff:49.36.0.1" })("view", {
      referrer: "https://t.co/a",
    });
    const onPro = [
      await stats(),
      await api.getBlockStats({ params: { ...params, blockId: ids[0] } }),
    ];
    expect(JSON.stringify(onPro)).not.toMatch(/sources|countries/);
    await setPlan(server, user.id, "premium");
    expect(await stats()).toMatchObject({
      sources: [{ name: "X" }],
      countries: [{ name: "India", views: 1 }],
    });
  });

  it("leaves no trace of its visitor after 30 minutes", async () => {
    await (await open()).visitor()("view");
    const kept = async () => (
      await clearVisitors.run(server.context),
      (await pool.query("select from visitors")).rowCount
    );
    expect(await kept()).toBeGreaterThan(0);
    server.clock.advance(30 * MINUTE_MS);
    expect(await kept()).toBe(0);
  });
});

describe("taps", () => {
  it("stay with a block through renaming, hiding, deleting and restoring", async () => {
    const { api, params, ids, visitor, stats } = await open();
    const [a, b] = ids;
    const send = visitor();
    const change = (blockId, body) => api.changeBlock({ params: { ...params, blockId }, body });
    await times(12, () => send("tap", { blockId: a }));
    await change(a, { config: { title: "A2" }, deleted: true });
    await change(b, { hidden: true });
    await api.changePage({ params, body: { slug: `new-${uniqueName()}` } });
    await times(4, (n) => send("tap", { blockId: n ? a : b }));

    expect(await stats()).toMatchObject({
      taps: 16,
      blocks: [
        { title: "B", state: "hidden", taps: 1 },
        { title: "C", taps: 0 },
        { title: "A2", state: "deleted", taps: 15, clickThroughRate: 0 },
      ],
    });
    await change(a, { deleted: false });
    expect(await api.getBlockStats({ params: { ...params, blockId: a } })).toMatchObject({
      state: "shown",
      taps: 15,
    });
  });

  it("on a socials block are split by network", async () => {
    const profiles = [
      { network: "instagram", handle: "kiln" },
      { network: "github", handle: "kiln" },
    ];
    const {
      api,
      params,
      ids: [blockId],
      visitor,
    } = await open({ blocks: [{ type: "socials", config: { profiles } }] });
    await times(3, (n) => visitor()("tap", { blockId, network: n ? "instagram" : "github" }));
    const { networks } = await api.getBlockStats({ params: { ...params, blockId } });
    expect(networks).toEqual([
      { name: "Instagram", taps: 2 },
      { name: "GitHub", taps: 1 },
    ]);
  });
});

describe("guards", () => {
  it("refuse a malformed event without harming those around it", async () => {
    const { ids, visitor, stats } = await open({
      blocks: ["A", { type: "heading", config: { title: "H" } }],
    });
    const other = await open();
    const statuses = await Promise.all([
      visitor()("view", { referrer: "https://a\0b.example", utmSource: "\uD83D" }),
      visitor()("tap"),
      visitor()("tap", { blockId: ids[1] }),
      visitor()("tap", { blockId: other.ids[0] }),
      visitor()("seen"),
      visitor()("view", { arrangement: "made-up" }),
      visitor()("view", { pageId: randomUUID() }),
      visitor()("view", { referrer: "x".repeat(4000) }),
      visitor()("tap", { blockId: ids[0] }),
    ]);
    expect(statuses).toEqual([204, 400, 400, 400, 400, 400, 404, 413, 204]);
    expect(await stats()).toMatchObject({ views: 1, taps: 1 });
  });

  it("stop counting the moment a page is unpublished, and deletion takes its events", async () => {
    const { api, params, visitor, stats } = await open();
    for (let view = 0; view < 3; view++) await visitor()("view");
    await api.unpublishPage({ params });
    expect(await visitor()("view")).toBe(404);
    expect((await stats()).views).toBe(3);
    await api.deletePage({ params });
    expect((await pool.query("select from events where page_id = $1", [params.id])).rowCount).toBe(
      0,
    );
  });

  it("bound made-up sources and lose no count", async () => {
    const {
      api,
      params,
      ids: [blockId],
      visitor,
      stats,
    } = await open();
    await times(300, (n) => visitor()("view", { utmSource: `view-${n}` }));
    await times(200, (n) => visitor()("tap", { blockId, utmSource: `tap-${n}` }));
    await visitor()("view", { utmSource: "instagram" });
    const { sources } = await stats();
    expect(sources.length).toBeLessThanOrEqual(MAX_SOURCES_PER_DAY + 2);
    expect(sources).toContainEqual({ name: "Instagram", views: 1 });
    expect(sources.reduce((sum, { views }) => sum + views, 0)).toBe(301);
    expect((await api.getBlockStats({ params: { ...params, blockId } })).sources).toEqual([
      { name: "Other", taps: 200 },
    ]);
  });

  it("hold one visitor to 120 events a minute, and let 300 people behind that address through", async () => {
    const { ids, visitor, stats } = await open();
    server.clock.advance(2 * MINUTE_MS);
    const behindOne = (n) =>
      visitor({ "x-forwarded-for": "203.0.113.7", "accept-language": `en;q=0.${n}` });
    const eager = behindOne("0");
    expect(
      (await times(130, () => eager("tap", { blockId: ids[0] }))).filter(
        (status) => status === 429,
      ),
    ).toHaveLength(10);
    await times(300, (n) => behindOne(n + 1)("view"));
    expect(await stats()).toMatchObject({ views: 300, taps: 120 });
  });

  it("bound the events that wait for a slow database, and store all that waited", async () => {
    const { page, visitor, stats } = await open();
    for (let view = 0; view < 2; view++) await visitor()("view");
    const blocker = await pool.connect();
    await blocker.query("begin; lock table events");
    const waiting = times(MAX_WAITING_EVENTS, (n) =>
      countEvent(
        server.context,
        { pageId: page.id, kind: "view" },
        { key: randomUUID(), address: `queue ${n}`, userAgent: SAFARI },
      ),
    );
    const refusal = await visitor()("view");
    await blocker.query("commit");
    blocker.release();
    await waiting;
    expect(refusal).toBe(503);
    expect((await stats()).views).toBe(MAX_WAITING_EVENTS + 2);
  });
});
