import { FONT_IDS, FONTS } from "@fingerpost/rules/design/fonts";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@fingerpost/rules/time";
import { queueSubscriptionChecks } from "@fingerpost/server/plans/renewals";
import { planServices } from "@fingerpost/server/plans/services";
import { afterEach, describe, expect, it, onTestFinished } from "vitest";

import { makePage, startTestServer } from "../support/server";
import { sharedServer } from "../support/shared-server";
import { sendVisits } from "../support/visitors";

const server = await sharedServer();
const stores = server.standIns.plans;
afterEach(() => void (stores.isDown = false));

/** Moves the clock on, and lets the job ask the stores about whatever is due. */
async function pass(ms) {
  server.clock.advance(ms);
  await queueSubscriptionChecks.run(server.context);
  const waiting = "select from graphile_worker.jobs where task_identifier = 'check-subscription'";
  await expect.poll(async () => (await server.context.db.$client.query(waiting)).rowCount).toBe(0);
}

async function subscriber(store, plan = "premium") {
  const account = await server.signUp();
  const buy = async (wanted) => {
    const body = await stores.buy(account.user.id, wanted, store);
    await account.api.submitReceipt({ body });
    return body;
  };
  return {
    ...account,
    buy,
    body: await buy(plan),
    plan: async () => (await account.api.getAccount()).plan,
    change: (changes) => stores.change(account.user.id, changes),
  };
}

describe.each(["apple", "google"])("a purchase from %s", (store) => {
  it("sets the plan and its end from the store's answer", async () => {
    const { api, user } = await subscriber(store, "pro");
    const [purchase] = await stores.purchasesOf(user.id);
    expect(await api.getAccount()).toMatchObject({
      plan: "pro",
      planExpiresAt: new Date(purchase.expiresAt).toISOString(),
    });
    expect(Boolean(purchase.acknowledged)).toBe(store === "google");
  });

  it("grants nothing when it is forged, expired or refunded", async () => {
    const { api, user } = await server.signUp();
    for (const receipt of ["1234567890", "../token", '{"plan":"premium"}']) {
      await expect(api.submitReceipt({ body: { store, receipt } })).rejects.toThrow(/not known to/);
    }
    for (const changes of [{ expiresAt: Date.now() - 1 }, { refunded: true }]) {
      const body = await stores.buy(user.id, "premium", store);
      await stores.change(user.id, changes);
      await expect(api.submitReceipt({ body })).rejects.toMatchObject({
        code: "subscription_ended",
      });
    }
    expect((await api.getAccount()).plan).toBe("free");
  });

  it("belongs to its buyer, even before the buyer sends it, until that account is deleted", async () => {
    const [buyer, second, third] = await Promise.all([1, 2, 3].map(() => server.signUp()));
    const body = await stores.buy(buyer.user.id, "pro", store);
    await expect(second.api.submitReceipt({ body })).rejects.toMatchObject({
      code: "receipt_in_use",
    });
    await buyer.api.submitReceipt({ body });

    await buyer.api.deleteAccount();
    expect(await second.api.submitReceipt({ body })).toMatchObject({ plan: "pro" });
    await expect(third.api.submitReceipt({ body })).rejects.toMatchObject({
      code: "receipt_in_use",
    });
  });

  it("replaces the plan before it, whose receipt can't bring that back", async () => {
    const { api, buy, body, plan } = await subscriber(store);
    await buy("starter");
    await Promise.allSettled([api.submitReceipt({ body })]);
    await pass(2 * DAY_MS);
    expect(await plan()).toBe("starter");
  });

  it("continues without a gap when it renews at the last moment", async () => {
    const { api, change, plan } = await subscriber(store);
    await pass(30 * DAY_MS - 5 * MINUTE_MS);
    const expiresAt = Date.now() + 60 * DAY_MS;
    await change({ expiresAt });
    server.clock.advance(6 * MINUTE_MS);
    expect(await plan()).toBe("premium");

    await pass(5 * MINUTE_MS);
    expect((await api.getAccount()).planExpiresAt).toBe(new Date(expiresAt).toISOString());
    expect(await api.getPlanNotice()).toEqual({ notice: null });
  });

  it("ends within a day of a refund", async () => {
    const { change, plan } = await subscriber(store);
    await change({ refunded: true });
    await pass(DAY_MS);
    expect(await plan()).toBe("free");
  });

  it("outlasts a store outage, and ends only on the store's word", async () => {
    const { api, body, plan } = await subscriber(store);
    stores.isDown = true;
    await expect(api.submitReceipt({ body })).rejects.toMatchObject({ code: "store_unreachable" });
    await pass(33 * DAY_MS);
    expect(await plan()).toBe("premium");

    stores.isDown = false;
    await pass(HOUR_MS / 2);
    expect(await plan()).toBe("free");
  });
});

it("keeps the most visited page live on a downgrade, deletes nothing and tells the owner", async () => {
  const { api, email, buy } = await subscriber("apple");
  await makePage(api, { title: "Quiet", blocks: ["A"], published: true });
  const busy = await makePage(api, {
    title: "Busy",
    blocks: Array.from({ length: 22 }, (_, n) => `Link ${n + 1}.`),
    published: true,
  });
  const params = { id: busy.id };
  const font = FONT_IDS.find((id) => !FONTS[id].free);
  await api.changePage({ params, body: { font } });
  server.clock.advance(29 * DAY_MS);
  await sendVisits(busy, { views: 1 });
  const html = async () => (await fetch(busy.url)).text();
  const onPremium = await html();

  await pass(2 * DAY_MS);
  expect((await api.listPages()).pages).toMatchObject([
    { title: "Quiet", status: "unpublished" },
    { title: "Busy", status: "published" },
  ]);
  expect(await html()).toContain("Link 20.");
  expect(await html()).not.toMatch(new RegExp(`Link 21\\.|/fonts/${font}`));
  const { notice } = await api.getPlanNotice();
  expect(notice.text).toMatch(/“Quiet” was unpublished.*no longer shows 2 blocks.*default font/s);
  expect((await server.standIns.mail.sentTo(email))[0]).toMatchObject({
    subject: notice.title,
    text: notice.text,
  });

  await buy("premium");
  expect(await html()).toBe(onPremium);
  expect(await api.getPlanNotice()).toEqual({ notice: null });
});

it("refuses the development store's receipts with production's services", async () => {
  const production = await startTestServer({ services: planServices({}) });
  onTestFinished(production.stop);
  const { api, user } = await production.signUp();
  const body = await production.standIns.plans.buy(user.id, "premium", "apple");
  await expect(api.submitReceipt({ body })).rejects.toThrow(
    "Plans can't be bought through the App Store here",
  );
});

it("names the settings that a half-configured store lacks", () => {
  expect(() => planServices({ GOOGLE_PLAY_PACKAGE: "example.fingerpost" })).toThrow(
    "GOOGLE_PLAY_PACKAGE also needs GOOGLE_PLAY_ACCOUNT, GOOGLE_PLAY_KEY.",
  );
});
