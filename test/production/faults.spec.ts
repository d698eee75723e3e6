import { once } from "node:events";
import { createServer } from "node:net";

import { findFreePort } from "@fingerpost/dev/ports";
import { expect, test } from "@playwright/test";

import { checkedApi } from "../support/checked-api";
import { isHealthy, spawnServer } from "../support/processes";
import { POSTGRES_PROGRAMS, startCluster } from "./cluster";
import { beginSignUp, BUILT_SERVER, requiredSettings, signUp } from "./deployment";
import { createMailServer } from "./mail-server";
import { startMixedLoad } from "./mixed-load";

const cleanUps: (() => Promise<unknown>)[] = [];

test.skip(
  !POSTGRES_PROGRAMS,
  "These need PostgreSQL's initdb, to make a server that they can crash",
);

test.afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).toReversed()) await cleanUp();
});

test("nothing answered as saved is lost when a server, the database and mail fail in turn", async () => {
  test.slow();

  const cluster = await startCluster();
  const mail = await createMailServer();
  cleanUps.push(cluster.remove, mail.stop);
  await mail.start();

  // Both meet an empty database at once, and both try to migrate it.
  const settings = await requiredSettings(cluster.databaseUrl, mail);
  const secondSettings = { ...settings, PORT: String(await findFreePort()) };
  let [first, second] = await Promise.all([
    spawnServer([BUILT_SERVER], settings),
    spawnServer([BUILT_SERVER], secondSettings),
  ]);
  cleanUps.push(() => Promise.all([first.stop(), second.stop()]));

  const owner = await signUp(first.url, mail);
  await cluster.query("update users set plan = 'pro'");
  const load = await startMixedLoad([first.url, second.url], owner);
  cleanUps.push(load.stop);
  await load.everyKindSavedOn(first.url, second.url);

  await test.step("one server is killed, and started again", async () => {
    await second.stop("SIGKILL");
    await load.everyKindSavedOn(first.url);
    second = await spawnServer([BUILT_SERVER], secondSettings);
    await load.everyKindSavedOn(second.url);
  });

  await test.step("PostgreSQL crashes, and is started again", async () => {
    await cluster.crash();
    expect(await isHealthy(first.url)).toBe(false);
    await expect(owner.api.listPages()).rejects.toMatchObject({ status: 503 });
    await cluster.start();
    await load.everyKindSavedOn(first.url, second.url);
  });

  await test.step("the mail server is away while someone signs up", async () => {
    await mail.stop();
    const finishSignUp = await beginSignUp(second.url, mail);
    await expect.poll(() => first.output() + second.output()).toMatch(/Failed task.*send-code/);
    await load.everyKindSavedOn(first.url, second.url);
    await mail.start();
    await finishSignUp();
  });

  const { page, saved, unanswered, wronglyRefused } = await load.stop();
  const params = { id: page.id };
  expect(wronglyRefused).toEqual([]);

  const contacts = await owner.api.exportContacts({ params });
  expect(saved.submission.filter((name) => !contacts.includes(name))).toEqual([]);

  for (const { url } of [first, second]) {
    const html = await (await fetch(`${url}/${page.slug}`)).text();
    expect(saved.block.filter((name) => !html.includes(name))).toEqual([]);

    // An event whose answer was cut off may or may not have been stored.
    const { views, taps } = await checkedApi(url, owner.token).getStats({ params });
    expect(views).toBeGreaterThanOrEqual(saved.view.length);
    expect(views).toBeLessThanOrEqual(saved.view.length + unanswered.view.length);
    expect(taps).toBeGreaterThanOrEqual(saved.tap.length);
    expect(taps).toBeLessThanOrEqual(saved.tap.length + unanswered.tap.length);
  }
});

test("a server outlives a job that ends while PostgreSQL is down, and runs the next", async () => {
  const cluster = await startCluster();
  const mail = await createMailServer();
  cleanUps.push(cluster.remove, mail.stop);
  const server = await spawnServer(
    [BUILT_SERVER],
    await requiredSettings(cluster.databaseUrl, mail),
  );
  cleanUps.push(server.stop);

  // A mail server that never answers holds the job open.
  const silent = createServer().listen(Number(new URL(mail.url).port), "127.0.0.1");
  const [[connection]] = await Promise.all([
    once(silent, "connection"),
    beginSignUp(server.url, mail),
  ]);
  await cluster.crash();
  connection.destroy();
  await once(silent.close(), "close");
  await expect.poll(server.output).toMatch(/Failed task.*send-code/);

  await Promise.all([cluster.start(), mail.start()]);
  const { api, email } = await signUp(server.url, mail);
  expect(await api.getAccount()).toMatchObject({ email });
});
