import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { Agent, request as httpRequest } from "node:http";

import { findFreePort } from "@fingerpost/dev/ports";
import { SAMPLE_SLUG, TEST_LOGINS } from "@fingerpost/dev/seed/logins";
import { databaseUrlFor, dropDatabase, ensureDatabase } from "@fingerpost/dev/server/database";
import { expect, test } from "@playwright/test";

import { createConsoleWatch } from "../browser/support/console";
import { storeSession } from "../support/browser-app";
import { checkedApi } from "../support/checked-api";
import { isHealthy, spawnServer } from "../support/processes";
import { link, makePage, uniqueName } from "../support/server";
import { doCoreJob } from "./core-job";
import { BUILT_SERVER, requiredSettings, signUp } from "./deployment";
import { createMailServer, type MailServer } from "./mail-server";

let mail: MailServer;
let settings: Awaited<ReturnType<typeof requiredSettings>>;
let server: Awaited<ReturnType<typeof spawnServer>>;

test.use({ serviceWorkers: "allow" });

test.beforeAll(async () => {
  mail = await createMailServer();
  settings = await requiredSettings(databaseUrlFor(`fingerpost_test_${uniqueName()}`), mail);
  await ensureDatabase(settings.DATABASE_URL);
  // In this order, since the server has to start while its mail server is down.
  server = await spawnServer([BUILT_SERVER], settings);
  await mail.start();
});

test.afterAll(async () => {
  await server?.stop();
  await mail.stop();
  await dropDatabase(settings.DATABASE_URL);
});

test("a new owner orders blocks, previews, publishes and sees one view and one tap", async ({
  page,
  browser,
}) => {
  const browserConsole = createConsoleWatch();
  browserConsole.watch(page.context());
  await doCoreJob({ page, browser, mail, url: server.url });
  expect(browserConsole.problems()).toEqual([]);
});

test("there is no development route, stand-in, sample or test login", async ({ request }) => {
  for (const path of ["/dev/mailbox", "/dev/mail", `/${SAMPLE_SLUG}`]) {
    expect((await request.get(server.url + path)).status(), path).toBe(404);
  }
  const { token } = await signUp(server.url, mail);
  const purchase = await request.post(`${server.url}/dev/store/purchase`, {
    headers: { authorization: `Bearer ${token}` },
    data: { plan: "premium" },
  });
  expect(purchase.status()).toBe(404);
  for (const body of Object.values(TEST_LOGINS)) {
    await expect(checkedApi(server.url).signIn({ body })).rejects.toMatchObject({ status: 401 });
  }
});

test("the app's files are compressed and cached for good, and its start page never is", async ({
  request,
}) => {
  const start = await request.get(`${server.url}/app/pages/any/stats`);
  expect(start.headers()).toMatchObject({
    "cache-control": expect.stringContaining("max-age=0"),
    "content-security-policy": expect.stringContaining("frame-ancestors 'none'"),
    "x-content-type-options": "nosniff",
  });

  const [, script] = (await start.text()).match(/<script src="([^"]+)"/)!;
  const file = await request.get(server.url + script, { headers: { "accept-encoding": "br" } });
  expect(file.headers()).toMatchObject({
    "content-encoding": "br",
    "content-type": expect.stringContaining("javascript"),
    "cache-control": expect.stringContaining("immutable"),
    vary: expect.stringMatching(/accept-encoding/i),
  });
  expect((await request.get(`${server.url}/app/_expo/missing.js`)).status()).toBe(404);
});

test("the app opens offline after one visit", async ({ page, context }) => {
  const other = await spawnServer([BUILT_SERVER], { ...settings, PORT: `${await findFreePort()}` });
  const owner = await signUp(server.url, mail);
  const { id } = await makePage(owner.api, { blocks: ["Evening classes"] });
  await storeSession(context, owner);
  await page.goto(`${other.url}/app/pages/${id}`);
  await expect(page.getByText("Evening classes")).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await other.stop();
  await context.setOffline(true);
  await page.reload();

  await expect(page.getByText("Evening classes")).toBeVisible();
});

test("logs are JSON, without secrets, codes or visitors' addresses", async ({ request }) => {
  const visitorAddress = "203.0.113.77";
  const owner = await signUp(server.url, mail);
  const { id, url } = await makePage(owner.api, { blocks: ["Shop"], published: true });
  const headers = { "x-forwarded-for": visitorAddress };
  await request.get(url, { headers });
  await request.post(`${server.url}/events`, { headers, data: { pageId: id, kind: "view" } });
  await owner.api.signOut();
  await expect.poll(server.output).toContain("signOut");

  const lines = server.output().trim().split("\n");
  // A time or a process id could hold the code's digits by chance.
  const logged = JSON.stringify(lines.map((line) => ({ ...JSON.parse(line), time: 0, pid: 0 })));
  const secrets = [settings.APP_SECRET, owner.password, owner.code, owner.token, visitorAddress];
  expect(secrets.filter((secret) => logged.includes(secret))).toEqual([]);
});

test("a server that is told to stop finishes its open request first", async () => {
  const owner = await signUp(server.url, mail);
  const { id } = await makePage(owner.api);
  const other = await spawnServer([BUILT_SERVER], { ...settings, PORT: `${await findFreePort()}` });
  const open = httpRequest(`${other.url}/pages/${id}/blocks`, {
    method: "POST",
    // As a proxy does, it keeps the connection for as long as the server lets it.
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${owner.token}`,
      "content-type": "application/json",
      expect: "100-continue",
    },
  });
  await once(open, "continue");

  const exitCode = other.stop();
  await expect.poll(() => isHealthy(other.url)).toBe(false);
  const [response] = await once(open.end(JSON.stringify(link("Last words"))), "response");

  expect(response.resume().statusCode).toBe(201);
  expect(await exitCode).toBe(0);
  expect((await owner.api.getPage({ params: { id } })).blocks).toHaveLength(1);
});

test("a server that can't start says what to put right, without a stack", async () => {
  const refusals = [
    [{}, /DATABASE_URL[^]+PUBLIC_URL[^]+APP_SECRET[^]+TRUST_PROXY[^]+SMTP_URL[^]+MAIL_FROM/],
    [{ ...settings, APP_SECRET: "short" }, /APP_SECRET: needs at least 32 characters/],
    [{ ...settings, DATABASE_URL: databaseUrlFor("fingerpost_absent") }, /set DATABASE_URL/],
    [settings, /Port \d+ is taken/],
  ] as const;
  for (const [env, reason] of refusals) {
    const { status, stderr } = spawnSync(process.execPath, [BUILT_SERVER], {
      env,
      encoding: "utf8",
    });
    expect(stderr).toMatch(reason);
    expect(stderr).not.toMatch(/^\s+at /m);
    expect(status).toBe(1);
  }
});
