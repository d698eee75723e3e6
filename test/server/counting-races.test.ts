import { expect, it, onTestFinished } from "vitest";

import { makePage } from "../support/server";
import { spawnServerBeside } from "../support/server-beside";
import { sharedServer } from "../support/shared-server";
import { visitorTo } from "../support/visitors";

const server = await sharedServer();
const { api } = await server.signUp({ plan: "pro" });

async function spawn() {
  const process = await spawnServerBeside(server);
  onTestFinished(() => process.stop("SIGKILL"));
  return process;
}

it("counts 6,000 racing views from 1,000 visitors over three processes as 1,000", async () => {
  const { id, blocks } = await makePage(api, { blocks: ["A", "B"], published: true });
  const urls = (await Promise.all([spawn(), spawn(), spawn()])).map(({ url }) => url);
  const visitors = Array.from({ length: 1000 }, () => visitorTo(server.url, id));
  const race = async (targets, kind, fields) =>
    new Set(
      await Promise.all(visitors.flatMap((send) => targets.map((url) => send(kind, fields, url)))),
    );

  expect(await race([...urls, ...urls], "view")).toEqual(new Set([204]));
  expect(await race(urls, "tap", { blockId: blocks[0].id })).toEqual(new Set([204]));
  expect(await api.getStats({ params: { id } })).toMatchObject({
    views: 1000,
    notCounted: { repeats: 5000 },
    blocks: [
      { taps: 3000, seenRate: 100 },
      { taps: 0, seenRate: 0 },
    ],
  });
}, 180_000);

it("loses no answered event when the server is killed under load", async () => {
  const { id } = await makePage(api, { blocks: ["A"], published: true });
  const doomed = await spawn();
  const connections = 24;
  let answered = 0;
  await Promise.allSettled(
    Array.from({ length: connections }, async () => {
      while ((await visitorTo(doomed.url, id)("view")) === 204) {
        if (++answered === 500) void doomed.stop("SIGKILL");
      }
    }),
  );
  const { views } = await api.getStats({ params: { id } });
  expect(answered).toBeGreaterThanOrEqual(500);
  expect(views).toBeGreaterThanOrEqual(answered);
  expect(views).toBeLessThanOrEqual(answered + connections);
}, 120_000);
