import { placesAt } from "@fingerpost/rules/places";
import { verdictOn } from "@fingerpost/rules/stats/moves";
import { DAY_MS, MINUTE_MS } from "@fingerpost/rules/time";
import fc from "fast-check";
import { expect, it } from "vitest";

import { makePage } from "../support/server";
import { sharedServer } from "../support/shared-server";
import { visitorTo } from "../support/visitors";

let now = Date.now();
const server = await sharedServer({ services: { clock: () => new Date(now) } });

const ZONES = [
  "Europe/Berlin",
  "Asia/Kolkata",
  "America/New_York",
  "Pacific/Kiritimati",
  "Australia/Lord_Howe",
];
const SOURCES = ["Instagram", "newsletter", "podcast"];
const WAITS_MINUTES = [2, 2, 10, 29, 30, 200, 700, 1440, 4000, 12_000];
const STEPS = "view view view view tap tap tap tap seen seen wait wait move toggle bot zone".split(
  " ",
);

const dayNumber = (timeZone) =>
  Date.parse(new Date(now).toLocaleDateString("en-CA", { timeZone })) / DAY_MS;
const rate = (part, whole) => (whole ? Math.round((1000 * part) / whole) / 10 : 0);
const tally = (events) =>
  new Set(
    SOURCES.map((name) => [name, events.filter(({ source }) => source === name).length]).filter(
      ([, count]) => count,
    ),
  );

/** Plays steps on the real server, and beside it writes down each event as plainly as can be. */
async function play(api, timeZone, steps) {
  let page = await makePage(api, { blocks: [..."ABCD"], published: true, timeZone });
  const params = { id: page.id };
  const ids = page.blocks.map(({ id }) => id);
  const people = [0, 1, 2, 3].map((n) => ({
    send: visitorTo(server.url, page.id),
    source: SOURCES[n % 3],
  }));
  const log = { views: [], taps: [], bots: [], repeats: [], moves: [] };

  for (const [turn, [step, n]] of steps.entries()) {
    const when = { turn, day: dayNumber(page.timeZone) };
    const person = people[n % people.length];
    const blockId = ids[(n >> 2) % ids.length];
    const visit = log.views.find(
      (view) => view.person === person && now - view.at < 30 * MINUTE_MS,
    );
    const send = (kind, fields) =>
      person.send(kind, { utmSource: person.source, arrangement: person.arrangement, ...fields });

    if (step === "view") {
      person.arrangement = /data-arrangement="(.+?)"/.exec(await (await fetch(page.url)).text())[1];
      person.shown = page.blocks.filter(({ hidden }) => !hidden).map(({ id }) => id);
      await send("view");
      const view = {
        ...when,
        person,
        at: now,
        source: person.source,
        shown: person.shown,
        depth: 0,
        tapped: new Set(),
      };
      log[visit ? "repeats" : "views"].push(view);
    } else if (step === "tap" && person.shown?.includes(blockId)) {
      // Once a visit has run out, a tap's source is its own.
      await send("tap", { blockId, utmSource: "Instagram" });
      log.taps.push({ ...when, blockId, source: visit?.source ?? "Instagram" });
      visit?.tapped.add(blockId);
      if (visit) visit.depth = Math.max(visit.depth, visit.shown.indexOf(blockId) + 1);
    } else if (step === "seen" && person.shown) {
      await send("seen", { depth: n % 5 });
      if (String(visit?.shown) === String(person.shown)) visit.depth = Math.max(visit.depth, n % 5);
    } else if (step === "bot") {
      await visitorTo(server.url, page.id, { "user-agent": "Twitterbot/1.0" })("view");
      log.bots.push(when);
    } else if (step === "move") {
      const rank = ({ blocks }) =>
        blocks.filter(({ hidden }) => !hidden).findIndex(({ id }) => id === blockId);
      await api.moveBlocks({ params, body: { places: placesAt(page.blocks, [blockId], n % 4) } });
      const [from, to] = [page, await api.getPage({ params })].map(rank);
      if (from !== to) log.moves.push({ ...when, blockId, from, to });
      now += 2 * MINUTE_MS;
    } else if (step === "toggle") {
      await api.changeBlock({ params: { ...params, blockId }, body: { hidden: n % 3 === 0 } });
    } else if (step === "zone") {
      const zone = ZONES[n % ZONES.length];
      await api.changePage({ params, body: { timeZone: zone } });
      for (const event of Object.values(log).flat())
        event.day = Math.min(event.day, dayNumber(zone));
    } else if (step === "wait") {
      now += WAITS_MINUTES[n % WAITS_MINUTES.length] * MINUTE_MS;
    }
    if (["move", "toggle", "zone"].includes(step)) page = await api.getPage({ params });
  }
  return { page, log };
}

function expectedMoves(log, blockId, today, range) {
  const own = log.moves.filter((move) => move.blockId === blockId);
  const sample = (firstDay, afterTurn = -1, beforeTurn = Infinity) => {
    const views = log.views.filter(
      ({ day, turn, shown }) =>
        day >= firstDay &&
        day < firstDay + 7 &&
        day <= today &&
        turn > afterTurn &&
        turn < beforeTurn &&
        shown.includes(blockId),
    );
    return {
      views: views.length,
      tapped: views.filter(({ tapped }) => tapped.has(blockId)).length,
    };
  };
  return own
    .flatMap(({ day, turn, from, to }, index) => {
      const before = sample(day - 6, own[index - 1]?.turn, turn);
      const after = sample(day, turn, own[index + 1]?.turn);
      const verdict = own[index + 1] || today >= day + 7 ? verdictOn(before, after) : null;
      return day > today - range ? { from, to, before, after, verdict } : [];
    })
    .reverse();
}

async function expectFigures(api, { page, log }, range) {
  const today = dayNumber(page.timeZone);
  const within = (events, last = today, length = range) =>
    events.filter(({ day }) => day <= last && day > last - length);
  const counts = (...period) => ({
    views: within(log.views, ...period).length,
    taps: within(log.taps, ...period).length,
  });
  const tapsOn = (id) => log.taps.filter(({ blockId }) => blockId === id);
  const figures = (id, last) => {
    const taps = within(tapsOn(id), last).length;
    const shown = within(log.views, last).filter((view) => view.shown.includes(id));
    const seen = shown.filter((view) => view.shown.indexOf(id) < view.depth);
    return {
      taps,
      clickThroughRate: rate(taps, counts(last).views),
      viewsWhileShown: shown.length,
      seenRate: rate(seen.length, shown.length),
    };
  };

  const call = { params: { id: page.id }, query: { range } };
  const stats = await api.getStats(call);
  expect(stats).toMatchObject({
    ...counts(),
    previous: counts(today - range),
    allTime: { views: log.views.length, taps: log.taps.length },
    notCounted: { bots: within(log.bots).length, repeats: within(log.repeats).length },
    days: Array.from({ length: range }, (_, index) => today - range + 1 + index).map((day) => ({
      date: new Date(day * DAY_MS).toISOString().slice(0, 10),
      ...counts(day, 1),
    })),
    blocks: page.blocks
      .filter(({ id, hidden }) => !hidden || figures(id).taps > 0)
      .map(({ id }) => ({ blockId: id, ...figures(id) })),
  });
  expect(new Set(stats.sources.map(Object.values))).toEqual(tally(within(log.views)));

  for (const { id } of page.blocks) {
    const own = await api.getBlockStats({ ...call, params: { id: page.id, blockId: id } });
    expect(own).toMatchObject({
      ...figures(id),
      previous: figures(id, today - range),
      moves: expectedMoves(log, id, today, range),
    });
    expect(new Set(own.sources.map(Object.values))).toEqual(tally(within(tapsOn(id))));
  }
}

it("gives every figure that a naive count gives, across zones, clock changes and reorders", async () => {
  const { api } = await server.signUp({ plan: "premium" });
  const steps = fc.array(fc.noBias(fc.tuple(fc.constantFrom(...STEPS), fc.nat(9999))), {
    minLength: 150,
    maxLength: 200,
  });
  // Each run starts a little before summer time starts or ends.
  const start = fc.constantFrom("2027-03-12", "2027-03-26", "2027-10-01", "2027-10-29");
  await fc.assert(
    fc.asyncProperty(start, fc.constantFrom(...ZONES), steps, async (day, timeZone, script) => {
      now = Date.parse(day);
      const played = await play(api, timeZone, script);
      expect(played.log.taps.length).toBeGreaterThan(0);
      for (const range of [7, 30, 90]) await expectFigures(api, played, range);
    }),
    { seed: 2027, numRuns: 10, endOnFailure: true },
  );
}, 240_000);
