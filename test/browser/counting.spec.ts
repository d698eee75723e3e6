import { HOUR_MS } from "@fingerpost/rules/time";

import { makePage } from "../support/server";
import { SAFARI } from "../support/visitors";
import { expect, test } from "./support/fixtures";

test.use({ plan: "premium" });

async function publish({ api }, server, count) {
  const blocks = Array.from({ length: count }, (_, n) => ({
    type: "link",
    config: { title: `Link ${n + 1}.`, url: `${server.url}/health?link=${n + 1}` },
  }));
  const { id, url } = await makePage(api, { blocks, published: true });
  return { url, stats: () => api.getStats({ params: { id } }) };
}

test("a tap that leaves the page at once, a middle click and a double tap each count once", async ({
  owner,
  server,
  newDevice,
}) => {
  const { url, stats } = await publish(owner, server, 4);
  const visitor = await newDevice();
  await visitor.goto(url);
  await visitor.getByRole("link", { name: "Link 4." }).click({ button: "right" });
  await visitor.getByRole("link", { name: "Link 3." }).dblclick({ modifiers: ["ControlOrMeta"] });
  await visitor.getByRole("link", { name: "Link 2." }).click({ button: "middle" });
  await visitor.getByRole("link", { name: "Link 1." }).click();
  await expect(visitor).toHaveURL(/link=1$/);

  await expect
    .poll(async () => (await stats()).blocks.map(({ taps }) => taps))
    .toEqual([1, 1, 1, 0]);
});

test("a visit from Instagram's browser counts once, reloads aside, and stores nothing", async ({
  owner,
  server,
  newDevice,
}) => {
  const { url, stats } = await publish(owner, server, 1);
  const visitor = await newDevice({ userAgent: `${SAFARI} Instagram 350.0.0.31.103` });
  await visitor.goto(url);
  await visitor.reload();

  await expect
    .poll(stats)
    .toMatchObject({ views: 1, notCounted: { repeats: 1 }, sources: [{ name: "Instagram" }] });
  expect(await visitor.context().storageState()).toEqual({ cookies: [], origins: [] });
});

test("the page reports how far down each visitor got", async ({ owner, server, newDevice }) => {
  const { url, stats } = await publish(owner, server, 60);
  for (const [index, deepest] of ["Link 1.", "Link 30."].entries()) {
    // An emulated language is left off a beacon sent while leaving, which would be another visitor's.
    const visitor = await newDevice({ locale: undefined });
    await visitor.goto(`${url}?utm_source=Newsletter`);
    await expect.poll(stats).toMatchObject({ views: index + 1 });
    const link = visitor.getByRole("link", { name: deepest });
    await link.scrollIntoViewIfNeeded();
    await expect(link).toBeInViewport();
    await visitor.goto(`${server.url}/health`);
    await expect.poll(async () => (await stats()).blocks[0].seenRate).toBe(100);
    server.clock.advance(HOUR_MS);
  }

  const seenRates = async () =>
    (await stats()).blocks
      .map(({ seenRate }) => seenRate)
      .filter((_, n) => [0, 29, 59].includes(n));
  await expect.poll(seenRates).toEqual([100, 50, 0]);
  expect((await stats()).sources).toEqual([{ name: "newsletter", views: 2 }]);
});
