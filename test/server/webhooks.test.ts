import { randomUUID } from "node:crypto";

import { webhooks } from "@fingerpost/database/schema/contacts";
import { setPlan } from "@fingerpost/dev/seed/set-plan";
import { createWebhookSender } from "@fingerpost/providers/webhooks";
import { webhookServices } from "@fingerpost/server/webhooks/services";
import { Webhook } from "standardwebhooks";
import { describe, expect, onTestFinished, test, vi } from "vitest";

import { makeFormPage } from "../support/forms";
import { startReceiver } from "../support/receiver";
import { sharedServer } from "../support/shared-server";

const server = await sharedServer();
const email = "ada@example.com";
const PATIENTLY = { timeout: 20_000 };

async function listen(answer?: Parameters<typeof startReceiver>[0]) {
  const receiver = await startReceiver(answer);
  onTestFinished(receiver.stop);
  return receiver;
}

async function setUp(answer?: Parameters<typeof startReceiver>[0]) {
  const receiver = await listen(answer);
  const { api, user } = await server.signUp({ plan: "pro" });
  const page = await makeFormPage(api);
  const { params } = page;
  const { secret } = await api.saveWebhook({ params, body: { url: receiver.url } });
  const turnOff = () => api.saveWebhook({ params, body: { url: receiver.url, active: false } });
  const statuses = () =>
    vi.waitFor(async () => {
      await server.hurryJobs();
      const contacts = await page.contacts();
      expect(contacts.filter((contact) => contact.webhookPending)).toEqual([]);
      return contacts.map((contact) => contact.webhookStatus);
    }, PATIENTLY);
  return { api, user, page, params, secret, received: receiver.received, statuses, turnOff };
}

const verified = (secret, { body, headers }) => new Webhook(secret).verify(body, headers);

describe("deliveries", () => {
  test("a submission arrives signed, and its contact says so", async () => {
    const { page, secret, received, statuses } = await setUp();
    const values = { email, note: "गणित" };
    const { id } = await page.submit(values);

    expect(await statuses()).toEqual(["sent"]);
    const [{ createdAt, pageId, blockId }] = await page.contacts();
    expect(verified(secret, received[0])).toEqual({
      type: "submission.created",
      timestamp: createdAt,
      data: { id, pageId, blockId, blockTitle: "Classes", values, email, createdAt },
    });
  });

  test("a resent submission is one delivery, and a second on purpose is another", async () => {
    const { page, received, statuses } = await setUp();
    const id = randomUUID();
    await page.submit({ email }, { id });
    await statuses();
    await page.submit({ email }, { id });
    expect([await statuses(), received.length]).toEqual([["sent"], 1]);

    await page.submit({ email });
    expect([await statuses(), received.length]).toEqual([["sent", "sent"], 2]);
  });

  test.each([
    [3, "sent"],
    [4, "failed"],
  ])("after %i failures, a delivery retried 3 times is %s", async (failures, status) => {
    const { page, received, statuses } = await setUp((response, count) =>
      response.writeHead(count > failures ? 204 : 500).end(),
    );
    const { id } = await page.submit({ email });
    expect(await statuses()).toEqual([status]);
    expect(received.map(({ headers }) => headers["webhook-id"])).toEqual([id, id, id, id]);
  });

  test("a receiver that hangs holds up no other page", async () => {
    const [stuck, other] = [await setUp(() => {}), await setUp()];
    for (let count = 0; count < 8; count += 1) await stuck.page.submit({ email });
    await vi.waitFor(() => expect(stuck.received).not.toEqual([]), PATIENTLY);
    await other.page.submit({ email });

    expect(await other.statuses()).toEqual(["sent"]);
    expect(stuck.received).toHaveLength(1);
    await stuck.turnOff();
  });

  test("turning it off stops retries and new deliveries", async () => {
    const made = await setUp((response) =>
      made.turnOff().then(() => response.writeHead(500).end()),
    );
    await made.page.submit({ email });
    await made.statuses();
    await made.page.submit({ email });
    expect([await made.statuses(), made.received.length]).toEqual([["none", "none"], 1]);
  });

  test("below Pro nothing is sent or set up, and contacts still arrive", async () => {
    const { api, user, page, params, received, statuses, turnOff } = await setUp();
    await setPlan(server, user.id, "starter");
    await page.submit({ email });

    expect([await statuses(), received]).toEqual([["none"], []]);
    const refusal = { status: 402, message: "Form webhooks: this needs the Pro plan." };
    await expect(turnOff()).rejects.toMatchObject(refusal);
    await expect(api.testWebhook({ params })).rejects.toMatchObject(refusal);
  });

  test("a test delivery is signed with the newest secret, and makes no contact", async () => {
    const { api, page, params, secret: oldSecret, received } = await setUp();
    const { secret } = await api.replaceWebhookSecret({ params });

    expect(await api.testWebhook({ params })).toEqual({
      delivered: true,
      message: "The receiver answered 200.",
    });
    expect(verified(secret, received[0])).toMatchObject({ type: "submission.test" });
    expect(() => verified(oldSecret, received[0])).toThrow("No matching signature");
    expect(await page.contacts()).toEqual([]);
  });

  test("an account sends 30 tests an hour", async () => {
    const { api, params } = await setUp();
    await Promise.all(Array.from({ length: 30 }, () => api.testWebhook({ params })));
    await expect(api.testWebhook({ params })).rejects.toThrow("Too many test deliveries");
  });

  test("the secret outlasts a change, and is stored encrypted", async () => {
    const { secret, turnOff } = await setUp();
    expect(await turnOff()).toMatchObject({ active: false, secret });
    const stored = JSON.stringify(await server.context.db.select().from(webhooks));
    expect(stored).not.toContain(secret.replace("whsec_", ""));
  });
});

describe("the sender", () => {
  const delivery = {
    secret: "whsec_MDEyMzQ1Njc4OWFiY2RlZjAxMjM0NTY3",
    id: "msg_1",
    sentAt: new Date(1_700_000_000_000),
    event: {} as never,
  };
  const send = (url: string, timeoutMs?: number) =>
    createWebhookSender({ allowedAddresses: ["127.0.0.1"], timeoutMs })({ ...delivery, url });

  test("signs the id, the time and the body", async () => {
    const { url, received } = await listen();
    await send(url);
    expect(received[0].headers).toMatchObject({
      "content-type": "application/json",
      "webhook-timestamp": "1700000000",
      "webhook-signature": "v1,DjijpYnPcWcWSiPdvC93sCoKwGNWcH97A32JApk39OU=",
    });
  });

  test.each([
    "http://127.0.0.1",
    "https://127.0.0.1",
    "http://localhost",
    "http://[::ffff:127.0.0.1]",
  ])("in production refuses a receiver at %s", async (origin) => {
    const { port, received } = await listen();
    expect(await webhookServices().sendWebhook({ ...delivery, url: `${origin}:${port}` })).toEqual({
      delivered: false,
      message: "That address is private. Use a public one.",
    });
    expect(received).toEqual([]);
  });

  test("follows no redirect", async () => {
    const target = await listen();
    const { url } = await listen((response) =>
      response.writeHead(307, { location: target.url }).end(),
    );
    expect(await send(url)).toEqual({
      delivered: false,
      message: "The receiver answered 307. Redirects aren't followed.",
    });
    expect(target.received).toEqual([]);
  });

  test("gives up on silence, and doesn't wait for an endless answer", async () => {
    const [silent, endless] = [await listen(() => {}), await listen((answer) => answer.write("…"))];
    expect((await send(silent.url, 50)).message).toBe("The receiver took too long to answer.");
    expect((await send(endless.url)).delivered).toBe(true);
  });
});
