import { orders, paymentAccounts } from "@fingerpost/database/schema/selling";
import { DAY_MS, HOUR_MS } from "@fingerpost/rules/time";
import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";

import { sellingServer } from "../support/selling-server";
import { NOTE, openShop, paidLink, PRIVATE_URL, product, tip } from "../support/shop";

const { server, provider, mail, shopOf } = await sellingServer();

const webhookOf = async ({ api }) => (await api.getPayments()).account.webhook;
const press = (payUrl: string, outcome: string) =>
  fetch(payUrl, { method: "POST", body: new URLSearchParams({ outcome }), redirect: "manual" });

describe("the payment account", () => {
  test("shows paid blocks only while it is active, and never gives its secret back", async () => {
    const { api, keys, html, order } = await shopOf(product, "Shop");
    expect(await html()).toContain("₹199");
    const kept = [await api.getPayments(), await server.context.db.select().from(paymentAccounts)];
    expect(JSON.stringify(kept)).not.toContain(keys.keySecret);

    const slip = api.connectPayments({ body: { ...keys, keySecret: "wrong" } });
    await expect(slip).rejects.toThrow("your present ones were kept");
    expect(await html()).toContain("₹199");

    await api.disconnectPayments();
    const wrong = await api.connectPayments({ body: { ...keys, keySecret: "wrong" } });
    expect(wrong).toEqual({ keyId: keys.keyId, status: "failed" });
    expect(await html()).not.toContain("Recipe book");
    await expect(order()).rejects.toMatchObject({ code: "not_offered" });

    await api.connectPayments({ body: { ...keys, keyId: ` ${keys.keyId}\n` } });
    expect(await html()).toContain("Recipe book");
    await api.disconnectPayments();
    expect(await html()).not.toContain("Recipe book");
    expect(await api.getPayments()).toEqual({ account: null });
  });

  test("is unverified when connected during an outage, until the sweep gets an answer", async () => {
    const { api, keys, sweep } = await shopOf(product);
    await api.disconnectPayments();
    provider.conditions.isDown = true;
    expect((await api.connectPayments({ body: keys })).status).toBe("unverified");
    provider.conditions.isDown = false;
    await sweep();
    expect((await api.getPayments()).account?.status).toBe("active");
  });

  test("leaves no order open that was made while it was being disconnected", async () => {
    const { api, order, statuses } = await shopOf(product);
    await Promise.all([order(), order(), order()]);
    const keepBuying = (): Promise<string> => order().then(keepBuying, ({ code }) => code);
    await Promise.all([api.disconnectPayments(), keepBuying(), keepBuying()]);
    expect(new Set(await statuses())).toEqual(new Set(["failed"]));
  });

  test("stays active through an outage, and fails when its keys stop working", async () => {
    const { api, user, keys, order } = await shopOf(product);
    provider.conditions.isDown = true;
    await expect(order()).rejects.toMatchObject({ status: 503, code: "provider_away" });
    expect((await api.getPayments()).account?.status).toBe("active");

    provider.conditions.isDown = false;
    provider.conditions.revokedKeys.add(keys.keyId);
    await expect(order()).rejects.toMatchObject({ code: "not_offered" });
    expect((await api.getPayments()).account?.status).toBe("failed");
    expect((await mail.sentTo(user.email))[0].subject).toContain("keys have stopped working");
  });

  test.each([
    ["disconnecting", ({ api }) => api.disconnectPayments()],
    [
      "changing keys",
      ({ api }) => api.connectPayments({ body: { keyId: "rzp_live_2", keySecret: "2" } }),
    ],
  ])("%s first settles or cancels open orders, and waits out an outage", async (_, change) => {
    const shop = await shopOf(product);
    const [paid, open] = [await shop.order(), await shop.order()];
    await provider.capture(paid.payUrl);
    provider.conditions.isDown = true;
    await expect(change(shop)).rejects.toMatchObject({ code: "provider_away" });

    provider.conditions.isDown = false;
    await change(shop);
    expect(await shop.statuses()).toEqual(["failed", "paid"]);
    expect((await provider.linkAt(open.payUrl)).status).toBe("cancelled");
  });
});

describe("an order", () => {
  test("keeps a paid link's address to itself until it is paid", async () => {
    const shop = await shopOf(paidLink);
    const made = await shop.order({ amountMinor: 100 });
    const link = await provider.linkAt(made.payUrl);
    const seen = [
      made,
      link,
      await shop.html(),
      await shop.receipt(made.payUrl),
      await mail.sentTo(shop.email),
    ];
    expect(JSON.stringify(seen)).not.toContain("private-lesson");
    expect(link.amount).toBe(19_900);

    const body = { config: { url: "example.com/other", amountMinor: 50_000 } };
    await shop.api.changeBlock({
      params: { ...shop.params, blockId: shop.page.blocks[0].id },
      body,
    });
    await press(made.payUrl, "paid");
    expect(await shop.statuses()).toEqual(["paid"]);
    expect(await shop.receipt(made.payUrl)).toContain(PRIVATE_URL);
    expect((await mail.sentTo(shop.email))[0].text).toContain(`₹199\n\n${PRIVATE_URL}`);
    expect((await mail.sentTo(shop.user.email))[0].subject).toBe("New payment: Lesson");
  });

  test("made with test keys is labelled, and delivers to the seller alone", async () => {
    const shop = await openShop(server, { blocks: [paidLink], mode: "test" });
    const { payUrl } = await shop.order();
    await press(payUrl, "paid");

    const [receipt, [toBuyer]] = [await shop.receipt(payUrl), await mail.sentTo(shop.email)];
    expect(receipt).toContain("Test order");
    expect(toBuyer.subject).toBe("[Test] Receipt: Lesson");
    expect(receipt + toBuyer.text).not.toContain(PRIVATE_URL);
    expect((await mail.sentTo(shop.user.email))[0].text).toContain(PRIVATE_URL);
  });

  test("stays unpaid after a failed payment, a return visit or a webhook without payment", async () => {
    const shop = await shopOf(product);
    const { payUrl } = await shop.order();
    await press(payUrl, "failed");
    expect(await provider.sendWebhook(payUrl, "payment_link.paid")).toBe(200);
    const { callback_url } = await provider.linkAt(payUrl);
    const visit = await fetch(`${callback_url}?razorpay_payment_link_status=paid`);
    expect(await visit.text()).toContain("Waiting for confirmation");
    expect(await shop.statuses()).toEqual(["created"]);
  });

  test("ignores a bad signature and another seller's event, and the sweep then finds its payment", async () => {
    const [shop, other] = [await shopOf(product), await shopOf(product)];
    server.clock.advance(HOUR_MS);
    const { payUrl } = await shop.order();
    // Until the clock is back at the order's time, the scheduled sweep leaves it alone.
    server.clock.reset();
    await provider.capture(payUrl);

    const forged = { ...(await webhookOf(shop)), secret: "a guess" };
    expect(await provider.sendWebhook(payUrl, "payment_link.paid", forged)).toBe(400);
    expect(await provider.sendWebhook(payUrl, "payment_link.paid", await webhookOf(other))).toBe(
      200,
    );
    expect(await shop.statuses()).toEqual(["created"]);

    server.clock.advance(HOUR_MS);
    await shop.sweep();
    expect(await shop.statuses()).toEqual(["paid"]);
  });

  test.each([{ amount_paid: 100 }, { currency: "JPY" }])(
    "stays unpaid when paid with %j",
    async (wrong) => {
      const shop = await shopOf(product);
      const { payUrl } = await shop.order();
      await provider.capture(payUrl, wrong);
      await provider.sendWebhook(payUrl, "payment_link.paid");
      expect(await shop.receipt(payUrl)).not.toContain(NOTE);
      expect(await shop.statuses()).toEqual(["created"]);
    },
  );

  test("is paid by the return visit alone", async () => {
    const shop = await shopOf(product);
    const { payUrl } = await shop.order();
    await provider.capture(payUrl);
    expect(await shop.receipt(payUrl)).toContain(NOTE);
  });

  test("fails when its link expires, and is paid and mailed when the bank confirms next day", async () => {
    const shop = await shopOf(product);
    const { payUrl } = await shop.order();
    await press(payUrl, "failed");
    server.clock.advance(HOUR_MS);
    await shop.sweep();
    expect(await shop.statuses()).toEqual(["failed"]);

    server.clock.advance(DAY_MS);
    await provider.capture(payUrl);
    await shop.sweep();
    expect(await shop.statuses()).toEqual(["paid"]);
    expect((await mail.sentTo(shop.email))[0].text).toContain(NOTE);
  });

  test("confirmed many times at once, then told of an older failure, has one receipt", async () => {
    const shop = await shopOf(product);
    const { payUrl } = await shop.order();
    await provider.capture(payUrl);
    const confirm = () => provider.sendWebhook(payUrl, "payment_link.paid");
    await Promise.all([confirm(), confirm(), shop.receipt(payUrl), shop.sweep()]);
    await provider.sendWebhook(payUrl, "payment.failed");
    await provider.sendWebhook(payUrl, "payment_link.expired");
    expect(await shop.statuses()).toEqual(["paid"]);
    expect(await mail.sentTo(shop.email)).toHaveLength(1);
  });

  test.each([
    ["a webhook", (_, payUrl) => provider.sendWebhook(payUrl, "refund.processed")],
    ["the sweep", (shop) => shop.sweep()],
  ])("learns of a refund from %s, and takes its delivery back", async (_, learn) => {
    const shop = await shopOf(paidLink);
    const { payUrl } = await shop.order();
    await press(payUrl, "paid");
    await provider.refund(payUrl);
    server.clock.advance(DAY_MS);
    await learn(shop, payUrl);
    expect(await shop.statuses()).toEqual(["refunded"]);
    expect(await shop.receipt(payUrl)).not.toContain(PRIVATE_URL);
  });

  test.each([
    ["page", ({ api, params }) => api.deletePage({ params })],
    ["account", ({ api }) => api.deleteAccount()],
  ])(
    "that is paid outlives its %s, while an open one is cancelled and cleared",
    async (_, remove) => {
      const shop = await shopOf(paidLink);
      const [paid, open] = [await shop.order(), await shop.order()];
      await provider.capture(paid.payUrl);
      await remove(shop);
      expect((await provider.linkAt(open.payUrl)).status).toBe("cancelled");

      server.clock.advance(40 * DAY_MS);
      await shop.sweep();
      expect(await shop.receipt(paid.payUrl)).toContain(PRIVATE_URL);
      expect(await server.context.db.$count(orders, eq(orders.id, open.id))).toBe(0);
    },
  );

  test("for a tip takes the visitor's amount, and names what is wrong with one", async () => {
    const { order, api, params } = await shopOf(tip);
    await order({ amountMinor: 7500 });
    await order({ amount: "₹1,299.50" });
    await expect(order({ amountMinor: -5 })).rejects.toThrow("Amount must be above 0");
    await expect(order({ amount: "1.999" })).rejects.toThrow("2 decimals at most");
    await expect(order()).rejects.toThrow("Amount can't be empty");
    expect((await api.listOrders({ params })).orders).toMatchObject([
      { amountMinor: 129_950 },
      { amountMinor: 7500 },
    ]);
  });

  test("is not for a stranger to list", async () => {
    const [{ params }, { api }] = [await shopOf(product), await server.signUp()];
    await expect(api.listOrders({ params })).rejects.toMatchObject({ code: "not_found" });
  });
});
