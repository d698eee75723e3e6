import { randomUUID } from "node:crypto";

import { formVersions, submissions } from "@fingerpost/database/schema/contacts";
import { memberships } from "@fingerpost/database/schema/team";
import { MINUTE_MS } from "@fingerpost/rules/time";
import { clearResendKeys } from "@fingerpost/server/contacts/resends";
import { eq, isNotNull } from "drizzle-orm";
import { describe, expect, test } from "vitest";

import { checkedApi } from "../support/checked-api";
import { copyContact, FIELDS, form, makeFormPage, readCsv } from "../support/forms";
import { sharedServer } from "../support/shared-server";

const server = await sharedServer();
const { db } = server.context;
const email = "ada@example.com";

async function setUp(forms?: Parameters<typeof makeFormPage>[1]) {
  const { api, token } = await server.signUp();
  const page = await makeFormPage(api, forms);
  const change = (body, blockId = page.blockId) =>
    api.changeBlock({ params: { id: page.id, blockId }, body });
  const csv = async (query = {}) =>
    readCsv(await api.exportContacts({ params: page.params, query }));
  return { api, token, page, change, csv };
}

const TWO_FORMS = [form("Classes", [FIELDS.email, FIELDS.note]), form("Calls", [FIELDS.phone])];

describe("submitting", () => {
  test("a visitor's answers are normalised and become a contact", async () => {
    const { page } = await setUp();
    const values = { email: " Ada@Example.com ", phone: "+91 98765-43210", note: "", other: "x" };
    await server.api.submitForm({ body: { pageId: page.id, blockId: page.blockId, values } });

    const [contact] = await page.contacts();
    expect(contact).toMatchObject({ blockTitle: "Classes", email, webhookStatus: "none" });
    expect(contact.values).toEqual({ email, phone: "+919876543210" });
  });

  test("every wrong answer is named, and nothing is stored", async () => {
    const { page } = await setUp();
    await expect(page.submit({ level: "Master" })).rejects.toMatchObject({
      status: 400,
      message: "“E-mail” can't be empty",
      fields: {
        "values.email": "“E-mail” can't be empty",
        "values.level": "“Level” must be one of the options",
      },
    });
    expect(await page.contacts()).toEqual([]);
  });

  test("an id sent many times at once is one contact", async () => {
    const { page } = await setUp();
    const id = randomUUID();
    await Promise.all(Array.from({ length: 5 }, () => page.submit({ email }, { id })));
    expect(await page.contacts()).toMatchObject([{ id }]);
  });

  test("a filled honeypot is thanked and dropped", async () => {
    const { page } = await setUp();
    await expect(page.submit({ email }, { remark: "Buy now" })).resolves.toHaveProperty("id");
    expect(await page.contacts()).toEqual([]);
  });

  test("one visitor is slowed down, and the next still gets through", async () => {
    const { page } = await setUp();
    const tries = await Promise.allSettled(
      Array.from({ length: 125 }, () => page.submit({ email })),
    );
    expect(tries.findLast(({ status }) => status === "rejected")).toMatchObject({
      reason: { status: 429 },
    });

    const neighbour = checkedApi(server.url, undefined, { "user-agent": "Another phone" });
    const body = { pageId: page.id, blockId: page.blockId, values: { email } };
    await expect(neighbour.submitForm({ body })).resolves.toHaveProperty("id");
  });

  test.each([
    ["hidden", ({ change }) => change({ hidden: true })],
    ["deleted", ({ change }) => change({ deleted: true })],
    ["past its time", ({ change }) => change({ showUntil: "2020-01-01T00:00:00Z" })],
    ["on an unpublished page", ({ api, page }) => api.unpublishPage({ params: page.params })],
    ["on a deleted page", ({ api, page }) => api.deletePage({ params: page.params })],
  ])("a form that is %s takes no answers", async (_, close) => {
    const made = await setUp();
    await close(made);
    await expect(made.page.submit({ email })).rejects.toMatchObject({
      status: 404,
      code: "form_closed",
    });
  });

  test("a form can't be answered through another page", async () => {
    const [{ page }, other] = [await setUp(), await setUp()];
    await expect(page.submit({ email }, { blockId: other.page.blockId })).rejects.toMatchObject({
      code: "form_closed",
    });
  });

  test("a plain post that names no form gets a plain refusal", async () => {
    const body = new URLSearchParams({ "values.email": email });
    const response = await fetch(`${server.url}/submissions`, { method: "POST", body });
    expect(response.status).toBe(400);
    expect(await response.json()).toHaveProperty("error.fields.pageId");
  });
});

describe("the list", () => {
  test("is newest first, and follows the filter", async () => {
    const { page } = await setUp(TWO_FORMS);
    const calls = page.blocks[1].id;
    await page.submit({ email });
    await page.submit({ phone: "5550142" }, { blockId: calls });

    const titles = async (query) => (await page.contacts(query)).map((each) => each.blockTitle);
    expect(await titles({ blockId: "", cursor: "" })).toEqual(["Calls", "Classes"]);
    expect(await titles({ blockId: calls })).toEqual(["Calls"]);
  });

  test("gives each contact once, though they share a moment and more arrive", async () => {
    const { api, page } = await setUp();
    await copyContact(server, (await page.submit({ email })).id, 99);

    const first = await api.listContacts({ params: page.params });
    await page.submit({ email });
    const query = { cursor: first.nextCursor };
    const second = await api.listContacts({ params: page.params, query });

    expect(second.nextCursor).toBeNull();
    expect(new Set([...first.contacts, ...second.contacts].map(({ id }) => id)).size).toBe(100);
    await expect(page.contacts({ cursor: "page 2" })).rejects.toMatchObject({
      fields: { cursor: "Use a cursor from an earlier answer" },
    });
  });

  test("keeps a contact's questions after its fields and its block are gone", async () => {
    const { api, page, change, csv } = await setUp([TWO_FORMS[0]]);
    const { id: contactId } = await page.submit({ email, note: "Evenings" });
    await change({ config: { fields: [{ ...FIELDS.email, label: "Work address" }] } });
    await change({ deleted: true });

    const [contact] = await page.contacts();
    expect(contact.questions.map(({ label }) => label)).toEqual(["E-mail", "Note"]);
    expect((await csv())[1]).toEqual([contact.createdAt, "Classes", email, "Evenings"]);
    const forms = async () => (await api.listContactForms({ params: page.params })).forms;
    expect(await forms()).toEqual([{ id: page.blockId, title: "Classes", deleted: true }]);

    await api.deleteContact({ params: { id: page.id, contactId } });
    expect([await page.contacts(), await forms()]).toEqual([[], []]);
  });

  test("is closed to strangers, even by way of their own page", async () => {
    const [{ page }, stranger] = [await setUp(), await setUp()];
    const { id: contactId } = await page.submit({ email });

    for (const call of [stranger.api.listContacts, stranger.api.exportContacts]) {
      await expect(call({ params: page.params })).rejects.toMatchObject({ code: "not_found" });
    }
    expect(await stranger.page.contacts({ blockId: page.blockId })).toEqual([]);
    expect(await stranger.csv({ blockId: page.blockId })).toEqual([["createdAt", "block title"]]);
    await stranger.api.deleteContact({ params: { id: stranger.page.id, contactId } });
    expect(await page.contacts()).toHaveLength(1);
  });

  test("an editor reads and exports it, but can't delete from it or see the webhook", async () => {
    const [{ page }, { api, user }] = [await setUp(), await server.signUp()];
    const { id: contactId } = await page.submit({ email });
    await db.insert(memberships).values({
      pageId: page.id,
      userId: user.id,
      inviteEmail: user.email,
      role: "editor",
      status: "active",
    });

    const params = { id: page.id, contactId };
    expect((await api.listContacts({ params })).contacts).toHaveLength(1);
    expect(await api.exportContacts({ params })).toContain(email);
    await expect(api.deleteContact({ params })).rejects.toMatchObject({ code: "forbidden" });
    await expect(api.getWebhook({ params })).rejects.toMatchObject({ code: "forbidden" });
  });

  test("goes with its page", async () => {
    const { api, page } = await setUp();
    await page.submit({ email });
    await api.deletePage({ params: page.params });
    expect(await db.$count(submissions, eq(submissions.pageId, page.id))).toBe(0);
    expect(await db.$count(formVersions, eq(formVersions.blockId, page.blockId))).toBe(0);
  });
});

describe("the export", () => {
  test("has a column for each key, and follows the filter", async () => {
    const { page, csv } = await setUp(TWO_FORMS);
    await page.submit({ email });
    await page.submit({ phone: "+1 202 555 0142" }, { blockId: page.blocks[1].id });
    const [newer, older] = (await page.contacts()).map(({ createdAt }) => createdAt);

    expect(await csv()).toEqual([
      ["createdAt", "block title", "email", "note", "phone"],
      [newer, "Calls", "", "", "'+12025550142"],
      [older, "Classes", email, "", ""],
    ]);
    expect(await csv({ blockId: page.blockId })).toEqual([
      ["createdAt", "block title", "email", "note"],
      [older, "Classes", email, ""],
    ]);
  });

  test("is marked as UTF-8, keeps each answer in one cell, and holds no formula", async () => {
    const { page, token } = await setUp([form("=1+1", [FIELDS.note])]);
    await page.submit({ note: 'गणित, "स्तर 2"\nशाम' });
    await page.submit({ note: "=2+2" });

    const response = await fetch(`${server.url}/pages/${page.id}/contacts.csv`, {
      headers: { authorization: `Bearer ${token}` },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    expect(bytes.subarray(0, 3).toString("hex")).toBe("efbbbf");
    expect(readCsv(bytes.toString()).map((row) => row.slice(1))).toEqual([
      ["block title", "note"],
      ["'=1+1", "'=2+2"],
      ["'=1+1", 'गणित, "स्तर 2"\nशाम'],
    ]);
  });

  test.each([2000, 2345])("covers all of %i rows", async (count) => {
    const { page, csv } = await setUp();
    await copyContact(server, (await page.submit({ email })).id, count - 1);
    const names = (await csv()).slice(1).map((row) => row[2]);
    expect([names.length, new Set(names).size]).toEqual([count, count]);
  });
});

test("with scripts off, a resent post is one contact, and a second on purpose is another", async () => {
  const { page } = await setUp();
  const post = (redirect: "manual" | "follow", agent = "Phone") =>
    fetch(`${server.url}/submissions`, {
      method: "POST",
      headers: { "user-agent": agent },
      body: new URLSearchParams({ pageId: page.id, blockId: page.blockId, "values.email": email }),
      redirect,
    });

  await Promise.all([post("manual"), post("manual")]);
  expect(await (await post("follow")).text()).toContain("response sent");
  expect(await page.contacts()).toHaveLength(1);

  await post("manual");
  await post("manual", "Someone else's phone");
  expect(await page.contacts()).toHaveLength(3);

  server.clock.advance(30 * MINUTE_MS);
  await clearResendKeys.run(server.context);
  expect(await db.$count(submissions, isNotNull(submissions.resendKey))).toBe(0);
});
